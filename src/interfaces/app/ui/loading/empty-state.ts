import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Disc } from '../parts/disc';
import type { IconName } from '../parts/icons';
import type { Tone } from '../parts/tone';

/** Says why there is nothing here and what to do. Buttons go inside. */
@Component({
  selector: 'app-empty',
  imports: [Disc],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-disc [icon]="icon()" [tone]="tone()" />
    <p class="title">{{ heading() }}</p>
    @if (text()) {
      <p class="muted">{{ text() }}</p>
    }
    <div class="cluster"><ng-content /></div>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      align-items: center;
      gap: 8px;
      padding: 40px 16px;
      text-align: center;
    }
    app-disc {
      margin-bottom: 8px;
      font-size: 28px;
    }
    p {
      max-width: 24rem;
      text-wrap: balance;
    }
    .cluster {
      justify-content: center;
      margin-top: 8px;
    }
    .cluster:empty {
      display: none;
    }
  `,
})
export class EmptyState {
  readonly icon = input.required<IconName>();
  readonly heading = input.required<string>();
  readonly text = input<string>();
  readonly tone = input<Tone>('teal');
}
