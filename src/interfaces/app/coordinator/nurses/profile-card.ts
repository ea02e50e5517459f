import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { NurseProfile } from '#types/nurses/nurse';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Avatar } from '#interfaces/app/ui/photos/avatar';
import { DayPipe, WeekdaysPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, KitPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';

@Component({
  selector: 'app-profile-card',
  imports: [
    Icon,
    RouterLink,
    Avatar,
    Badge,
    CallLink,
    DayPipe,
    DistrictPipe,
    KitPipe,
    PhonePipe,
    ServicePipe,
    WeekdaysPipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'card stack' },
  template: `
    <div class="spread">
      <div class="cluster">
        <app-avatar [name]="nurse().fullName" [src]="nurse().photoUrl" />
        @if (!nurse().active) {
          <app-badge icon="ban">{{ t().inactive }}</app-badge>
        } @else if (!nurse().confirmed) {
          <app-badge tone="amber" icon="hourglass">{{ t().unconfirmed }}</app-badge>
        } @else {
          <app-badge tone="green" icon="check">{{ t().active }}</app-badge>
        }
      </div>
      <a class="button numeric" [appCall]="nurse().phone">{{ nurse().phone | phone }}</a>
    </div>
    <dl class="facts">
      <div class="whole">
        <dt>{{ t().districts }}</dt>
        <dd>{{ nurse().districts | district }}</dd>
      </div>
      <div class="whole">
        <dt>{{ t().skills }}</dt>
        <dd>{{ nurse().skills | service: 'short' }}</dd>
      </div>
      <div>
        <dt>{{ t().days }}</dt>
        <dd>{{ (nurse().availableDays | weekdays) || t().noDays }}</dd>
      </div>
      <div>
        <dt>{{ t().contractDate }}</dt>
        <dd>{{ nurse().contractDate | day: 'date' }}</dd>
      </div>
      <div class="whole">
        <dt>{{ t().kits }}</dt>
        <dd>{{ nurse().kits | kit }}</dd>
      </div>
    </dl>
    <div class="columns">
      <a
        class="button outline"
        routerLink="/coordinator/calendar"
        [queryParams]="{ view: 'week', nurseId: nurse().userId }"
      >
        <app-icon name="calendar" /> {{ t().herWeek }}
      </a>
      <a class="button outline" [routerLink]="['/coordinator/reports', nurse().userId]">
        <app-icon name="chart" /> {{ t().herMonth }}
      </a>
    </div>
  `,
  styles: `
    app-avatar {
      font-size: 22px;
    }
    .facts {
      --min: 8rem;
    }
    dd::first-letter {
      text-transform: uppercase;
    }
    .columns .button {
      padding-inline: 8px;
    }
    .whole {
      grid-column: 1 / -1;
    }
  `,
})
export class ProfileCard {
  readonly nurse = input.required<NurseProfile>();
  protected readonly t = injectMessages(rosterMessages);
}
