import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Alert } from '#types/care/alert';
import { alertMessages } from '#shared/messages/care/alerts';
import { describeAlert } from '#lib/care/describe';
import type { BabyNames } from '#lib/care/subjects';
import { Notice } from '../parts/notice';
import type { Tone } from '../parts/tone';
import { DayTimePipe } from '../text/date-pipes';
import { injectLanguage, injectMessages } from '../text/messages';

/** An alert on the record: what was found, and who has seen it. Buttons are marked `action`. */
@Component({
  selector: 'app-alert-notice',
  imports: [DayTimePipe, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-notice [tone]="tone()" [heading]="heading()">
      @if (alert().acknowledgedAt; as seenAt) {
        <p>{{ t().seenBy(alert().acknowledgedByName, seenAt | dayTime) }}</p>
        <p class="typed note">{{ alert().acknowledgementNote }}</p>
      } @else {
        <p>{{ alert().raisedAt | dayTime }} · {{ t().waiting }}</p>
      }
      @if (alert().recordedByName; as name) {
        <p>{{ t().recordedBy(name, alert().receivedAt | dayTime) }}</p>
      }
      <ng-content select="[action]" ngProjectAs="[action]" />
    </app-notice>
  `,
  styles: ':host { display: block; } .note { color: var(--text); }',
})
export class AlertNotice {
  readonly alert = input.required<Alert>();
  readonly babyNames = input.required<BabyNames>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(alertMessages);
  protected readonly heading = computed(() =>
    describeAlert(this.alert(), this.babyNames(), this.language()),
  );
  protected readonly tone = computed((): Tone => {
    const { acknowledgedAt, level } = this.alert();
    if (acknowledgedAt) return 'teal';
    return level === 'urgent' ? 'red' : 'amber';
  });
}
