import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { IssuedCode } from '#types/imports/import';
import { accessMessages } from '#shared/messages/accounts/access';
import { importMessages } from '#shared/messages/imports/imports';
import { formatPhone } from '#lib/text/format/numbers';
import { formatSignInCode } from '#lib/text/format/sign-in-code';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Row } from '#interfaces/app/ui/parts/row';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { CodeDialog } from '../accounts/code-dialog';

/** Enough to hand out one by one; the file has them all. */
const MOST_SHOWN = 300;

/** New nurses' codes. A row opens the message to send her. */
@Component({
  selector: 'app-code-list',
  imports: [DownloadButton, PhonePipe, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="spread" style="row-gap: 8px">
      <div class="stack tight">
        <h2>{{ t().codes }}</h2>
        <p class="small muted">{{ access().codeOnce }}</p>
      </div>
      <button class="button primary" [appDownload]="file">{{ t().saveCodes }}</button>
    </div>
    <div class="card-grid">
      @for (code of codes().slice(0, mostShown); track code.phone) {
        <button
          appRow
          type="button"
          class="card"
          [heading]="code.fullName"
          [detail]="code.phone | phone"
          (click)="open(code)"
        >
          <code end class="strong toned">{{ grouped(code.signInCode) }}</code>
        </button>
      }
    </div>
    @if (codes().length > mostShown) {
      <p class="small muted">{{ t().firstOf(mostShown, '' + codes().length) }}</p>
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
  protected readonly mostShown = MOST_SHOWN;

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
