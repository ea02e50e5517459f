import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { deactivateNurse, getNurse, reactivateNurse } from '#types/contract/nurses';
import type { ResponseOf } from '#types/contract/operation';
import { listHandover } from '#types/contract/sessions';
import type { NurseProfile } from '#types/nurses/nurse';
import { limits } from '#shared/limits';
import { accessMessages } from '#shared/messages/accounts/access';
import { actionMessages } from '#shared/messages/core/actions';
import { navigationMessages } from '#shared/messages/core/navigation';
import { leaveMessages } from '#shared/messages/leave/leave';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Api } from '#services/device/api/api';
import { PayInUse } from '#services/device/pay/pay-in-use';
import { LeaveList } from '#interfaces/app/ui/leave/leave-list';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AccessPanel } from '../accounts/access-panel';
import { OfficeLog } from '../office-log/office-log';
import { NurseErasure } from '../privacy/nurse-erasure';
import { ComingSessions } from './coming-sessions';
import { CredentialsCard } from './credentials-card';
import { ProfileCard } from './profile-card';

const FIRST_SESSIONS = 5;

@Component({
  selector: 'app-nurse-page',
  imports: [
    AccessPanel,
    ComingSessions,
    CredentialsCard,
    DayPipe,
    Icon,
    IonButton,
    IonRouterLink,
    LeaveList,
    LoadState,
    Notice,
    NurseErasure,
    OfficeLog,
    Page,
    ProfileCard,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './nurse-page.html',
})
export class NursePage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  private readonly toasts = inject(Toasts);
  protected readonly isPaying = inject(PayInUse).value;
  protected readonly places = injectMessages(navigationMessages);
  protected readonly navigation = inject(Navigation);
  protected readonly t = injectMessages(rosterMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly access = injectMessages(accessMessages);
  protected readonly leaveWords = injectMessages(leaveMessages);

  private readonly sessionsShown = signal(FIRST_SESSIONS);
  protected readonly details = injectLoader(async () => {
    const params = { id: this.id() };
    const [nurse, coming] = await Promise.all([
      this.api.call(getNurse, { params }),
      this.api.call(listHandover, { params, query: { limit: this.sessionsShown() } }),
    ]);
    return { nurse, coming, named: { id: nurse.userId, fullName: nurse.fullName } };
  });

  protected readonly switching = injectAction(async (active: boolean, options) => {
    const operation = active ? reactivateNurse : deactivateNurse;
    await this.api.call(operation, { params: { id: this.id() } }, options);
    await this.details.reload();
    if (active) this.toasts.show(this.t().reactivated);
  });

  protected showMoreSessions(): void {
    this.sessionsShown.update((count) => Math.min(count * FIRST_SESSIONS, limits.pageSize.max));
  }

  protected async reactivate({ fullName, rejection }: ResponseOf<typeof getNurse>): Promise<void> {
    const t = this.t();
    const agreed =
      !rejection ||
      (await this.confirm({
        heading: t.reactivateQuestion(fullName),
        text: t.reactivateRejected(rejection.reason),
        confirm: t.reactivateAnyway,
        danger: true,
      }));
    if (agreed) await this.switching.run(true);
  }

  protected async deactivate(nurse: NurseProfile, sessionCount: number): Promise<void> {
    const t = this.t();
    const handover = sessionCount > 0 ? ` ${t.deactivateHandover(sessionCount)}` : '';
    const agreed = await this.confirm({
      heading: t.deactivateQuestion(nurse.fullName),
      text: t.deactivateText + handover,
      confirm: t.deactivate,
      danger: true,
    });
    if (agreed) await this.switching.run(false);
  }
}
