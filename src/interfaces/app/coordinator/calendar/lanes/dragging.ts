import { inject, Injectable, signal } from '@angular/core';
import type { BriefSession, Lane } from '#types/calendar/calendar';
import { toIso } from '#lib/time/vietnam-time';
import { SessionChanges } from '../../booking/session-changes';
import { Desk } from '../desk';

const DRAG_TYPE = 'application/x-visit';

export interface Dragged {
  session: BriefSession;
  /** How far from its block's left edge it was picked up, in pixels. */
  grip: number;
}

/** A visit on its way to another time or nurse. A drop changes nothing: it opens the preview. */
@Injectable({ providedIn: 'root' })
export class Dragging {
  private readonly changes = inject(SessionChanges);
  private readonly desk = inject(Desk);
  private readonly state = signal<Dragged | null>(null);

  readonly current = this.state.asReadonly();

  start(session: BriefSession, event: DragEvent): void {
    const block = (event.currentTarget as HTMLElement).getBoundingClientRect();
    // Safari drags nothing that carries no data.
    event.dataTransfer?.setData(DRAG_TYPE, session.id);
    this.state.set({ session, grip: event.clientX - block.left });
    // A block whose lane scrolled out of the page hears no `dragend`.
    addEventListener('pointerdown', () => this.end(), { once: true });
  }

  end(): void {
    this.state.set(null);
  }

  /** Tells the browser that a lane takes the drop, if it does. Null is the lane with no nurse. */
  offer(lane: Lane | null, event: DragEvent): Dragged | null {
    const dragged = this.state();
    const isSession = event.dataTransfer?.types.includes(DRAG_TYPE);
    if (!dragged || !isSession || lane?.active === false) return null;
    event.preventDefault();
    return dragged;
  }

  async drop(session: BriefSession, lane: Lane | null, start: number): Promise<void> {
    this.end();
    const nurseId = lane?.nurse.id ?? null;
    const target = {
      ...(start !== Date.parse(session.startAt) && { startAt: toIso(start) }),
      ...(nurseId !== (session.nurse?.id ?? null) && { nurseId }),
    };
    if (Object.keys(target).length > 0)
      await this.desk.refreshAfter(this.changes.move(session.id, target));
  }
}
