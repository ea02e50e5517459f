import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { NurseRecord } from '#types/nurses/nurse';
import { credentialMessages } from '#shared/messages/nurses/credentials';
import { licenceStanding } from '#lib/nurses/licence';
import { Clock } from '#services/device/core/clock';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** What a nurse is qualified by: her practising licence, and the application with her degree. */
@Component({
  selector: 'app-credentials-card',
  imports: [Badge, DayPipe, Icon, IonButton, IonCard, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="stack">
      <dl class="facts">
        <div>
          <dt>{{ t().licence }}</dt>
          <dd>{{ nurse().licenceNumber ?? t().notRecorded }}</dd>
        </div>
        @if (nurse().licenceExpiresOn; as day) {
          <div>
            <dt>{{ t().expiresOn }}</dt>
            <dd class="cluster tight">
              {{ day | day: 'date' }}
              @if (standing() === 'expired') {
                <app-badge tone="red" icon="warning">{{ t().expired }}</app-badge>
              } @else if (standing() === 'expiring') {
                <app-badge tone="amber" icon="hourglass">{{ t().expiring }}</app-badge>
              }
            </dd>
          </div>
        }
      </dl>
      @if (nurse().applicationId; as id) {
        <ion-button fill="outline" [routerLink]="['/coordinator/applications', id]">
          <ion-icon slot="start" name="school" /> {{ t().application }}
        </ion-button>
      }
    </ion-card>
  `,
})
export class CredentialsCard {
  readonly nurse = input.required<NurseRecord>();

  private readonly today = inject(Clock).today;
  protected readonly t = injectMessages(credentialMessages);
  protected readonly standing = computed(() => {
    const day = this.nurse().licenceExpiresOn;
    return day && licenceStanding(day, this.today());
  });
}
