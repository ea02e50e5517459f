import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { BriefSession } from '#types/calendar/calendar';
import { describeSession, describeWork } from '#lib/calendar/describe';
import { districtName } from '#lib/places/district-name';
import { shortName } from '#lib/text/names';
import { clockOf, spanOf, timeAt } from '#lib/time/vietnam-time';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import { injectOpenSession } from '../sessions/open-session';
import { briefLook, isChangeable } from '../sessions/session-look';
import { Dragging } from './dragging';

/** One visit in a lane. It says as much as its size has room for. */
@Component({
  selector: 'app-session-block',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    role: 'button',
    tabindex: '0',
    class: 'pressable',
    'aria-haspopup': 'dialog',
    '[class]': '"tone-" + look().tone',
    '[class.plain]': 'session().state === "scheduled"',
    '[class.dragged]': 'dragging.current()?.session?.id === session().id',
    '[title]': 'label()',
    '[draggable]': 'draggable()',
    '(click)': 'open(session())',
    '(keydown.enter)': '$event.preventDefault(); open(session())',
    '(keydown.space)': '$event.preventDefault(); open(session())',
    '(dragstart)': 'dragging.start(session(), $event)',
    '(dragend)': 'dragging.end()',
  },
  template: `
    <span class="visually-hidden">{{ label() }}</span>
    <span class="words" aria-hidden="true">
      <span class="when">
        <ion-icon [name]="look().icon" />
        <span class="clock numeric">{{ clock() }}</span>
      </span>
      <span class="who">
        <span class="name">{{ name() }}</span>
        <span class="given-name">{{ givenName() }}</span>
        <span class="work"> · {{ work() }}</span>
      </span>
    </span>
  `,
  styleUrl: './session-block.css',
})
export class SessionBlock {
  readonly session = input.required<BriefSession>();
  readonly day = input.required<string>();

  private readonly language = injectLanguage();
  protected readonly dragging = inject(Dragging);
  protected readonly open = injectOpenSession();
  protected readonly look = computed(() => briefLook(this.session()));
  /** The morning of a night shift shows its end, and the shift is dragged by its evening. */
  private readonly continued = computed(() => spanOf(this.session()).start < timeAt(this.day()));
  protected readonly draggable = computed(() => isChangeable(this.session()) && !this.continued());
  protected readonly clock = computed(() => {
    const { start, end } = spanOf(this.session());
    return this.continued() ? `–${clockOf(end)}` : clockOf(start);
  });
  protected readonly label = computed(() => describeSession(this.session(), this.language()));
  protected readonly work = computed(() => describeWork(this.session(), this.language()));
  /** Who could take a visit depends on where it is, so one with no nurse shows its district. */
  protected readonly name = computed(() => {
    const { nurse, customerName, district } = this.session();
    return nurse ? shortName(customerName) : districtName(district, this.language());
  });
  protected readonly givenName = computed(() =>
    this.session().nurse
      ? this.name().split(' ').at(-1)
      : this.name().replace(/^(\p{L})\p{L}+ /u, '$1.'),
  );
}
