import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { getOutreach } from '#types/contract/outreach';
import type { OutreachList } from '#types/outreach/outreach';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import type { CustomerSchedule } from '../booking/customer-schedule';
import { OutreachNotices } from './outreach-notices';

/** A customer's notices, fetched again whenever her schedule is. */
@Component({
  selector: 'app-customer-outreach',
  imports: [OutreachNotices],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (outreach.value(); as outreach) {
      <app-outreach-notices [outreach]="outreach" [only]="only()" (changed)="changed.emit()" />
    }
  `,
  styles: ':host { display: contents }',
})
export class CustomerOutreach {
  readonly schedule = input.required<CustomerSchedule>();
  readonly only = input<OutreachList>();
  readonly changed = output();

  private readonly api = inject(Api);
  protected readonly outreach = injectLoader(() =>
    this.api.call(getOutreach, { params: { id: this.schedule().customer.id } }),
  );
}
