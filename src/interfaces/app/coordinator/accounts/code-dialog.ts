import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { accessMessages } from '#shared/messages/accounts/access';
import { actionMessages } from '#shared/messages/core/actions';
import { formatPhone } from '#lib/text/format/numbers';
import { formatSignInCode } from '#lib/text/format/sign-in-code';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Shows a one-time code, to be read out or sent on. */
@Component({
  selector: 'app-code-dialog',
  imports: [Dialog, Icon, IonButton, IonCard, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog keepOpen [heading]="t().code" [subheading]="name()">
      <ion-card class="code">{{ grouped() }}</ion-card>
      <p>{{ instructions() }}</p>
      <app-notice tone="amber">{{ t().codeOnce }}</app-notice>
      <ion-button aria-live="polite" (click)="copy()">
        <ion-icon slot="start" [name]="copied() ? 'check' : 'copy'" />
        {{ copied() === undefined ? t().copy : copied() ? actions().copied : t().copyFailed }}
      </ion-button>
      <ion-button footer class="main" (click)="dialog.close()">
        {{ actions().done }}
      </ion-button>
    </app-dialog>
  `,
  styles: `
    .code {
      color: var(--teal);
      font:
        700 min(2.25rem, 9vw) / 1.4 ui-monospace,
        'Roboto Mono',
        monospace;
      letter-spacing: 0.06em;
      text-align: center;
      user-select: all;
    }
  `,
})
export class CodeDialog {
  readonly code = input.required<string>();
  readonly name = input.required<string | null>();
  readonly phone = input.required<string>();

  protected readonly dialog = inject(DialogRef);
  protected readonly t = injectMessages(accessMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly copied = signal<boolean | undefined>(undefined);
  protected readonly grouped = computed(() => formatSignInCode(this.code()));
  protected readonly instructions = computed(() => this.t().codeText(formatPhone(this.phone())));

  protected async copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(
        `${this.t().code}: ${this.grouped()}\n${this.instructions()}`,
      );
      this.copied.set(true);
    } catch {
      this.copied.set(false);
    }
  }
}
