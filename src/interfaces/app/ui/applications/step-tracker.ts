import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { Application } from '#types/applications/application';
import { hiringMessages } from '#shared/messages/applications/terms';
import { stepNumberOf, steps } from '#lib/applications/steps';
import { Icon } from '../parts/icon';
import { DayPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';

/** The five steps. What is put inside stands under the current one. */
@Component({
  selector: 'app-step-tracker',
  imports: [DayPipe, Icon, IonCard, NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ng-template #details><ng-content /></ng-template>
    <ion-card
      ><ol>
        @for (step of steps; track step) {
          @let done = $index < current();
          <li [class.done]="done" [attr.aria-current]="$index === current() ? 'step' : null">
            <span class="mark">
              @if (done) {
                <ion-icon name="check" />
              }
            </span>
            <div class="stack grow">
              <p class="name">
                {{ t().steps[step] }}
                @if (done) {
                  <span class="visually-hidden">({{ t().stepDone }})</span>
                }
              </p>
              @if ($first && application(); as application) {
                <p class="small muted">
                  {{ t().submittedOn(application.createdAt | day: 'date') }}
                </p>
              }
              @if ($index === current()) {
                <ng-container [ngTemplateOutlet]="details" />
              }
            </div>
          </li>
        }</ol
    ></ion-card>
  `,
  styleUrl: './step-tracker.css',
})
export class StepTracker {
  /** Null before the applicant has applied. */
  readonly application = input.required<Application | null>();

  protected readonly t = injectMessages(hiringMessages);
  protected readonly steps = steps;
  protected readonly current = computed(
    () => stepNumberOf(this.application()?.status ?? 'submitted') - 1,
  );
}
