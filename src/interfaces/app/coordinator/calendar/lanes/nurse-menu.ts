import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Lane } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { leaveMessages } from '#shared/messages/leave/leave';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';

@Component({
  selector: 'app-nurse-menu',
  imports: [CallLink, Dialog, Icon, PhonePipe, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let nurse = lane().nurse;
    <app-dialog [heading]="nurse.fullName" [subheading]="nurse.phone | phone">
      <div class="columns">
        <a class="button" [appCall]="nurse.phone">{{ words().callNurse }}</a>
        @if (lane().active) {
          <button type="button" class="button" (click)="dialog.close('leave')">
            <app-icon name="medkit" /> {{ leave().report }}
          </button>
        }
        <a
          class="button"
          routerLink="/coordinator/calendar"
          [queryParams]="{ view: 'week', day: day(), nurseId: nurse.id }"
          (click)="dialog.close()"
        >
          <app-icon name="calendar" /> {{ t().herWeek }}
        </a>
        <a class="button" [routerLink]="['/coordinator/nurses', nurse.id]">
          <app-icon name="person" /> {{ t().openNurse }}
        </a>
      </div>
    </app-dialog>
  `,
  styles: '.columns { --min: 40%; }',
})
export class NurseMenu {
  readonly lane = input.required<Lane>();
  readonly day = input.required<string>();

  readonly dialog = inject<DialogRef<'leave'>>(DialogRef);
  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly words = injectMessages(deskSessionMessages);
  protected readonly leave = injectMessages(leaveMessages);
}
