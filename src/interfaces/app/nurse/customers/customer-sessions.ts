import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { termMessages } from '#shared/messages/core/terms';
import { nurseCustomerMessages } from '#shared/messages/customers/own-list';
import { sessionMessages } from '#shared/messages/sessions/own';
import { sessionsAtHand } from '#lib/agenda/next-session';
import type { AgendaSession } from '#lib/agenda/view';
import { describeMeasurements } from '#lib/care/describe-outcome';
import { outcomeOf } from '#lib/care/outcome';
import { babyNamesOf } from '#lib/care/subjects';
import { Account } from '#services/device/accounts/account';
import { inParts } from '#interfaces/app/ui/loading/in-parts';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerRecord } from '../agenda/records';
import { SessionBadges } from '../sessions/session-badges';

const ROWS_AT_A_TIME = 30;

/** All of a family's sessions, with what each found and who did it if she did not. */
@Component({
  selector: 'app-customer-sessions',
  imports: [
    DayTimePipe,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    LoadMore,
    RouterLink,
    SessionBadges,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <ion-list>
      @for (session of shown.items(); track session.id) {
        <ion-item [routerLink]="['/nurse/sessions', session.id]" [detail]="true"
          ><ion-label
            >{{ session.startAt | dayTime }}
            <p>{{ describe(session) }}</p></ion-label
          >
          <app-session-badges [session]="session" />
        </ion-item>
      }
    </ion-list>
    <app-load-more [list]="shown" />
    @if (listed().length < record().sessions.length) {
      <ion-button (click)="showsAll.set(true)">
        {{ words().allSessions(record().sessions.length) }}
      </ion-button>
    }
  `,
})
export class CustomerSessions {
  readonly record = input.required<CustomerRecord>();

  private readonly account = inject(Account);
  private readonly language = injectLanguage();
  private readonly t = injectMessages(sessionMessages);
  private readonly terms = injectMessages(termMessages);

  protected readonly words = injectMessages(nurseCustomerMessages);
  protected readonly showsAll = signal(false);
  protected readonly listed = computed(() =>
    this.showsAll() ? this.record().sessions : sessionsAtHand(this.record().sessions),
  );
  protected readonly shown = inParts(this.listed, ROWS_AT_A_TIME);

  protected describe(session: AgendaSession): string {
    const { service, nurseId, nurseName } = session;
    return [
      service !== this.record().customer.service && this.terms().shortServices[service],
      nurseId !== this.account.id() && (nurseName ?? this.t().unassigned),
      ...describeMeasurements(
        outcomeOf(session),
        babyNamesOf(this.record().customer, service),
        this.language(),
      ),
    ]
      .filter(Boolean)
      .join(' · ');
  }
}
