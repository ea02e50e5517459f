import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Lane } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { leaveMessages } from '#shared/messages/leave/leave';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';

@Component({
  selector: 'app-nurse-menu',
  imports: [CallButton, Dialog, Icon, IonButton, IonRouterLink, PhonePipe, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let nurse = lane().nurse;
    <app-dialog [heading]="nurse.fullName" [subheading]="nurse.phone | phone">
      <div class="columns">
        <app-call-button [phone]="nurse.phone">{{ words().callNurse }}</app-call-button>
        @if (lane().active) {
          <ion-button (click)="dialog.close('leave')">
            <ion-icon slot="start" name="medkit" /> {{ leave().report }}
          </ion-button>
        }
        <ion-button
          routerLink="/coordinator/calendar"
          [queryParams]="{ view: 'week', day: day(), nurseId: nurse.id }"
          (click)="dialog.close()"
        >
          <ion-icon slot="start" name="calendar" /> {{ t().herWeek }}
        </ion-button>
        <ion-button [routerLink]="['/coordinator/nurses', nurse.id]">
          <ion-icon slot="start" name="person" /> {{ t().openNurse }}
        </ion-button>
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
