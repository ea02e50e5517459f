import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import { axisTop } from '#lib/work/chart';
import type { Tone } from '#interfaces/app/ui/parts/tone';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';

export interface Bar {
  /** One for each series, from the bottom up. */
  values: number[];
  /** The bar in words, for a pointer and for a screen reader. */
  text: string;
  /** Under the axis. */
  tick?: string;
}

export interface Series {
  tone: Tone;
  name?: string;
}

/** Stacked bars. Pointing at one, or touching it, reads it out in place of the caption. */
@Component({
  selector: 'app-bar-chart',
  imports: [AmountPipe, IonCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <ion-card class="stack tight grow">
      <h2>{{ heading() }}</h2>
      <p class="caption small numeric" [class.muted]="!pointed()">
        @if (pointed(); as bar) {
          {{ bar.text }}
        } @else {
          {{ caption() }}
          @for (one of series(); track one.tone) {
            @if (one.name) {
              <span class="key" [class]="'tone-' + one.tone">{{ one.name }}</span>
            }
          }
        }
      </p>
      <div class="plot">
        <div class="axis muted numeric" aria-hidden="true">
          @for (share of [1, 0.5, 0]; track share) {
            <span>{{ top() * share | amount }}{{ unit() }}</span>
          }
        </div>
        <ol class="bars" (mouseleave)="pointed.set(null)">
          @for (bar of bars(); track $index) {
            <li [class.pointed]="bar === pointed()" (pointerenter)="pointed.set(bar)">
              <span class="visually-hidden">{{ bar.text }}</span>
              @for (one of series(); track one.tone) {
                <i
                  [class]="'tone-' + one.tone"
                  [style.height.%]="(100 * (bar.values[$index] ?? 0)) / top()"
                ></i>
              }
              @if (bar.tick) {
                <span class="tick muted" aria-hidden="true">{{ bar.tick }}</span>
              }
            </li>
          }
        </ol>
      </div>
    </ion-card>
  `,
  styleUrl: './bar-chart.css',
})
export class BarChart {
  readonly heading = input.required<string>();
  readonly caption = input('');
  readonly series = input.required<readonly Series[]>();
  readonly bars = input.required<readonly Bar[]>();
  readonly unit = input('');

  protected readonly pointed = signal<Bar | null>(null);
  protected readonly top = computed(() =>
    axisTop(
      Math.max(
        ...this.bars().map(({ values }) => values.reduce((sum, value) => sum + value, 0)),
        0,
      ),
    ),
  );
}
