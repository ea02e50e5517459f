import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { NurseProfile } from '#types/nurses/nurse';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Avatar } from '#interfaces/app/ui/photos/avatar';
import { DayPipe, WeekdaysPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, KitPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';

@Component({
  selector: 'app-profile-card',
  imports: [
    Avatar,
    Badge,
    CallButton,
    DayPipe,
    DistrictPipe,
    Icon,
    IonButton,
    IonCard,
    IonRouterLink,
    KitPipe,
    PhonePipe,
    RouterLink,
    ServicePipe,
    WeekdaysPipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="stack">
      <div class="cluster">
        <app-avatar [name]="nurse().fullName" [src]="nurse().photoUrl" />
        <div class="grow">
          @if (!nurse().active) {
            <app-badge icon="ban">{{ t().inactive }}</app-badge>
          } @else if (!nurse().confirmed) {
            <app-badge tone="amber" icon="hourglass">{{ t().unconfirmed }}</app-badge>
          } @else {
            <app-badge tone="green" icon="check">{{ t().active }}</app-badge>
          }
        </div>
        <app-call-button iconOnly class="phone-only" [phone]="nurse().phone" />
        <app-call-button class="numeric laptop-only" [phone]="nurse().phone">
          {{ nurse().phone | phone }}
        </app-call-button>
      </div>
      <dl class="facts">
        <div class="whole phone-only">
          <dt>{{ t().phone }}</dt>
          <dd class="numeric">{{ nurse().phone | phone }}</dd>
        </div>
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
          <dd>
            {{ (nurse().availableDays | weekdays) || t().noDays }}
            @if (nurse().availableHours; as hours) {
              <span class="numeric">· {{ hours.from }}–{{ hours.until }}</span>
            }
          </dd>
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
        <ion-button
          fill="outline"
          routerLink="/coordinator/calendar"
          [queryParams]="{ view: 'week', nurseId: nurse().userId }"
        >
          <ion-icon slot="start" name="calendar" /> {{ t().herWeek }}
        </ion-button>
        <ion-button fill="outline" [routerLink]="['/coordinator/reports', nurse().userId]">
          <ion-icon slot="start" name="chart" /> {{ t().herMonth }}
        </ion-button>
      </div>
    </ion-card>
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
    .columns ion-button {
      --padding-start: 8px;
      --padding-end: 8px;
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
