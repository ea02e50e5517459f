import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { AccountAccess } from '#types/accounts/access';
import { getAccount, releaseSignInNumber, signOutDevices } from '#types/contract/accounts';
import { accessMessages } from '#shared/messages/accounts/access';
import { formatPhone } from '#lib/text/format/numbers';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { injectHandOverCode } from './hand-over-code';
import { NumberDialog } from './number-dialog';

/** How one person signs in, and what a coordinator can do when she cannot. */
@Component({
  selector: 'app-access-panel',
  imports: [DayTimePipe, Disc, IonItem, IonLabel, IonList, LoadState, PhonePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './access-panel.html',
  styles:
    '.facts { --min: 8rem; padding: 14px; } ion-list { border-width: 1px 0 0; border-radius: 0; }',
})
export class AccessPanel {
  readonly accountId = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);
  private readonly confirm = injectConfirm();
  private readonly handOverCode = injectHandOverCode();
  protected readonly t = injectMessages(accessMessages);
  private readonly params = computed(() => ({ id: this.accountId() }));
  protected readonly account = injectLoader(() =>
    this.api.call(getAccount, { params: this.params() }),
  );

  private readonly signingOut = injectAction(async (_, options) => {
    this.account.set(await this.api.call(signOutDevices, { params: this.params() }, options));
    this.toasts.show(this.t().signedOut);
  });
  private readonly releasing = injectAction(async (_, options) => {
    this.account.set(await this.api.call(releaseSignInNumber, { params: this.params() }, options));
    this.toasts.show(this.t().released);
  });

  protected async issueCode({ id, name }: AccountAccess, phone: string): Promise<void> {
    const t = this.t();
    const heading = t.issueQuestion(name ?? formatPhone(phone));
    if (!(await this.confirm({ heading, text: t.issueWarning, confirm: t.issue }))) return;
    await this.handOverCode({ id, name, phone });
    await this.account.reload();
  }

  protected async signOut({ name }: AccountAccess, phone: string): Promise<void> {
    const t = this.t();
    const heading = t.signOutQuestion(name ?? formatPhone(phone));
    if (await this.confirm({ heading, text: t.signOutWarning, confirm: t.signOut, danger: true }))
      await this.signingOut.run();
  }

  protected async changeNumber(account: AccountAccess): Promise<void> {
    const changed = await this.dialogs.open(NumberDialog, { account });
    if (!changed) return;
    this.account.set(changed);
    this.toasts.show(this.t().numberChanged);
  }

  protected async release(phone: string): Promise<void> {
    const t = this.t();
    const heading = t.releaseQuestion(formatPhone(phone));
    if (await this.confirm({ heading, text: t.releaseWarning, confirm: t.release, danger: true }))
      await this.releasing.run();
  }
}
