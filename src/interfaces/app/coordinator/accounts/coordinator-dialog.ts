import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonToggle } from '@ionic/angular/ion-toggle';
import type { AccountAccess } from '#types/accounts/access';
import { removeCoordinator, updateCoordinator } from '#types/contract/accounts';
import { settingsMessages } from '#shared/messages/company/settings';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { quietly } from '#services/device/core/polling';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AccessPanel } from './access-panel';

@Component({
  selector: 'app-coordinator-dialog',
  imports: [AccessPanel, Dialog, IonButton, IonToggle],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="name()">
      <ion-toggle
        #owner
        justify="space-between"
        [checked]="coordinator().owner"
        (ionChange)="setOwner(owner)"
        >{{ t().owner }}</ion-toggle
      >
      <p class="small muted">{{ t().ownerRights }}</p>
      <app-access-panel [accountId]="coordinator().id" />
      <ion-button
        fill="outline"
        class="tone-red"
        [attr.aria-busy]="removing.busy()"
        (click)="remove()"
      >
        {{ t().remove }}
      </ion-button>
    </app-dialog>
  `,
})
export class CoordinatorDialog {
  readonly coordinator = input.required<AccountAccess>();

  private readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly toasts = inject(Toasts);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(settingsMessages);
  protected readonly name = computed(() => this.coordinator().name ?? '');

  protected readonly removing = injectAction(async (id: string, options) => {
    await this.api.call(removeCoordinator, { params: { id } }, options);
    this.toasts.show(this.t().removed);
    this.dialog.close();
  });

  private readonly promoting = injectAction(async (owner: boolean, options) => {
    await this.api.call(
      updateCoordinator,
      { params: { id: this.coordinator().id }, body: { owner } },
      options,
    );
    await quietly(this.account.refresh());
    if (!this.account.isOwner()) this.dialog.close();
  });

  protected async setOwner(toggle: IonToggle): Promise<void> {
    const wanted = toggle.checked;
    if (!(await this.promoting.run(wanted))) toggle.checked = !wanted;
  }

  protected async remove(): Promise<void> {
    const t = this.t();
    const heading = t.removeQuestion(this.name());
    if (await this.confirm({ heading, text: t.removeText, confirm: t.remove, danger: true }))
      await this.removing.run(this.coordinator().id);
  }
}
