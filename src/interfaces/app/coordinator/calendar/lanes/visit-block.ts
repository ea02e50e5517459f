import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import { describeVisit, describeWork } from '#lib/desk/calendar/describe';
import { districtName } from '#lib/places/district-name';
import { shortName } from '#lib/text/names';
import { clockOf, spanOf, timeAt } from '#lib/time/vietnam-time';
import type { CalendarVisit } from '#types/desk/calendar';
import { injectOpenVisit } from '../visits/open-visit';
import { isChangeable, visitLook } from '../visits/visit-look';
import { Dragging } from './dragging';

/** One visit in a lane. It says as much as its size has room for. */
@Component({
  selector: 'app-visit-block',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    role: 'button',
    tabindex: '0',
    class: 'pressable',
    'aria-haspopup': 'dialog',
    '[class]': '"tone-" + look().tone',
    '[class.dragged]': 'dragging.current()?.visit?.id === visit().id',
    '[title]': 'label()',
    '[draggable]': 'draggable()',
    '(click)': 'open(visit())',
    '(keydown.enter)': '$event.preventDefault(); open(visit())',
    '(keydown.space)': '$event.preventDefault(); open(visit())',
    '(dragstart)': 'dragging.start(visit(), $event)',
    '(dragend)': 'dragging.end()',
  },
  template: `
    <span class="visually-hidden">{{ label() }}</span>
    <span class="words" aria-hidden="true">
      <span class="when">
        <app-icon [name]="look().icon" />
        <span class="clock numeric">{{ clock() }}</span>
      </span>
      <span class="who">
        <span class="name">{{ name() }}</span>
        <span class="given-name">{{ givenName() }}</span>
        <span class="work"> · {{ work() }}</span>
      </span>
    </span>
  `,
  styleUrl: './visit-block.css',
})
export class VisitBlock {
  readonly visit = input.required<CalendarVisit>();
  readonly day = input.required<string>();

  private readonly language = injectLanguage();
  protected readonly dragging = inject(Dragging);
  protected readonly open = injectOpenVisit();
  protected readonly look = computed(() => visitLook(this.visit()));
  /** The morning of a night shift shows its end, and the shift is dragged by its evening. */
  private readonly continued = computed(() => spanOf(this.visit()).start < timeAt(this.day()));
  protected readonly draggable = computed(() => isChangeable(this.visit()) && !this.continued());
  protected readonly clock = computed(() => {
    const { start, end } = spanOf(this.visit());
    return this.continued() ? `–${clockOf(end)}` : clockOf(start);
  });
  protected readonly label = computed(() => describeVisit(this.visit(), this.language()));
  protected readonly work = computed(() => describeWork(this.visit(), this.language()));
  /** Who could take a visit depends on where it is, so one with no nurse shows its district. */
  protected readonly name = computed(() => {
    const { nurse, customerName, district } = this.visit();
    return nurse ? shortName(customerName) : districtName(district, this.language());
  });
  protected readonly givenName = computed(() =>
    this.visit().nurse
      ? this.name().split(' ').at(-1)
      : this.name().replace(/^(\p{L})\p{L}+ /u, '$1.'),
  );
}
