import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { SessionStatus } from '#types/sessions/session';
import type { NurseMonth, WorkSession } from '#types/work/work-summary';
import { workMessages } from '#shared/messages/work/work';
import { EmptyState } from '../loading/empty-state';
import { inParts } from '../loading/in-parts';
import { LoadMore } from '../loading/load-more';
import { Badge } from '../parts/badge';
import { Segment } from '../parts/segment';
import { SessionBadge } from '../parts/status-badges';
import { DayTimePipe, DurationPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';
import { ServicePipe } from '../text/term-pipes';
import { ServiceWorkList } from './service-work';
import { WorkTotalsView } from './work-totals';

const groups = {
  done: ['completed'],
  notDone: ['missed', 'cancelled'],
  open: ['scheduled', 'in_progress'],
} satisfies Record<string, SessionStatus[]>;
type Group = keyof typeof groups;
const groupNames = Object.keys(groups) as Group[];

const ROWS_AT_A_TIME = 15;

/** One nurse's totals, down to each session. */
@Component({
  selector: 'app-nurse-month',
  imports: [
    Badge,
    DayTimePipe,
    DurationPipe,
    EmptyState,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    LoadMore,
    RouterLink,
    Segment,
    ServicePipe,
    ServiceWorkList,
    SessionBadge,
    WorkTotalsView,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack loose' },
  templateUrl: './nurse-month.html',
})
export class NurseMonthView {
  readonly work = input.required<NurseMonth>();
  /** Where a session's row leads, before its id. Without it, rows are not links. */
  readonly sessionPath = input<string>();

  protected readonly t = injectMessages(workMessages);
  private readonly firstGroup = computed(
    () => groupNames.find((group) => this.sessionsIn(group).length > 0) ?? 'done',
  );
  protected readonly group = linkedSignal(this.firstGroup);
  protected readonly sessions = computed(() => this.sessionsIn(this.group()));
  protected readonly shown = inParts(this.sessions, ROWS_AT_A_TIME, this.group);
  protected readonly choices = computed(() =>
    groupNames.map((value) => ({ value, label: this.t()[value] })),
  );

  private sessionsIn(group: Group): WorkSession[] {
    const statuses: SessionStatus[] = groups[group];
    return this.work().sessions.filter(({ status }) => statuses.includes(status));
  }
}
