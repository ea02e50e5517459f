import { type ServiceType, serviceTypes } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';
import type { DayWork, ServiceWork, WorkTotals } from '#types/work/work-summary';
import { LATE_AFTER } from '../attention/rules';
import { HOUR, MINUTE } from '../time/vietnam-time';

const LATE_SYNC = 12 * HOUR;

/** What the monthly report needs to know of a session. */
export interface Worked {
  service: ServiceType;
  status: SessionStatus;
  startAt: number;
  endAt: number;
  startedAt: number | null;
  endedAt: number | null;
  reportedAt: number | null;
  /** 1 if the office recorded it, so that its nurse sent nothing. */
  byOffice: number;
}

export function isLateSynced({ endedAt, reportedAt, byOffice }: Worked): boolean {
  return !byOffice && endedAt !== null && reportedAt !== null && reportedAt - endedAt > LATE_SYNC;
}

/** Null if it started on time, or has not started. */
export function minutesLate({ startAt, startedAt }: Worked): number | null {
  if (startedAt === null || startedAt - startAt <= LATE_AFTER) return null;
  return Math.ceil((startedAt - startAt) / MINUTE);
}

export function bookedMinutes({ startAt, endAt }: Pick<Worked, 'startAt' | 'endAt'>): number {
  return (endAt - startAt) / MINUTE;
}

export function hoursOf(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}

/** From 0 to 100; null if no visit has a known start. */
export function onTimePercent({ onTime, timed }: WorkTotals): number | null {
  return timed === 0 ? null : Math.round((100 * onTime) / timed);
}

export function noWork(): WorkTotals {
  return {
    completed: 0,
    minutes: 0,
    missed: 0,
    cancelled: 0,
    open: 0,
    lateSynced: 0,
    holiday: 0,
    timed: 0,
    onTime: 0,
  };
}

/** The one rule by which every total is counted, the office's and the nurse's. */
export function countSession(totals: WorkTotals, session: Worked, onHoliday: boolean): void {
  const { status } = session;
  if (status !== 'completed') {
    totals[status === 'missed' || status === 'cancelled' ? status : 'open']++;
    return;
  }
  totals.completed++;
  totals.minutes += bookedMinutes(session);
  if (isLateSynced(session)) totals.lateSynced++;
  if (onHoliday) totals.holiday++;
  if (session.startedAt === null) return;
  totals.timed++;
  if (minutesLate(session) === null) totals.onTime++;
}

/** Totals in all and by service. */
export class Tally {
  readonly totals = noWork();
  private readonly byService: Partial<Record<ServiceType, WorkTotals>> = {};

  add(session: Worked, onHoliday: boolean): void {
    countSession(this.totals, session, onHoliday);
    countSession((this.byService[session.service] ??= noWork()), session, onHoliday);
  }

  services(): ServiceWork[] {
    return serviceTypes.flatMap((service) => {
      const totals = this.byService[service];
      return totals ? { service, ...totals } : [];
    });
  }
}

/** Sessions of past days that nobody closed, and that would go unpaid. */
export function countLeftOpen(days: readonly DayWork[], today: string): number {
  return days.filter(({ day }) => day < today).reduce((sum, { open }) => sum + open, 0);
}

export const workedColumns = [
  'nurseId',
  'service',
  'status',
  'startAt',
  'endAt',
  'startedAt',
  'endedAt',
  'reportedAt',
  'byOffice',
  'endUnknown',
] as const;
