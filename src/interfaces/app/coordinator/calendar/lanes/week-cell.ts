import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { BriefSession, Lane } from '#types/calendar/calendar';
import { describeAbsence } from '#lib/calendar/describe';
import { sessionsOn, startOnDay } from '#lib/calendar/timeline';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import { Dragging } from './dragging';
import { MoreSessions } from './more-sessions';
import { SessionBlock } from './session-block';

const ROOMY_PLACES = 16;

/** One day of one lane, in the week. A visit dropped here keeps its time of day. */
@Component({
  selector: 'app-week-cell',
  imports: [MoreSessions, SessionBlock],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    '[class.absent]': 'absence()',
    '[class.roomy]': 'roomy()',
    '[class.paired]': 'paired()',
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
    @for (session of shown(); track session.id) {
      <app-session-block [session]="session" [day]="day()" />
    }
    @if (all().length - shown().length; as more) {
      <app-more-sessions [count]="more" [day]="day()" [lane]="lane()" />
    }
  `,
  styleUrl: './week-cell.css',
})
export class WeekCell {
  readonly day = input.required<string>();
  /** Null for the visits with no nurse. */
  readonly lane = input.required<Lane | null>();
  readonly sessions = input.required<BriefSession[]>();
  /** How many lines of visits the row is tall enough for. */
  readonly lines = input.required<number>();
  /** The lane has the calendar to itself. */
  readonly roomy = input(false);

  private readonly language = injectLanguage();
  protected readonly dragging = inject(Dragging);
  protected readonly hovered = signal(false);
  protected readonly absence = computed(() => {
    const lane = this.lane();
    return lane && describeAbsence(lane, this.day(), this.language());
  });
  protected readonly all = computed(() => sessionsOn(this.sessions(), this.day()));
  private readonly freeLines = computed(() => this.lines() - (this.absence() ? 1 : 0));
  /** Visits share a line only when there are too many for one each. */
  protected readonly paired = computed(() => !this.roomy() && this.all().length > this.freeLines());
  protected readonly shown = computed(() => {
    // "+3" takes a place itself.
    const places = this.roomy() ? ROOMY_PLACES : 2 * this.freeLines();
    return this.all().length > places ? this.all().slice(0, places - 1) : this.all();
  });

  protected hover(event: DragEvent): void {
    this.hovered.set(this.dragging.offer(this.lane(), event) !== null);
  }

  protected async drop(event: DragEvent): Promise<void> {
    const session = this.dragging.offer(this.lane(), event)?.session;
    this.hovered.set(false);
    if (session)
      await this.dragging.drop(
        session,
        this.lane(),
        startOnDay(Date.parse(session.startAt), this.day()),
      );
  }
}
