import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
} from '@angular/core';
import { listCalendarLanes } from '#types/contract/calendar';
import { getNurse } from '#types/contract/nurses';
import { freeTimeMessages } from '#shared/messages/booking/preview';
import { daysAround, freeClocks } from '#lib/booking/free-times';
import type { ChosenNurse } from '#lib/booking/rows';
import { describeAbsence } from '#lib/calendar/describe';
import { isClosed } from '#lib/packages/expand';
import { TypedTiming } from '#lib/packages/typed-package';
import { formatNearDay } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import type { Closures, CustomerSchedule } from '../customer-schedule';
import { ClockStrip } from './clock-strip';
import type { Timing, TimingControls } from './timing-fields';

interface Opened {
  days: string[];
  clock: string;
}

/** A nurse's free times on three days. One tap sets both the day and the time. */
@Component({
  selector: 'app-free-times',
  imports: [ClockStrip],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset [attr.aria-busy]="lane.loading()">
      <legend class="field-label">{{ heading() }}</legend>
      <div class="list">
        @for (row of rows(); track row.day) {
          <div class="day">
            <span class="small strong">{{ row.name }}</span>
            @if (row.note) {
              <span class="small muted note">{{ row.note }}</span>
            } @else {
              <app-clock-strip
                [dayName]="row.name"
                [clocks]="row.clocks"
                [usual]="opened().clock"
                [chosen]="row.day === typed().day ? typed().clock : null"
                (picked)="pick(row.day, $event)"
              />
            }
          </div>
        }
      </div>
    </fieldset>
  `,
  styles: `
    fieldset {
      min-width: 0;
    }
    .day {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
    }
    .day > :first-child {
      width: 4.875rem;
      padding: 4px 0 4px 12px;
    }
    .day > :last-child {
      flex: 1 1 13.5rem;
      min-width: 0;
      min-height: calc(var(--target) + 10px);
    }
    .note {
      align-content: center;
      padding-inline: 12px;
    }
  `,
})
export class FreeTimes {
  readonly controls = input.required<TimingControls>();
  readonly typed = input.required<Timing>();
  readonly schedule = input.required<CustomerSchedule & Closures>();
  readonly nurse = input.required<ChosenNurse | null>();
  /** Visits that are being moved, whose present times are free. */
  readonly moving = input<readonly { id: string }[]>([]);

  private readonly names = inject(DeskNames);
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();
  private readonly t = injectMessages(freeTimeMessages);

  private readonly timing = computed(() => TypedTiming.safeParse(this.typed()).data);
  /** What the rows are laid out around. It moves only when a day outside them is typed. */
  protected readonly opened = linkedSignal({
    source: this.timing,
    computation: (timing, previous?: { value: Opened }): Opened => {
      const today = this.clock.today();
      if (previous && (!timing || previous.value.days.includes(timing.day))) return previous.value;
      return { days: daysAround(timing?.day ?? today, today), clock: timing?.clock ?? '09:00' };
    },
  });

  private readonly nurseId = computed(() => this.nurse()?.nurseId);
  protected readonly lane = injectLoader(async () => {
    const [nurseId, { days }] = [this.nurseId(), this.opened()];
    const [firstDay, lastDay] = [days[0], days.at(-1)];
    if (!nurseId || !firstDay || !lastDay) return null;
    const query = { nurseId, firstDay, lastDay };
    return (await this.api.call(listCalendarLanes, { query })).items[0] ?? null;
  });

  private readonly hours = injectLoader(async () => {
    const id = this.nurseId();
    return id ? (await this.api.call(getNurse, { params: { id } })).availableHours : null;
  });

  protected readonly heading = computed(() => {
    const { nurseId = null, nurseName } = this.nurse() ?? {};
    return nurseName ? this.t().of(this.names.short(nurseId, nurseName)) : this.t().any;
  });
  protected readonly rows = computed(() =>
    this.opened().days.map((day) => {
      const clocks = this.clocksOn(day);
      const name = formatNearDay(day, this.clock.today(), this.language());
      return {
        day,
        name,
        clocks,
        note: this.obstacleOn(day) ?? (clocks[0] ? null : this.t().none),
      };
    }),
  );

  protected pick(day: string, clock: string): void {
    this.controls().day.setValue(day);
    this.controls().clock.setValue(clock);
  }

  private clocksOn(day: string): string[] {
    const durationMin = this.timing()?.durationMin ?? 0;
    const { id: customerId, district } = this.schedule().customer;
    const moving = new Set(this.moving().map(({ id }) => id));
    const others = this.lane.value()?.visits.filter(({ id }) => !moving.has(id)) ?? [];
    const wanted = {
      customerId,
      district,
      durationMin,
      clock: this.opened().clock,
      hours: this.hours.value(),
    };
    return freeClocks(day, wanted, others, this.clock.now());
  }

  private obstacleOn(day: string): string | null {
    const lane = this.lane.value();
    if (lane === undefined) return this.lane.failure() ? this.t().unknown : '…';
    const closure = this.schedule().closures.find((closure) => isClosed(day, [closure]));
    return closure?.name ?? (lane && describeAbsence(lane, day, this.language()));
  }
}
