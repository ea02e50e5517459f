import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { getImportTemplate } from '#types/contract/imports';
import { type ImportKind, requiredFields, templateFields } from '#types/imports/import';
import { importMessages } from '#shared/messages/imports/imports';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { Api } from '#services/device/api/api';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { FileDrop } from './file-drop';

/** A file, chosen or dropped, or pasted cells, beside what the columns should be. */
@Component({
  selector: 'app-source-picker',
  imports: [Badge, DownloadButton, FileDrop, IonButton, IonCard, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'panes' },
  templateUrl: './source-picker.html',
})
export class SourcePicker {
  readonly kind = input.required<ImportKind>();
  readonly chosen = output<File>();

  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(importMessages);
  protected readonly titles = injectMessages(columnMessages);
  protected readonly cells = new FormControl('', { nonNullable: true });
  protected readonly typed = toSignal(this.cells.valueChanges, { initialValue: '' });
  protected readonly required = computed(() => requiredFields[this.kind()]);
  protected readonly optional = computed(() =>
    templateFields[this.kind()].filter((field) => !this.required().includes(field)),
  );

  protected readonly template = (): Promise<File> =>
    this.api.download(getImportTemplate, {
      params: { kind: this.kind() },
      query: { language: this.language() },
    });

  /** Rows go straight to the preview; anything less is pasted as usual. */
  protected paste(event: ClipboardEvent): void {
    const cells = event.clipboardData?.getData('text/plain') ?? '';
    if (this.typed() !== '' || !cells.trim().includes('\n')) return;
    event.preventDefault();
    this.send(cells);
  }

  protected send(cells: string): void {
    this.chosen.emit(new File([cells], this.t().pasted));
  }
}
