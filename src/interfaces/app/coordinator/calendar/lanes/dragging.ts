import { inject, Injectable, signal } from '@angular/core';
import { toIso } from '#lib/time/vietnam-time';
import type { CalendarVisit, Lane } from '#types/desk/calendar';
import { VisitChanges } from '../../changes/visit-changes';
import { Desk } from '../desk';

const DRAG_TYPE = 'application/x-visit';

export interface Dragged {
  visit: CalendarVisit;
  /** How far from its block's left edge it was picked up, in pixels. */
  grip: number;
}

/** A visit on its way to another time or nurse. A drop changes nothing: it opens the preview. */
@Injectable({ providedIn: 'root' })
export class Dragging {
  private readonly changes = inject(VisitChanges);
  private readonly desk = inject(Desk);
  private readonly state = signal<Dragged | null>(null);

  readonly current = this.state.asReadonly();

  start(visit: CalendarVisit, event: DragEvent): void {
    const block = (event.currentTarget as HTMLElement).getBoundingClientRect();
    // Safari drags nothing that carries no data.
    event.dataTransfer?.setData(DRAG_TYPE, visit.id);
    this.state.set({ visit, grip: event.clientX - block.left });
    // A block whose lane scrolled out of the page hears no `dragend`.
    addEventListener('pointerdown', () => this.end(), { once: true });
  }

  end(): void {
    this.state.set(null);
  }

  /** Tells the browser that a lane takes the drop, if it does. Null is the lane with no nurse. */
  offer(lane: Lane | null, event: DragEvent): Dragged | null {
    const dragged = this.state();
    const isVisit = event.dataTransfer?.types.includes(DRAG_TYPE);
    if (!dragged || !isVisit || lane?.active === false) return null;
    event.preventDefault();
    return dragged;
  }

  async drop(visit: CalendarVisit, lane: Lane | null, start: number): Promise<void> {
    this.end();
    const nurseId = lane?.nurse.id ?? null;
    const target = {
      ...(start !== Date.parse(visit.startAt) && { startAt: toIso(start) }),
      ...(nurseId !== (visit.nurse?.id ?? null) && { nurseId }),
    };
    if (Object.keys(target).length > 0)
      await this.desk.refreshAfter(this.changes.move(visit.id, target));
  }
}
