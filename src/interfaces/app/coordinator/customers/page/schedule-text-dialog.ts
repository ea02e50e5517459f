import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import type { Language } from '#types/accounts/account';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { actionMessages } from '#shared/messages/core/actions';
import { scheduleTextMessages } from '#shared/messages/customers/page';
import { scheduleText } from '#lib/customers/schedule-text';
import { CompanyStore } from '#services/device/company/company-store';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import type { Choice } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';

@Component({
  selector: 'app-schedule-text-dialog',
  imports: [Dialog, Icon, IonButton, IonCard, Notice, Segment],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().heading" [subheading]="t().hint">
      <app-segment [label]="t().language" [choices]="languages" [(value)]="language" />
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
export class ScheduleTextDialog {
  readonly customer = input.required<Customer>();
  readonly sessions = input.required<Session[]>();

  readonly dialog = inject(DialogRef);
  private readonly names = inject(DeskNames);
  private readonly company = inject(CompanyStore).company;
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
  protected readonly text = computed(() =>
    scheduleText(this.customer(), this.sessions(), this.company(), this.language(), this.names),
  );

  /** Browsers have no clipboard for a page served over plain HTTP, as in an office network. */
  protected async copy(message: HTMLElement): Promise<void> {
    try {
      await navigator.clipboard.writeText(this.text());
      this.toasts.show(this.actions().copied);
      this.dialog.close();
    } catch {
      getSelection()?.selectAllChildren(message);
      this.refused.set(true);
    }
  }
}
