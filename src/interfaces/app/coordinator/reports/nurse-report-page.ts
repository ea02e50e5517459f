import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Page } from '#interfaces/app/ui/page/page';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { NurseMonthView } from '#interfaces/app/ui/work/nurse-month';
import { Api } from '#services/device/api/api';
import { reportMessages } from '#shared/messages/spreadsheets/reports';
import { getNurseMonth } from '#types/contract/desk/spreadsheets';

/** One line of the report, opened: a nurse's month, or the sessions that nobody had. */
@Component({
  selector: 'app-nurse-report-page',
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
export class NurseReportPage {
  readonly nurseId = input<string>();
  readonly month = input<string>();

  private readonly api = inject(Api);
  private readonly t = injectMessages(reportMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);
  protected readonly work = injectLoader(() =>
    this.api.call(getNurseMonth, { query: { month: this.chosenMonth(), nurseId: this.nurseId() } }),
  );
  protected readonly heading = computed(() =>
    this.nurseId() ? (this.work.value()?.nurseName ?? this.t().title) : this.t().nobody,
  );
}
