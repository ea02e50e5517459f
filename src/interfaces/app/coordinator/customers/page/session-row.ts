import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { observationMessages } from '#shared/messages/care/observations';
import { termMessages } from '#shared/messages/core/terms';
import { customerPageMessages } from '#shared/messages/customers/page';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { babyNamesOf } from '#lib/care/subjects';
import { OutcomeView } from '#interfaces/app/ui/care/outcome-view';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { SessionBadge } from '#interfaces/app/ui/parts/status-badges';
import { Photo } from '#interfaces/app/ui/photos/photo';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';

/** One of a family's visits, with its outcome and photo once it has them. */
@Component({
  selector: 'app-session-row',
  imports: [
    Badge,
    DayTimePipe,
    IonItem,
    IonLabel,
    IonRouterLink,
    OutcomeView,
    Photo,
    RouterLink,
    SessionBadge,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let session = this.session();
    <ion-item [detail]="true" class="numeric" [routerLink]="['/coordinator/sessions', session.id]">
      <ion-label
        >{{ session.startAt | dayTime }}
        <p>{{ detail() }}</p></ion-label
      >
      <app-session-badge [status]="session.status" />
    </ion-item>
    @if (session.reportedAt && !customer().erasedAt) {
      <div class="report small">
        <app-outcome
          class="grow"
          [report]="session"
          [service]="session.service"
          [babyNames]="babyNames()"
        />
        @if (session.makeUp; as makeUp) {
          <app-badge [tone]="makeUp === 'owed' ? 'amber' : 'grey'">
            {{ words().makeUps[makeUp] }}
          </app-badge>
        }
        @if (session.photoUrl; as url) {
          <div class="photo">
            @defer (on viewport) {
              <app-photo [src]="url" [label]="words().photo" />
            } @placeholder {
              <div></div>
            }
          </div>
        }
      </div>
    }
  `,
  styles: `
    .report {
      display: flex;
      align-items: start;
      gap: 12px;
      padding: 0 14px 12px;
      --min: 7.5rem;
    }
    .photo {
      flex: none;
      width: 96px;
      min-height: var(--photo-height);
      --photo-height: 72px;
    }
  `,
})
export class SessionRow {
  readonly session = input.required<Session>();
  readonly customer = input.required<Customer>();

  private readonly names = inject(DeskNames);
  private readonly t = injectMessages(customerPageMessages);
  private readonly terms = injectMessages(termMessages);
  private readonly observationWords = injectMessages(observationMessages);
  protected readonly words = injectMessages(deskSessionMessages);
  protected readonly babyNames = computed(() =>
    babyNamesOf(this.customer(), this.session().service),
  );
  protected readonly detail = computed(() => {
    const { number, observations, makeUpFor, service, nurseId, nurseName } = this.session();
    return [
      number > 0 && (makeUpFor ? this.t().makeUp : this.t().sessionNumber(number)),
      service !== this.customer().service && this.terms().shortServices[service],
      nurseName ? this.names.short(nurseId, nurseName) : this.words().noNurse,
      observations.length > 0 && this.observationWords().count(observations.length),
    ]
      .filter(Boolean)
      .join(' · ');
  });
}
