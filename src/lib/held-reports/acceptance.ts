import type { Outcome } from '#types/care/outcome';
import type { HeldKind, Placement, SalvagedReport } from '#types/held-reports/held-report';
import type { SessionStatus } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { outcomeOf } from '../care/outcome';
import { startOpensAt } from '../sessions/status';
import { DAY, type Span } from '../time/vietnam-time';

/** The ways to accept a nurse's report. Only her own correction overwrites what is recorded. */
export function placementsFor(
  session: { status: SessionStatus; nurseId: string | null },
  nurseId: string,
  kind: HeldKind = 'outcome',
): Placement[] {
  if (kind === 'observation') return ['observation'];
  if (kind === 'correction' && session.nurseId === nurseId && isReported(session)) return ['amend'];
  switch (session.status) {
    case 'cancelled':
      return ['replace'];
    case 'scheduled':
      return ['replace', 'extra'];
    case 'in_progress':
      return session.nurseId === nurseId ? ['replace'] : ['extra'];
    case 'completed':
    case 'missed':
      return ['extra'];
  }
}

function isReported({ status }: { status: SessionStatus }): boolean {
  return status === 'completed' || status === 'missed';
}

export interface SessionTimes {
  /** The visit's place in the calendar: where the nurse saw it. */
  slot: Span;
  startedAt: number | undefined;
  endedAt: number;
  /** A time was impossible, and the planned one stands in for it. */
  clockWrong: boolean;
}

/** The nurse's own times where they are possible. Where her clock was wrong, the planned ones. */
export function timesFor(report: SalvagedReport, planned: Span, heldAt: number): SessionTimes {
  const start = report.startAt ? Date.parse(report.startAt) : planned.start;
  const slot = { start, end: start + planned.end - planned.start };
  function possible(time: string | null): number | undefined {
    const moment = Date.parse(time ?? '');
    const earliest = report.status === 'missed' ? -Infinity : startOpensAt(start);
    return moment >= earliest && moment <= heldAt ? moment : undefined;
  }

  const endedAt = possible(report.occurredAt) ?? Math.min(slot.end, heldAt);
  const startedAt = possible(report.startedAt) ?? (report.status === 'missed' ? undefined : start);
  const clockWrong =
    endedAt < (startedAt ?? endedAt) ||
    [report.startedAt, report.occurredAt].some((time) => time && possible(time) === undefined);
  return { slot, startedAt: startedAt && Math.min(startedAt, endedAt), endedAt, clockWrong };
}

/** When a held report was measured: the nurse's time, unless her clock was plainly wrong. */
export function measuredAt({ occurredAt }: SalvagedReport, heldAt: number): number {
  const time = Date.parse(occurredAt ?? '');
  return time <= heldAt && time >= heldAt - limits.rangeDays * DAY ? time : heldAt;
}

const units: Record<string, string> = {
  babyWeightG: 'g',
  babyTempC: '°C',
  outOfRangeTempC: '°C',
  tempC: '°C',
  pulse: '/min',
  systolic: 'mmHg',
  diastolic: 'mmHg',
  spo2: '% SpO₂',
};

/** A reading that no record may hold is kept in `issues`, as on the nurse's form. */
export function outcomeFor(report: SalvagedReport): Outcome {
  const readings = report.invalidValues.flatMap(({ field, value }) =>
    units[field] ? `${value} ${units[field]}` : [],
  );
  return outcomeOf({ ...report, issues: [report.issues ?? '', ...readings].join('\n') });
}
