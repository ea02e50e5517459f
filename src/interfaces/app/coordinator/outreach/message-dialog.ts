import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import type { Language } from '#types/accounts/account';
import { actionMessages } from '#shared/messages/core/actions';
import { scheduleTextMessages } from '#shared/messages/customers/page';
import type { BabyWeights } from '#lib/outreach/summary';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import type { Choice } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { WeightsPicture } from './weights-picture';

/** A message for a family in either language, to copy into Zalo. */
@Component({
  selector: 'app-message-dialog',
  imports: [Dialog, Icon, IonButton, IonCard, Notice, Segment, WeightsPicture],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="heading()" [subheading]="t().hint">
      <app-segment [label]="t().language" [choices]="languages" [(value)]="language" />
      @if (weights().length > 0) {
        <app-weights-picture [babies]="weights()" [language]="language()" />
      }
      <ion-card
        ><p #message class="typed numeric">{{ text() }}</p></ion-card
      >
      @if (refused()) {
        <app-notice footer tone="amber">{{ t().copyByHand }}</app-notice>
      }
      <ion-button footer class="main" (click)="copy(message)">
        <ion-icon slot="start" name="copy" /> {{ actions().copy }}
      </ion-button>
    </app-dialog>
  `,
  styles: 'p { user-select: text; }',
})
export class MessageDialog {
  readonly heading = input.required<string>();
  readonly compose = input.required<(language: Language) => string>();
  /** The weights to send with it, as a picture. */
  readonly weigh = input<(language: Language) => BabyWeights[]>();

  readonly dialog = inject(DialogRef);
  private readonly toasts = inject(Toasts);
  protected readonly t = injectMessages(scheduleTextMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly languages: Choice<Language>[] = [
    { value: 'vi', label: 'Tiếng Việt' },
    { value: 'en', label: 'English' },
  ];
  /** The family's, whichever the coordinator works in. */
  protected readonly language = signal<Language>('vi');
  protected readonly refused = signal(false);
  protected readonly text = computed(() => this.compose()(this.language()));
  protected readonly weights = computed(() => this.weigh()?.(this.language()) ?? []);

  /** Browsers have no clipboard for a page served over plain HTTP, as in an office network. */
  protected async copy(message: HTMLElement): Promise<void> {
    try {
      await navigator.clipboard.writeText(this.text());
      this.toasts.show(this.actions().copied);
      if (this.weights().length === 0) this.dialog.close();
    } catch {
      getSelection()?.selectAllChildren(message);
      this.refused.set(true);
    }
  }
}
