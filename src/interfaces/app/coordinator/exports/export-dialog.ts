import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { exportRecords } from '#types/contract/exports';
import { getWorkReport } from '#types/contract/work';
import type { FileFormat } from '#types/exports/export';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { Api } from '#services/device/api/api';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ExportHistory } from './export-history';
import { type ExportFile, exportName, formatNames } from './export-names';

@Component({
  selector: 'app-export-dialog',
  imports: [
    Dialog,
    DownloadButton,
    ExportHistory,
    IonAccordion,
    IonAccordionGroup,
    IonItem,
    IonLabel,
    IonList,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().moreFiles" [subheading]="t().recorded">
      <ion-list>
        @for (file of files(); track $index) {
          @let name = nameOf(file, language());
          <ion-item>
            <ion-label>
              {{ name }}
              <p>{{ t().contents[file.kind] }}</p>
            </ion-label>
            <span class="cluster">
              @for (format of formats; track format) {
                <app-download-button
                  [label]="name + ', ' + formatNames[format]"
                  [file]="() => fetch(file, format)"
                >
                  {{ formatNames[format] }}
                </app-download-button>
              }
            </span>
          </ion-item>
        }
      </ion-list>
      <ion-accordion-group (ionChange)="showsHistory.set(!!$event.detail.value)">
        <ion-accordion value="history">
          <ion-item slot="header">
            <ion-label>{{ t().history }}</ion-label>
          </ion-item>
          <div slot="content">
            @if (showsHistory()) {
              <app-export-history />
            }
          </div>
        </ion-accordion>
      </ion-accordion-group>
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
