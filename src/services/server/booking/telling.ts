import type { Planned } from '#lib/booking/moves';
import { type Held, heldBy, isOutOfDate } from '#lib/booking/telling';
import { chunked } from '#lib/core/collections';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { found } from '../core/refusal';
import { ROWS_PER_INSERT, toFlag } from '../database/columns';
import type { Schedule, ScheduledSession } from '../sessions/schedule';

/** What the nurses' phones hold of some sessions, read before those are changed. */
export class Phones {
  private constructor(
    private readonly work: Work,
    private readonly schedule: Schedule,
    private readonly before: ReadonlyMap<string, ScheduledSession>,
    private readonly waiting: ReadonlyMap<string, Held & { id: string }>,
  ) {}

  static async read(work: Work, schedule: Schedule, sessionIds: string[]): Promise<Phones> {
    const unfetched = work.db
      .selectFrom('sessionChanges')
      .selectAll()
      .where('sessionId', 'in', sessionIds)
      .where('fetchedAt', 'is', null);
    const rows = sessionIds.length > 0 ? await unfetched.execute() : [];
    const waiting = rows.map(
      (row) =>
        [row.sessionId + row.nurseId, { ...row, addressChanged: !!row.addressChanged }] as const,
    );
    const before = new Map(schedule.sessions.map((session) => [session.id, session]));
    return new Phones(work, schedule, before, new Map(waiting));
  }

  held(sessionId: string, nurseId: string | null): Held | undefined {
    if (!nurseId) return undefined;
    const nurse = found(this.schedule.nurses.get(nurseId));
    return this.waiting.get(sessionId + nurseId) ?? heldBy(nurse, this.before.get(sessionId));
  }

  /** Notes, for each nurse whose phone these sessions leave out of date, what it holds. */
  async tell(sessions: readonly Planned[], news: Partial<Held> = {}): Promise<void> {
    const { db, now } = this.work;
    const replacedIds = [];
    const rows = [];
    for (const session of sessions) {
      const { id: sessionId } = session;
      for (const nurseId of new Set([this.before.get(sessionId)?.nurseId, session.nurseId])) {
        const former = nurseId && this.held(sessionId, nurseId);
        if (!former) continue;
        // A new id, so that a fetch which is under way cannot mark what it did not carry.
        const replaced = this.waiting.get(sessionId + nurseId);
        if (replaced) replacedIds.push(replaced.id);
        const held = { ...former, ...news };
        if (!isOutOfDate(held, nurseId, session)) continue;
        const addressChanged = toFlag(held.addressChanged);
        const { formerStartAt, formerEndAt } = held;
        rows.push({
          id: newId(),
          sessionId,
          nurseId,
          at: now,
          formerStartAt,
          formerEndAt,
          addressChanged,
        });
      }
    }
    if (replacedIds.length > 0)
      await db.deleteFrom('sessionChanges').where('id', 'in', replacedIds).execute();
    for (const chunk of chunked(rows, ROWS_PER_INSERT))
      await db.insertInto('sessionChanges').values(chunk).execute();
  }
}
