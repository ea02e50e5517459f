import { inject, Injectable } from '@angular/core';
import type { SessionCheck, SessionEdit } from '#types/booking/change';
import type { BriefSession } from '#types/calendar/calendar';
import { applyChange, previewChange } from '#types/contract/booking';
import { isPlainMove, movePastClosure } from '#lib/booking/past-closure';
import { type ChangeRow, rowsOf } from '#lib/booking/rows';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import { loadCustomerSchedule, withRhythms } from '../booking/customer-schedule';
import { SessionChanges } from '../booking/session-changes';

export interface ClosureMove {
  /** The family's first visit in the closure. */
  first: BriefSession;
  startAt: string;
  rows: ChangeRow[];
}

/** Moves families' visits past a closure, through the same checks and booking as any other change. */
@Injectable({ providedIn: 'root' })
export class ClosureMoves {
  private readonly api = inject(Api);
  private readonly changes = inject(SessionChanges);

  /** Opens the preview for one family, from her first visit in the closure. */
  async propose(first: BriefSession): Promise<boolean> {
    const move = await this.plan(first);
    return this.changes.move(first.id, { startAt: move?.startAt, scope: 'remaining' });
  }

  /** Undefined if the visit has been changed since it was listed. */
  async plan(first: BriefSession): Promise<ClosureMove | undefined> {
    const schedule = await withRhythms(this.api, loadCustomerSchedule(this.api, first.customerId));
    const { sessions } = schedule;
    const anchor = sessions.find(({ id, status }) => id === first.id && status === 'scheduled');
    const move = anchor && movePastClosure(sessions, anchor, schedule);
    if (!move) return undefined;
    const rows = rowsOf({ changes: move.sessions, sessions, nurse: null }, new Map());
    return { first, startAt: move.startAt, rows };
  }

  /** The checks that need a coordinator's eye. Undefined if someone has changed the visits. */
  async troublesOf(move: ClosureMove): Promise<SessionCheck[] | undefined> {
    const preview = await this.api.call(previewChange, requestFor(move)).catch(unlessRefused);
    return preview?.checks.filter((check) => !isPlainMove(check));
  }

  /** It is checked again first, since the families moved before it may now be in its way. */
  async applyIfPlain(move: ClosureMove, reason: string): Promise<boolean> {
    if ((await this.troublesOf(move))?.length !== 0) return false;
    const { params, body } = requestFor(move);
    const saving = this.api.call(applyChange, { params, body: { ...body, reason } });
    return (await saving.catch(unlessRefused)) !== undefined;
  }
}

function requestFor({ first, rows }: ClosureMove): {
  params: { id: string };
  body: { visits: SessionEdit[] };
} {
  return { params: { id: first.customerId }, body: { visits: rows.map((row) => row.change) } };
}

function unlessRefused(error: unknown): undefined {
  if (!isRefusal(error)) throw error;
}
