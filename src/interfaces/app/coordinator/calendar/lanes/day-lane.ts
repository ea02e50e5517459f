import {
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  input,
  signal,
} from '@angular/core';
import type { BriefSession, Lane } from '#types/calendar/calendar';
import { hourOf, layOut, startAfterDrag, wouldClash } from '#lib/calendar/timeline';
import { ClockPipe } from '#interfaces/app/ui/text/date-pipes';
import { type Dragged, Dragging } from './dragging';
import { MoreSessions } from './more-sessions';
import { SessionBlock } from './session-block';

/** One day of one lane, from midnight to midnight. */
@Component({
  selector: 'app-day-lane',
  imports: [ClockPipe, MoreSessions, SessionBlock],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    '[style.--stack]': 'stack()',
    '(dragenter)': 'hover($event)',
    '(dragover)': 'hover($event)',
    '(dragleave)': 'landing.set(null)',
    '(drop)': 'drop($event)',
  },
  template: `
    @for (block of blocks(); track block.session.id) {
      <app-session-block
        class="placed timed"
        [class.open-start]="block.openStart"
        [class.open-end]="block.openEnd"
        [style.--from]="block.from"
        [style.--hours]="block.hours"
        [style.--track]="block.track"
        [style.--tracks]="min(block.tracks, stack())"
        [session]="block.session"
        [day]="day()"
      />
    }
    @if (all().length - blocks().length; as more) {
      <app-more-sessions [count]="more" [day]="day()" [lane]="lane()" />
    }
    @if (dragging.current(); as dragged) {
      @if (landing(); as start) {
        <span
          class="placed landing numeric"
          [class.tone-red]="lane() && wouldClash(dragged.session, start, sessions())"
          [style.--from]="hourOf(start, day())"
          [style.--hours]="dragged.session.durationMin / 60"
        >
          {{ start | clock }}
        </span>
      }
    }
  `,
  styleUrl: './day-lane.css',
})
export class DayLane {
  readonly day = input.required<string>();
  /** Null for the visits with no nurse. */
  readonly lane = input.required<Lane | null>();
  readonly sessions = input.required<BriefSession[]>();
  /** Visits that would stack higher are left to the list. */
  readonly mostTracks = input(Infinity);

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  protected readonly dragging = inject(Dragging);
  protected readonly hourOf = hourOf;
  protected readonly wouldClash = wouldClash;
  protected readonly min = Math.min;
  protected readonly landing = signal<number | null>(null);
  protected readonly all = computed(() => layOut(this.sessions(), this.day()));
  protected readonly blocks = computed(() =>
    this.all().filter((block) => block.track < this.mostTracks()),
  );
  protected readonly stack = computed(
    () => Math.max(0, ...this.blocks().map((block) => block.track)) + 1,
  );

  protected hover(event: DragEvent): void {
    const dragged = this.dragging.offer(this.lane(), event);
    this.landing.set(dragged && this.startAt(dragged, event));
  }

  protected async drop(event: DragEvent): Promise<void> {
    const dragged = this.dragging.offer(this.lane(), event);
    this.landing.set(null);
    if (dragged)
      await this.dragging.drop(dragged.session, this.lane(), this.startAt(dragged, event));
  }

  private startAt({ session, grip }: Dragged, { clientX }: DragEvent): number {
    const { left, width } = this.host.getBoundingClientRect();
    const start = Date.parse(session.startAt);
    const hour = ((clientX - grip - left) / width) * 24;
    return startAfterDrag(start, hour - hourOf(start, this.day()));
  }
}
