import { ChangeDetectionStrategy, Component } from '@angular/core';
import { leaveMessages } from '#shared/messages/leave/leave';
import { LeaveList } from '#interfaces/app/ui/leave/leave-list';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-leave-page',
  imports: [Icon, LeaveList, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/nurse/profile" [heading]="t().daysOff" [refresh]="list.leave">
      <app-leave-list #list />
      <button footer type="button" class="button main" (click)="list.add()">
        <app-icon name="add" /> {{ t().report }}
      </button>
    </app-page>
  `,
})
export class LeavePage {
  protected readonly t = injectMessages(leaveMessages);
}
