import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { getWorkReport } from '#types/contract/work';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { workMessages } from '#shared/messages/work/work';
import { countLeftOpen } from '#lib/work/totals';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { PayInUse } from '#services/device/pay/pay-in-use';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { ServiceWorkList } from '#interfaces/app/ui/work/service-work';
import { WorkTotalsView } from '#interfaces/app/ui/work/work-totals';
import { TakingsCard } from '../billing/takings-card';
import { ExportDialog } from '../exports/export-dialog';
import { MonthMarginView } from '../pay/month-margin';
import { NurseTable } from './nurse-table';
import { WorkCharts } from './work-charts';

@Component({
  selector: 'app-summary-page',
  imports: [
    DownloadButton,
    EmptyState,
    IonButton,
    LoadState,
    MonthMarginView,
    MonthPicker,
    Notice,
    NurseTable,
    Page,
    RouterLink,
    ServiceWorkList,
    TakingsCard,
    WorkCharts,
    WorkTotalsView,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './summary-page.html',
  styles: `
    .details {
      display: flex;
      flex-wrap: wrap;
      align-items: start;
      gap: 20px 24px;
      margin-top: 8px;
    }
    app-nurse-table {
      flex: 100 1 40rem;
    }
    app-service-work {
      flex: 1 1 19rem;
    }
  `,
})
export class SummaryPage {
  readonly month = input<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();
  protected readonly isPaying = inject(PayInUse).value;
  protected readonly t = injectMessages(workSummaryMessages);
  protected readonly words = injectMessages(workMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);
  protected readonly summary = injectLoader(() =>
    this.api.call(getWorkReport, { query: { month: this.chosenMonth() } }),
  );
  protected readonly leftOpen = computed(() =>
    countLeftOpen(this.summary.value()?.days ?? [], this.clock.today()),
  );

  protected readonly timesheet = (): Promise<File> =>
    this.api.download(getWorkReport, {
      query: { month: this.chosenMonth(), format: 'xlsx', language: this.language() },
    });

  protected openExports(): void {
    void this.dialogs.open(ExportDialog, { month: this.chosenMonth() });
  }
}
