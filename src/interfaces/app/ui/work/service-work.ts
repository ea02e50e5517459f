import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { ServiceWork } from '#types/work/work-summary';
import { workMessages } from '#shared/messages/work/work';
import { Disc } from '../parts/disc';
import { Row } from '../parts/row';
import { serviceIcon } from '../parts/tone';
import { DurationPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';
import { AmountPipe } from '../text/number-pipes';
import { ServicePipe } from '../text/term-pipes';

/** Completed visits and hours of each service. */
@Component({
  selector: 'app-service-work',
  imports: [AmountPipe, Disc, DurationPipe, Row, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', '[hidden]': 'done().length === 0' },
  template: `
    <h2>{{ t().byService }}</h2>
    <div class="list">
      @for (work of done(); track work.service) {
        <app-row [heading]="work.service | service: 'short'" [detail]="work.minutes | duration">
          <app-disc start [icon]="iconOf(work.service)" />
          <span end class="strong numeric">{{ t().sessions(work.completed | amount) }}</span>
        </app-row>
      }
    </div>
  `,
})
export class ServiceWorkList {
  readonly services = input.required<readonly ServiceWork[]>();

  protected readonly t = injectMessages(workMessages);
  protected readonly iconOf = serviceIcon;
  protected readonly done = computed(() =>
    this.services().filter(({ completed }) => completed > 0),
  );
}
