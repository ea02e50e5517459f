import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { IssuedCode } from '#types/imports/import';
import { accessMessages } from '#shared/messages/accounts/access';
import { actionMessages } from '#shared/messages/core/actions';
import { importMessages } from '#shared/messages/imports/imports';
import { formatPhone } from '#lib/text/format/numbers';
import { formatSignInCode } from '#lib/text/format/sign-in-code';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { CodeDialog } from '../accounts/code-dialog';

const PAGE_SIZE = 42;

/** New nurses' codes. A row opens the message to send her. */
@Component({
  selector: 'app-code-list',
  imports: [DownloadButton, IonButton, IonCard, IonItem, IonLabel, IonList, PhonePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="spread" style="row-gap: 8px">
      <div class="stack tight">
        <h2>{{ t().codes }}</h2>
        <p class="small muted">{{ access().codeOnce }}</p>
      </div>
      <app-download-button look="primary" [file]="file">
        {{ t().saveCodes }}
      </app-download-button>
    </div>
    <ion-card class="-grid">
      @for (code of codes().slice(0, shown()); track code.phone) {
        <ion-list>
          <ion-item button [detail]="false" (click)="open(code)">
            <ion-label>
              {{ code.fullName }}
              <p>{{ code.phone | phone }}</p>
            </ion-label>
            <code class="strong toned">{{ grouped(code.signInCode) }}</code>
          </ion-item>
        </ion-list>
      }
    </ion-card>
    @if (codes().length > shown()) {
      <ion-button fill="clear" (click)="shown.set(shown() + pageSize)">{{
        actions().showMore
      }}</ion-button>
    }
  `,
  styles: `
    :host {
      margin-block: 8px;
    }
    code {
      font-family: ui-monospace, 'Roboto Mono', monospace;
    }
  `,
})
export class CodeList {
  readonly codes = input.required<readonly IssuedCode[]>();

  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(importMessages);
  protected readonly access = injectMessages(accessMessages);
  protected readonly grouped = formatSignInCode;
  protected readonly actions = injectMessages(actionMessages);
  protected readonly pageSize = PAGE_SIZE;
  protected readonly shown = signal(PAGE_SIZE);

  /** A message for each nurse, to cut out or to paste into a chat. */
  protected readonly file = (): File => {
    const words = this.access();
    const messages = this.codes().map(({ fullName, phone, signInCode }) =>
      [
        fullName,
        `${words.code}: ${formatSignInCode(signInCode)}`,
        words.codeText(formatPhone(phone)),
      ].join('\r\n'),
    );
    return new File(['\uFEFF', messages.join('\r\n\r\n')], this.t().codesFile, {
      type: 'text/plain',
    });
  };

  protected open({ signInCode, fullName, phone }: IssuedCode): void {
    void this.dialogs.open(CodeDialog, { code: signInCode, name: fullName, phone });
  }
}
