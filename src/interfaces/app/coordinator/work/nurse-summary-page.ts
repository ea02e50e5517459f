import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { getNurseMonth } from '#types/contract/work';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Page } from '#interfaces/app/ui/page/page';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { NurseMonthView } from '#interfaces/app/ui/work/nurse-month';

/** One line of the report, opened: a nurse's month, or the sessions that nobody had. */
@Component({
  selector: 'app-nurse-summary-page',
  imports: [LoadState, MonthPicker, NurseMonthView, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page
      [back]="'/coordinator/reports?month=' + chosenMonth()"
      [heading]="heading()"
      [refresh]="work"
    >
      <app-month-picker toolbar [month]="chosenMonth()" />
      <app-load-state [loader]="work" />
      @if (work.value(); as work) {
        <app-nurse-month sessionPath="/coordinator/sessions" [work]="work" />
      }
    </app-page>
  `,
})
export class NurseSummaryPage {
  readonly nurseId = input<string>();
  readonly month = input<string>();

  private readonly api = inject(Api);
  private readonly t = injectMessages(workSummaryMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);
  protected readonly work = injectLoader(() =>
    this.api.call(getNurseMonth, { query: { month: this.chosenMonth(), nurseId: this.nurseId() } }),
  );
  protected readonly heading = computed(() =>
    this.nurseId() ? (this.work.value()?.nurseName ?? this.t().title) : this.t().nobody,
  );
}
