import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { DayPipe, SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { visitMessages } from '#shared/messages/coordinator/visit';
import { deskCalendarMessages } from '#shared/messages/desk/calendar';
import type { CalendarVisit } from '#types/desk/calendar';
import { VisitBadge } from './visit-badge';
import { isChangeable } from './visit-look';

export type VisitAction = 'move' | 'reassign' | 'offerAgain' | 'cancel' | 'record';

/** All that dragging a visit can do, and more, for a finger or a keyboard. */
@Component({
  selector: 'app-visit-menu',
  imports: [
    CallLink,
    DayPipe,
    Dialog,
    DistrictPipe,
    Icon,
    IconLine,
    RouterLink,
    ServicePipe,
    SpanPipe,
    VisitBadge,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './visit-menu.html',
  styles:
    '.columns { --min: max(9rem, 40%); } .button { justify-content: start; text-align: start; }',
})
export class VisitMenu {
  readonly visit = input.required<CalendarVisit>();

  readonly dialog = inject<DialogRef<VisitAction>>(DialogRef);
  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly words = injectMessages(visitMessages);
  protected readonly changeable = computed(() => isChangeable(this.visit()));
}
