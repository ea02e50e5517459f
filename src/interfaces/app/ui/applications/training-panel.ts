import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Application } from '#types/applications/application';
import { hiringMessages } from '#shared/messages/applications/terms';
import { IconLine } from '../parts/icon-line';
import { DayTimePipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';

/** When and where the training is. Buttons go inside. */
@Component({
  selector: 'app-training-panel',
  imports: [DayTimePipe, IconLine],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'panel stack' },
  template: `
    <app-icon-line icon="school">{{ t().training }}</app-icon-line>
    <p class="strong">{{ application().trainingAt | dayTime: 'long' }}</p>
    <p class="small typed">{{ application().trainingLocation }}</p>
    <ng-content />
  `,
  styles: ':host.stack { gap: 8px; }',
})
export class TrainingPanel {
  readonly application = input.required<Application>();

  protected readonly t = injectMessages(hiringMessages);
}
