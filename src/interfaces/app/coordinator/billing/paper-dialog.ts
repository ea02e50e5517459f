import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { DomSanitizer } from '@angular/platform-browser';
import { IonButton } from '@ionic/angular/ion-button';
import { accountMessages } from '#shared/messages/billing/account';
import type { Paper } from '#lib/billing/papers';
import { Downloads } from '#services/device/platform/downloads';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** A receipt or a statement as it will be printed. */
@Component({
  selector: 'app-paper-dialog',
  imports: [Dialog, DownloadButton, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog size="tall" [heading]="paper().title">
      <iframe #page [title]="paper().title" [srcdoc]="html()"></iframe>
      <div footer class="columns">
        <app-download-button [file]="file">{{ t().saveFile }}</app-download-button>
        @if (canPrint) {
          <ion-button class="primary" (click)="page.contentWindow?.print()">{{
            t().print
          }}</ion-button>
        }
      </div>
    </app-dialog>
  `,
  styles: 'iframe { height: 60vh; border: 0; border-radius: 12px; }',
})
export class PaperDialog {
  readonly paper = input.required<Paper>();

  readonly dialog = inject(DialogRef);
  private readonly sanitizer = inject(DomSanitizer);
  protected readonly t = injectMessages(accountMessages);
  protected readonly canPrint = inject(Downloads).canPrint;
  /** Its words are escaped where it is made, and the app's content policy holds in the frame too. */
  protected readonly html = computed(() =>
    this.sanitizer.bypassSecurityTrustHtml(this.paper().html),
  );
  protected readonly file = (): File =>
    new File([this.paper().html], this.paper().fileName, { type: 'text/html' });
}
