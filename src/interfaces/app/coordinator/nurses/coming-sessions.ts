import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Session } from '#types/sessions/session';
import { actionMessages } from '#shared/messages/core/actions';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';

@Component({
  selector: 'app-coming-sessions',
  imports: [
    DayTimePipe,
    DistrictPipe,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    RouterLink,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <h2>{{ t().upcoming(total()) }}</h2>
    @if (sessions().length > 0) {
      <ion-list>
        @for (session of sessions(); track session.id) {
          <ion-item [detail]="true" [routerLink]="['/coordinator/sessions', session.id]">
            <ion-label>
              {{ session.startAt | dayTime }}
              <p>
                {{ session.customer?.motherName }} · {{ session.service | service: 'short' }} ·
                {{ session.customer?.district | district }}
              </p>
            </ion-label>
          </ion-item>
        }
      </ion-list>
    } @else {
      <ion-card class="muted">{{ t().noUpcoming }}</ion-card>
    }
    @if (sessions().length < total()) {
      <ion-button (click)="more.emit()">
        {{ actions().showMore }}
      </ion-button>
    }
  `,
})
export class ComingSessions {
  readonly sessions = input.required<Session[]>();
  readonly total = input.required<number>();
  readonly more = output();

  protected readonly t = injectMessages(rosterMessages);
  protected readonly actions = injectMessages(actionMessages);
}
