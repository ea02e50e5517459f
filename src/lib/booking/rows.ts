import type { SessionEdit } from '#types/booking/change';
import type { NewSession, Session } from '#types/sessions/session';
import { canBeOffered, isOnOffer } from '../offers/matching';
import { startDayOf } from '../sessions/days';
import { spanOf } from '../time/vietnam-time';

export interface ChosenNurse {
  /** Null for nobody. */
  nurseId: string | null;
  nurseName: string | null;
}

/** What a coordinator has changed about one visit in a preview. */
export interface RowEdit {
  startAt?: string;
  /** The proposed start that `startAt` replaces. It lapses when the form proposes another. */
  insteadOf?: string;
  nurse?: ChosenNurse;
  /** Left out of the change. */
  skipped?: boolean;
}

/** One visit in a preview, as it will be. */
export interface ChangeRow extends NewSession, ChosenNurse {
  /** It holds while the form proposes the same visit, so that its edit outlives other choices. */
  key: string;
  change: SessionEdit;
  before: Session | undefined;
  /** The start that the form proposes, before any edit. */
  proposedAt: string | undefined;
  /** Its place in its package, from 0, by which nurses take turns. */
  position: number;
  skipped: boolean;
  moved: boolean;
  reassigned: boolean;
}

export interface Proposal {
  changes: readonly SessionEdit[];
  /** The customer's, as they are now. */
  sessions: readonly Session[];
  /** Whom the changes give the visits to, if anyone. */
  nurse: ChosenNurse | null;
  /** They take turns with her, visit by visit. */
  alternates?: readonly ChosenNurse[];
}

export function rowsOf(proposal: Proposal, edits: ReadonlyMap<string, RowEdit>): ChangeRow[] {
  const sessions = new Map(proposal.sessions.map((session) => [session.id, session]));
  const rota = proposal.nurse?.nurseId ? [proposal.nurse, ...(proposal.alternates ?? [])] : [];
  const counts = new Map<string | undefined, number>();
  const countOf = (what: string | undefined): number => {
    const count = counts.get(what) ?? 0;
    counts.set(what, count + 1);
    return count;
  };
  // Back-to-back sessions share their day.
  const keyOn = (day: string): string => {
    const earlier = countOf(day);
    return earlier > 0 ? `${day} ${earlier}` : day;
  };
  return proposal.changes.flatMap((proposed) => {
    const before = proposed.kind === 'add' ? undefined : sessions.get(proposed.sessionId);
    const key = proposed.kind === 'add' ? keyOn(startDayOf(proposed)) : proposed.sessionId;
    const proposedAt = proposed.kind === 'cancel' ? undefined : proposed.startAt;
    const position = countOf(proposed.kind === 'add' ? proposed.service : before?.packageId);
    const { insteadOf, ...edit } = edits.get(key) ?? {};
    if (insteadOf !== proposedAt) edit.startAt = undefined;
    edit.nurse ??= rota[position % rota.length];
    const change = edited(proposed, edit);
    const session = change.kind === 'add' ? change : before && afterwards(before, change);
    if (!session) return [];

    const { startAt, durationMin, service } = session;
    const { nurseId = null, nurseName = null } = edit.nurse ?? proposal.nurse ?? before ?? {};
    return {
      key,
      change,
      before,
      proposedAt,
      position,
      startAt,
      durationMin,
      service,
      nurseId,
      nurseName,
      skipped: edit.skipped ?? false,
      moved: startAt !== before?.startAt || durationMin !== before.durationMin,
      reassigned: nurseId !== (before?.nurseId ?? null),
    };
  });
}

export function changesAnything(row: ChangeRow): boolean {
  return !row.skipped && (row.moved || row.reassigned || row.change.kind === 'cancel');
}

export function leavesSessionsToOffer(rows: readonly ChangeRow[], now: number): boolean {
  return rows.some((row) => isOnOffer(offerable(row), now));
}

/** Whether the change leaves the family with visits that lack a nurse and overlap each other. */
export function leavesOverlapToOffer(
  rows: readonly ChangeRow[],
  sessions: readonly Session[],
  now: number,
): boolean {
  const changed = new Set(rows.map((row) => row.before?.id));
  const left = [
    ...sessions.filter(({ id, status }) => status === 'scheduled' && !changed.has(id)),
    ...rows.filter((row) => row.change.kind !== 'cancel'),
  ].map(offerable);
  return left.some((session) => isOnOffer(session, now)) && !canBeOffered(left, now);
}

/** The visits of one of several nurses who take turns. */
export function turnOf(rows: readonly ChangeRow[], turn: number, nurses: number): ChangeRow[] {
  return rows.filter((row) => row.position % nurses === turn);
}

/** What the nurse picker needs to know of these visits. */
export function questionAbout(
  customerId: string,
  rows: readonly ChangeRow[],
): { customerId: string; sessionIds?: string[]; sessions: NewSession[] } {
  const wanted = rows.filter((row) => !row.skipped);
  const sessionIds = wanted.flatMap((row) => row.before?.id ?? []);
  return {
    customerId,
    sessionIds: sessionIds.length > 0 ? sessionIds : undefined,
    sessions: wanted.map(({ startAt, durationMin, service }) => ({
      startAt,
      durationMin,
      service,
    })),
  };
}

function offerable(session: NewSession & ChosenNurse): Parameters<typeof canBeOffered>[0][number] {
  const { start, end } = spanOf(session);
  return { status: 'scheduled', nurseId: session.nurseId, startAt: start, endAt: end };
}

function edited(change: SessionEdit, { startAt, nurse }: RowEdit): SessionEdit {
  if (change.kind === 'cancel') return change;
  return { ...change, ...(startAt && { startAt }), ...(nurse && { nurseId: nurse.nurseId }) };
}

function afterwards(before: Session, change: SessionEdit): NewSession {
  if (change.kind === 'cancel') return before;
  const { startAt = before.startAt, durationMin = before.durationMin } = change;
  return { startAt, durationMin, service: before.service };
}
