import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import { describeAbsence } from '#lib/desk/calendar/describe';
import { startOnDay, visitsOn } from '#lib/desk/calendar/timeline';
import type { CalendarVisit, Lane } from '#types/desk/calendar';
import { Dragging } from './dragging';
import { MoreVisits } from './more-visits';
import { VisitBlock } from './visit-block';

const PLACES = { crowded: 6, roomy: 16 };

/** One day of one lane, in the week. A visit dropped here keeps its time of day. */
@Component({
  selector: 'app-week-cell',
  imports: [MoreVisits, VisitBlock],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    '[class.absent]': 'absence()',
    '[class.roomy]': 'roomy()',
    '[class.landing]': 'hovered() && dragging.current()',
    '(dragenter)': 'hover($event)',
    '(dragover)': 'hover($event)',
    '(dragleave)': 'hovered.set(false)',
    '(drop)': 'drop($event)',
  },
  template: `
    @if (absence(); as absence) {
      <span class="absence">{{ absence }}</span>
    }
    @for (visit of shown(); track visit.id) {
      <app-visit-block [visit]="visit" [day]="day()" />
    }
    @if (all().length - shown().length; as more) {
      <app-more-visits [count]="more" [day]="day()" [lane]="lane()" />
    }
  `,
  styleUrl: './week-cell.css',
})
export class WeekCell {
  readonly day = input.required<string>();
  /** Null for the visits with no nurse. */
  readonly lane = input.required<Lane | null>();
  readonly visits = input.required<CalendarVisit[]>();
  /** The lane has the calendar to itself. */
  readonly roomy = input(false);

  private readonly language = injectLanguage();
  protected readonly dragging = inject(Dragging);
  protected readonly hovered = signal(false);
  protected readonly absence = computed(() => {
    const lane = this.lane();
    return lane && describeAbsence(lane, this.day(), this.language());
  });
  protected readonly all = computed(() => visitsOn(this.visits(), this.day()));
  protected readonly shown = computed(() => {
    // The reason for an absence takes a line of two places, and "+3" takes one.
    const places = this.roomy() ? PLACES.roomy : PLACES.crowded - (this.absence() ? 2 : 0);
    return this.all().length > places ? this.all().slice(0, places - 1) : this.all();
  });

  protected hover(event: DragEvent): void {
    this.hovered.set(this.dragging.offer(this.lane(), event) !== null);
  }

  protected async drop(event: DragEvent): Promise<void> {
    const visit = this.dragging.offer(this.lane(), event)?.visit;
    this.hovered.set(false);
    if (visit)
      await this.dragging.drop(
        visit,
        this.lane(),
        startOnDay(Date.parse(visit.startAt), this.day()),
      );
  }
}
