import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { leaveMessages } from '#shared/messages/leave/leave';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { LeaveList } from '#interfaces/app/ui/leave/leave-list';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-leave-page',
  imports: [Icon, IonButton, LeaveList, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/nurse/profile" [heading]="t().daysOff" [refresh]="list.leave">
      <app-leave-list #list [saved]="saved()" (changed)="agenda.refresh()" />
      <ion-button footer class="main" (click)="list.add()">
        <ion-icon slot="start" name="add" /> {{ t().report }}
      </ion-button>
    </app-page>
  `,
})
export class LeavePage {
  private readonly today = inject(Clock).today;

  protected readonly t = injectMessages(leaveMessages);
  protected readonly agenda = inject(AgendaStore);
  protected readonly saved = computed(() =>
    this.agenda.profile()
      ? this.agenda.leave().filter(({ lastDay }) => lastDay >= this.today())
      : undefined,
  );
}
