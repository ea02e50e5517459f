import { inject, Injectable } from '@angular/core';
import type { BriefSession } from '#types/calendar/calendar';
import { applyChange, previewChange } from '#types/contract/booking';
import { listClosureFamilies, listClosures } from '#types/contract/leave';
import { listSessions } from '#types/contract/sessions';
import type { Closure } from '#types/leave/leave';
import { isPlainMove, movePastClosure } from '#lib/booking/past-closure';
import { isAdultCare } from '#lib/customers/babies';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import { SessionChanges } from '../booking/session-changes';

type Move = ReturnType<typeof movePastClosure>;

export interface Progress {
  moved: number;
  customers: number;
}

/** Moves families' visits past a closure, through the same checks and booking as any other change. */
@Injectable({ providedIn: 'root' })
export class ClosureMoves {
  private readonly api = inject(Api);
  private readonly changes = inject(SessionChanges);

  /** Opens the preview for one family, from her first visit in the closure. */
  async propose(first: BriefSession): Promise<boolean> {
    const move = await this.plan(first, await this.api.all(listClosures));
    return this.changes.move(first.id, { startAt: move?.startAt, scope: 'remaining' });
  }

  /**
   * Moves, one by one, every family whose new times raise no warning. Adult care is left for the
   * coordinator: a patient cannot wait for the end of a holiday.
   */
  async moveAll(closure: Closure, report: (progress: Progress) => void): Promise<Progress> {
    const closures = await this.api.all(listClosures);
    const customers = await this.api.all(listClosureFamilies, { params: { id: closure.id } });
    const waiting = new Set(
      customers
        .filter(({ visits: sessions }) => !sessions.some((session) => isAdultCare(session.service)))
        .flatMap(({ visits: sessions }) => sessions.slice(0, 1)),
    );
    const progress = { moved: 0, customers: customers.length };
    report({ ...progress });
    // One family's move can free the times that another needs, so go round until none moves.
    for (let before = -1; progress.moved > before;) {
      before = progress.moved;
      for (const first of [...waiting].reverse()) {
        if (!(await this.moveIfPlain(first, closure, closures))) continue;
        waiting.delete(first);
        report({ ...progress, moved: ++progress.moved });
      }
    }
    return progress;
  }

  private async moveIfPlain(
    first: BriefSession,
    { name }: Closure,
    closures: Closure[],
  ): Promise<boolean> {
    const move = await this.plan(first, closures);
    if (!move) return false;
    const request = {
      params: { id: first.customerId },
      body: { visits: move.sessions, reason: name },
    };
    try {
      const { checks } = await this.api.call(previewChange, request);
      if (!checks.every(isPlainMove)) return false;
      await this.api.call(applyChange, request);
      return true;
    } catch (error) {
      // Someone else changed her visits meanwhile: she stays on the list.
      if (isRefusal(error)) return false;
      throw error;
    }
  }

  /** Undefined if the visit has been changed since it was listed. */
  private async plan(session: BriefSession, closures: Closure[]): Promise<Move | undefined> {
    const sessions = await this.api.all(listSessions, {
      query: { customerId: session.customerId },
    });
    const first = sessions.find(
      ({ id, status, startAt }) =>
        id === session.id && status === 'scheduled' && startAt === session.startAt,
    );
    return first && movePastClosure(sessions, first, closures);
  }
}
