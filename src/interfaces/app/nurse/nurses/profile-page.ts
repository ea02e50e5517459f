import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { actionMessages } from '#shared/messages/core/actions';
import { navigationMessages } from '#shared/messages/core/navigation';
import { profileMessages } from '#shared/messages/nurses/profile';
import { ownPayMessages } from '#shared/messages/pay/own';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { CompanyStore } from '#services/device/company/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { OwnPay } from '#services/device/pay/own-pay';
import { SignOutButton } from '#interfaces/app/ui/accounts/sign-out-button';
import { Page } from '#interfaces/app/ui/page/page';
import { injectPainted } from '#interfaces/app/ui/page/painted';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Avatar } from '#interfaces/app/ui/photos/avatar';
import { DayPipe, WeekdaysPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, KitPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { AgendaGate } from '../agenda/agenda-gate';
import { injectAgendaRefresh } from '../agenda/records';
import { CashInHand } from '../billing/cash-in-hand';
import { ConfirmProfileNotice } from './confirm-profile-notice';

@Component({
  selector: 'app-profile-page',
  imports: [
    AgendaGate,
    Avatar,
    Badge,
    CallButton,
    CashInHand,
    ConfirmProfileNotice,
    DayPipe,
    Disc,
    DistrictPipe,
    Icon,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    KitPipe,
    Page,
    PhonePipe,
    RouterLink,
    ServicePipe,
    SignOutButton,
    WeekdaysPipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './profile-page.html',
  styles: `
    .who {
      display: flex;
      align-items: center;
      gap: 14px;
    }
    .who > app-avatar {
      font-size: 26px;
    }
    dd::first-letter {
      text-transform: uppercase;
    }
  `,
})
export class ProfilePage {
  protected readonly isPaid = inject(OwnPay).isPaid;
  protected readonly painted = injectPainted();
  protected readonly pay = injectMessages(ownPayMessages);
  protected readonly t = injectMessages(profileMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly profile = inject(AgendaStore).profile;
  protected readonly unsentSessions = inject(Outbox).unsentSessions;
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly refresh = injectAgendaRefresh();
}
