import { inject, Injectable } from '@angular/core';
import { isAdultCare } from '#lib/customers/babies';
import { isPlainMove, movePastClosure } from '#lib/desk/changes/past-closure';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import type { CalendarVisit } from '#types/desk/calendar';
import { applyChange, previewChange } from '#types/contract/sessions/changes';
import { listClosureFamilies, listClosures } from '#types/contract/people/leave';
import { listSessions } from '#types/contract/sessions/sessions';
import type { Closure } from '#types/people/leave';
import { VisitChanges } from '../../changes/visit-changes';

type Move = ReturnType<typeof movePastClosure>;

export interface Progress {
  moved: number;
  families: number;
}

/** Moves families' visits past a closure, through the same checks and booking as any other change. */
@Injectable({ providedIn: 'root' })
export class ClosureMoves {
  private readonly api = inject(Api);
  private readonly changes = inject(VisitChanges);

  /** Opens the preview for one family, from her first visit in the closure. */
  async propose(first: CalendarVisit): Promise<boolean> {
    const move = await this.plan(first, await this.api.all(listClosures));
    return this.changes.move(first.id, { startAt: move?.startAt, scope: 'remaining' });
  }

  /**
   * Moves, one by one, every family whose new times raise no warning. Adult care is left for the
   * coordinator: a patient cannot wait for the end of a holiday.
   */
  async moveAll(closure: Closure, report: (progress: Progress) => void): Promise<Progress> {
    const closures = await this.api.all(listClosures);
    const families = await this.api.all(listClosureFamilies, { params: { id: closure.id } });
    const waiting = new Set(
      families
        .filter(({ visits }) => !visits.some((visit) => isAdultCare(visit.service)))
        .flatMap(({ visits }) => visits.slice(0, 1)),
    );
    const progress = { moved: 0, families: families.length };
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
    first: CalendarVisit,
    { name }: Closure,
    closures: Closure[],
  ): Promise<boolean> {
    const move = await this.plan(first, closures);
    if (!move) return false;
    const request = {
      params: { id: first.customerId },
      body: { visits: move.visits, reason: name },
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
  private async plan(visit: CalendarVisit, closures: Closure[]): Promise<Move | undefined> {
    const sessions = await this.api.all(listSessions, { query: { customerId: visit.customerId } });
    const first = sessions.find(
      ({ id, status, startAt }) =>
        id === visit.id && status === 'scheduled' && startAt === visit.startAt,
    );
    return first && movePastClosure(sessions, first, closures);
  }
}
