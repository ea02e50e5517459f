import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { Row } from '#interfaces/app/ui/parts/row';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { formatDay } from '#lib/format/dates';
import { Api } from '#services/device/api/api';
import { reportMessages } from '#shared/messages/spreadsheets/reports';
import { exportRecords, getWorkReport } from '#types/contract/spreadsheets';

const formatNames = { xlsx: 'Excel', csv: 'CSV' } as const;
type Format = keyof typeof formatNames;
type Kind = 'work' | 'customers' | 'sessions' | 'nurses';

@Component({
  selector: 'app-export-dialog',
  imports: [Dialog, DownloadButton, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().moreFiles" [subheading]="t().recorded">
      <div class="list">
        @for (file of files(); track file.name) {
          <app-row [heading]="file.name" [detail]="file.text">
            <span end class="cluster">
              @for (format of formats; track format) {
                <button
                  class="button"
                  [attr.aria-label]="file.name + ', ' + formatNames[format]"
                  [appDownload]="() => fetch(file, format)"
                >
                  {{ formatNames[format] }}
                </button>
              }
            </span>
          </app-row>
        }
      </div>
    </app-dialog>
  `,
})
export class ExportDialog {
  readonly month = input.required<string>();

  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(reportMessages);
  protected readonly formats = ['xlsx', 'csv'] as const;
  protected readonly formatNames = formatNames;

  protected readonly files = computed(() => {
    const [t, month] = [this.t(), this.month()];
    const monthName = formatDay(`${month}-01`, this.language(), 'month');
    return [
      { kind: 'work', name: t.workOf(monthName), text: t.workText },
      { kind: 'customers', name: t.customers, text: t.customersText },
      { kind: 'nurses', name: t.nurses, text: t.nursesText },
      { kind: 'sessions', month, name: t.sessionsOf(monthName), text: t.sessionsText },
      { kind: 'sessions', name: t.allSessions, text: t.sessionsText },
    ] as const;
  });

  protected fetch({ kind, month }: { kind: Kind; month?: string }, format: Format): Promise<File> {
    const query = { format, language: this.language() };
    return kind === 'work'
      ? this.api.download(getWorkReport, { query: { ...query, month: this.month() } })
      : this.api.download(exportRecords, { params: { kind }, query: { ...query, month } });
  }
}
