import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { BriefSession } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { DayPipe, SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { DeskNames } from '../../nurses/desk-names';
import { SessionBadge } from './session-badge';
import { isChangeable } from './session-look';

export type SessionAction = 'move' | 'reassign' | 'offerAgain' | 'cancel' | 'record';

/** All that dragging a visit can do, and more, for a finger or a keyboard. */
@Component({
  selector: 'app-session-menu',
  imports: [
    CallButton,
    DayPipe,
    Dialog,
    DistrictPipe,
    Icon,
    IconLine,
    IonButton,
    IonCard,
    IonRouterLink,
    RouterLink,
    ServicePipe,
    SessionBadge,
    SpanPipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './session-menu.html',
  styles: '.columns { --min: max(9rem, 40%); }',
})
export class SessionMenu {
  readonly session = input.required<BriefSession>();

  readonly dialog = inject<DialogRef<SessionAction>>(DialogRef);
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly words = injectMessages(deskSessionMessages);
  protected readonly changeable = computed(() => isChangeable(this.session()));
}
