import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  untracked,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { BriefSession, CalendarQuery } from '#types/calendar/calendar';
import { listCalendarVisits } from '#types/contract/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { isFiltered, listStart } from '#lib/calendar/address';
import { describeWork } from '#lib/calendar/describe';
import { groupBy } from '#lib/core/collections';
import { dayOf, spanOf } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { ClockPipe, DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { Desk, DESK_POLL } from '../desk';
import { injectOpenSession } from './open-session';
import { SessionBadge } from './session-badge';

/** Visits in order of time, under their days. A list that holds the present opens there. */
@Component({
  selector: 'app-session-list',
  imports: [
    ClockPipe,
    DayPipe,
    EmptyState,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    LoadMore,
    LoadState,
    SessionBadge,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-load-state [loader]="sessions" />
    @if (hidesEarlier()) {
      <ion-button fill="clear" class="earlier" (click)="from.set(undefined)">
        {{ t().earlierSessions }}
      </ion-button>
    }
    @for (group of days(); track group[0]) {
      @if (days().length > 1 || group[0] !== query().lastDay) {
        <h2>{{ group[0] | day: 'long' }}</h2>
      }
      <ion-list>
        @for (session of group[1]; track session.id) {
          <ion-item button [detail]="false" (click)="open(session)">
            <span slot="start" class="times numeric">
              <span class="strong">{{ session.startAt | clock }}</span>
              <span class="small muted">{{ spanOf(session).end | clock }}</span>
            </span>
            <ion-label>
              <span class="spread">
                <span class="name">{{ session.customerName }}</span>
                <app-session-badge [session]="session" />
              </span>
              <p>{{ detailOf(session) }}</p>
            </ion-label>
          </ion-item>
        }
      </ion-list>
    }
    @if (sessions.empty()) {
      <app-empty
        icon="calendar"
        [heading]="t().noSessions"
        [text]="filtered() ? t().noMatchHint : t().noSessionsHint"
      />
    }
    <app-load-more [list]="sessions" />
  `,
  styles: `
    .earlier {
      margin-block: -10px;
    }
    .times {
      display: flex;
      flex: none;
      flex-direction: column;
      gap: 2px;
    }
    .spread {
      gap: 2px 8px;
    }
    .name {
      font-weight: 500;
      overflow-wrap: anywhere;
    }
  `,
})
export class SessionList {
  readonly query = input.required<CalendarQuery>();

  private readonly names = inject(DeskNames);
  private readonly api = inject(Api);
  private readonly desk = inject(Desk);
  private readonly now = inject(Clock).now;
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly open = injectOpenSession();
  protected readonly spanOf = spanOf;
  protected readonly filtered = computed(() => isFiltered(this.query()));
  /** It stands still while the nurse reads, so that no row leaves from under her finger. */
  protected readonly from = linkedSignal(() => listStart(this.query(), untracked(this.now)));
  protected readonly sessions = injectPagedList(async (page) => {
    this.desk.follow();
    const [query, from] = [{ ...this.query(), ...page }, this.from()];
    const rest = await this.api.call(listCalendarVisits, { query: { ...query, from } });
    const isAllOver = from && rest.items.length === 0;
    return isAllOver ? this.api.call(listCalendarVisits, { query }) : rest;
  }, DESK_POLL);
  private readonly earliest = injectLoader(async () => {
    this.desk.follow();
    if (!this.from()) return null;
    const query = { ...this.query(), limit: 1 };
    return (await this.api.call(listCalendarVisits, { query })).items[0];
  });
  protected readonly hidesEarlier = computed(() => {
    const [earliest, from] = [this.earliest.value(), this.from()];
    const first = this.sessions.items()[0];
    return from && earliest && first && first.id !== earliest.id;
  });
  protected readonly days = computed(() => [
    ...groupBy(this.sessions.items(), (session) => dayOf(Date.parse(session.startAt))),
  ]);

  protected detailOf(session: BriefSession): string {
    const work = describeWork(session, this.language());
    const { nurse } = session;
    return nurse ? `${this.names.short(nurse.id, nurse.fullName)} · ${work}` : work;
  }
}
