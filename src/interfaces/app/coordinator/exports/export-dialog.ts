import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { exportRecords } from '#types/contract/exports';
import { getWorkReport } from '#types/contract/work';
import type { FileFormat } from '#types/exports/export';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { Api } from '#services/device/api/api';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { Row } from '#interfaces/app/ui/parts/row';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ExportHistory } from './export-history';
import { type ExportFile, exportName, formatNames } from './export-names';

@Component({
  selector: 'app-export-dialog',
  imports: [Dialog, DownloadButton, ExportHistory, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().moreFiles" [subheading]="t().recorded">
      <div class="list">
        @for (file of files(); track $index) {
          @let name = nameOf(file, language());
          <app-row [heading]="name" [detail]="t().contents[file.kind]">
            <span end class="cluster">
              @for (format of formats; track format) {
                <button
                  class="button"
                  [attr.aria-label]="name + ', ' + formatNames[format]"
                  [appDownload]="() => fetch(file, format)"
                >
                  {{ formatNames[format] }}
                </button>
              }
            </span>
          </app-row>
        }
      </div>
      <details #history class="card" (toggle)="showsHistory.set(history.open)">
        <summary>{{ t().history }}</summary>
        @if (showsHistory()) {
          <app-export-history />
        }
      </details>
    </app-dialog>
  `,
})
export class ExportDialog {
  readonly month = input.required<string>();

  private readonly api = inject(Api);
  protected readonly language = injectLanguage();
  protected readonly t = injectMessages(workSummaryMessages);
  protected readonly formats = ['xlsx', 'csv'] as const;
  protected readonly formatNames = formatNames;
  protected readonly nameOf = exportName;
  protected readonly showsHistory = signal(false);

  protected readonly files = computed((): ExportFile[] => [
    { kind: 'work', month: this.month() },
    { kind: 'customers' },
    { kind: 'nurses' },
    { kind: 'sessions', month: this.month() },
    { kind: 'sessions' },
  ]);

  protected fetch({ kind, month }: ExportFile, format: FileFormat): Promise<File> {
    const query = { format, language: this.language() };
    return kind === 'work'
      ? this.api.download(getWorkReport, { query: { ...query, month: this.month() } })
      : this.api.download(exportRecords, { params: { kind }, query: { ...query, month } });
  }
}
