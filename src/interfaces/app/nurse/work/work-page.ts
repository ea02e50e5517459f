import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { workMessages } from '#shared/messages/work/work';
import { Outbox } from '#services/device/outbox/outbox';
import { OwnWork } from '#services/device/work/own-work';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectSavedFirst } from '#interfaces/app/ui/loading/saved-first';
import { Page } from '#interfaces/app/ui/page/page';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { NurseMonthView } from '#interfaces/app/ui/work/nurse-month';
import { UncountedNotices } from './uncounted-notices';

@Component({
  selector: 'app-work-page',
  imports: [DayTimePipe, LoadState, MonthPicker, NurseMonthView, Page, UncountedNotices],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/nurse/profile" [heading]="t().mine" [refresh]="work">
      <app-month-picker toolbar [month]="chosenMonth()" />
      <app-uncounted-notices [month]="chosenMonth()" [counted]="work.value()?.sessions ?? []" />
      <app-load-state [loader]="work" />
      @if (work.value(); as work) {
        <p class="small muted">
          {{ work.savedAt ? t().asOf(work.savedAt | dayTime) : t().sameAsOffice }}
        </p>
        <app-nurse-month [work]="work" />
      }
    </app-page>
  `,
})
export class WorkPage {
  readonly month = input<string>();

  private readonly ownWork = inject(OwnWork);
  private readonly outbox = inject(Outbox);
  protected readonly t = injectMessages(workMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);

  protected readonly work = injectSavedFirst(
    () => this.ownWork.saved(this.chosenMonth()),
    () => {
      // Read so that a report's arrival at the server brings new totals.
      this.outbox.unsentSessions();
      return this.ownWork.load(this.chosenMonth());
    },
  );
}
