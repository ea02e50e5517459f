import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { ClockPipe, DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { isFiltered } from '#lib/desk/calendar/address';
import { describeWork } from '#lib/desk/calendar/describe';
import { groupBy } from '#lib/collections';
import { shortName } from '#lib/text/names';
import { dayOf, spanOf } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { deskCalendarMessages } from '#shared/messages/desk/calendar';
import type { CalendarQuery, CalendarVisit } from '#types/desk/calendar';
import { listCalendarVisits } from '#types/contract/desk/calendar';
import { Desk, DESK_POLL } from '../desk';
import { injectOpenVisit } from './open-visit';
import { VisitBadge } from './visit-badge';

/** Visits in order of time, under their days. */
@Component({
  selector: 'app-visit-list',
  imports: [ClockPipe, DayPipe, EmptyState, LoadMore, LoadState, VisitBadge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-load-state [loader]="visits" />
    @for (group of days(); track group[0]) {
      @if (days().length > 1 || group[0] !== query().lastDay) {
        <h2>{{ group[0] | day: 'long' }}</h2>
      }
      <div class="list">
        @for (visit of group[1]; track visit.id) {
          <button type="button" class="pressable" aria-haspopup="dialog" (click)="open(visit)">
            <span class="times numeric">
              <span class="strong">{{ visit.startAt | clock }}</span>
              <span class="small muted">{{ spanOf(visit).end | clock }}</span>
            </span>
            <span class="grow">
              <span class="spread">
                <span class="name">{{ visit.customerName }}</span>
                <app-visit-badge [visit]="visit" />
              </span>
              <span class="small muted">{{ detailOf(visit) }}</span>
            </span>
          </button>
        }
      </div>
    }
    @if (visits.empty()) {
      <app-empty
        icon="calendar"
        [heading]="t().noVisits"
        [text]="filtered() ? t().noMatchHint : t().noVisitsHint"
      />
    }
    <app-load-more [list]="visits" />
  `,
  styles: `
    button {
      display: flex;
      align-items: center;
      gap: 12px;
      padding: 10px 14px;
      border: solid var(--line);
      border-width: 1px 0 0;
      background-color: transparent;
      text-align: start;
    }
    button:first-child {
      border-width: 0;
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
export class VisitList {
  readonly query = input.required<CalendarQuery>();

  private readonly api = inject(Api);
  private readonly desk = inject(Desk);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly open = injectOpenVisit();
  protected readonly spanOf = spanOf;
  protected readonly filtered = computed(() => isFiltered(this.query()));
  protected readonly visits = injectPagedList((page) => {
    this.desk.follow();
    return this.api.call(listCalendarVisits, { query: { ...this.query(), ...page } });
  }, DESK_POLL);
  protected readonly days = computed(() => [
    ...groupBy(this.visits.items(), (visit) => dayOf(Date.parse(visit.startAt))),
  ]);

  protected detailOf(visit: CalendarVisit): string {
    const work = describeWork(visit, this.language());
    return visit.nurse ? `${shortName(visit.nurse.fullName)} · ${work}` : work;
  }
}
