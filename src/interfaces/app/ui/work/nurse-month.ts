import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import type { SessionStatus } from '#types/sessions/session';
import type { NurseMonth, WorkSession } from '#types/work/work-summary';
import { actionMessages } from '#shared/messages/core/actions';
import { workMessages } from '#shared/messages/work/work';
import { EmptyState } from '../loading/empty-state';
import { Badge } from '../parts/badge';
import { Row } from '../parts/row';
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

const ROWS_AT_FIRST = 100;

/** One nurse's totals, down to each session. */
@Component({
  selector: 'app-nurse-month',
  imports: [
    Badge,
    DayTimePipe,
    DurationPipe,
    EmptyState,
    NgTemplateOutlet,
    RouterLink,
    Row,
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
  protected readonly actions = injectMessages(actionMessages);
  private readonly firstGroup = computed(
    () => groupNames.find((group) => this.sessionsIn(group).length > 0) ?? 'done',
  );
  protected readonly group = linkedSignal(this.firstGroup);
  protected readonly shown = signal(ROWS_AT_FIRST);
  protected readonly sessions = computed(() => this.sessionsIn(this.group()));
  protected readonly choices = computed(() =>
    groupNames.map((value) => ({ value, label: this.t()[value] })),
  );

  protected showMore(): void {
    this.shown.update((shown) => shown * 2);
  }

  private sessionsIn(group: Group): WorkSession[] {
    const statuses: SessionStatus[] = groups[group];
    return this.work().sessions.filter(({ status }) => statuses.includes(status));
  }
}
