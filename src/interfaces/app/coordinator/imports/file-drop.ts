import { ChangeDetectionStrategy, Component, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { importMessages } from '#shared/messages/imports/imports';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Where a spreadsheet is chosen or dropped. */
@Component({
  selector: 'app-file-drop',
  imports: [Disc, IonButton, IonCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <ion-card
      class="stack drop"
      [class.over]="isOver()"
      (dragover)="$event.preventDefault(); isOver.set(true)"
      (dragleave)="isOver.set(false)"
      (drop)="drop($event)"
    >
      <input
        #file
        hidden
        type="file"
        accept=".xlsx,.xls,.csv,.tsv,.txt,text/*"
        (change)="pick(file.files)"
      />
      <app-disc icon="cloud-upload" />
      <span class="cluster">
        <ion-button class="primary" (click)="file.click()">{{ t().chooseFile }}</ion-button>
        <span class="laptop-only">{{ t().dropHere }}</span>
      </span>
      <span class="small muted">{{ t().fileHint }}</span>
    </ion-card>
  `,
  styles: `
    .drop {
      align-items: center;
      padding-block: 28px;
      border: 2px dashed var(--field-line);
      text-align: center;
    }
    .drop.over {
      border-color: var(--teal);
      background: var(--teal-soft);
    }
    app-disc {
      font-size: 24px;
    }
  `,
})
export class FileDrop {
  readonly chosen = output<File>();

  protected readonly t = injectMessages(importMessages);
  protected readonly isOver = signal(false);

  protected drop(event: DragEvent): void {
    event.preventDefault();
    this.isOver.set(false);
    this.pick(event.dataTransfer?.files);
  }

  protected pick(files: FileList | null | undefined): void {
    if (files?.[0]) this.chosen.emit(files[0]);
  }
}
