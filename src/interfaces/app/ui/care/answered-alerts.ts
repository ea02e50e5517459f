import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Alert } from '#types/care/alert';
import { alertMessages } from '#shared/messages/care/alerts';
import type { BabyNames } from '#lib/care/subjects';
import { injectMessages } from '../text/messages';
import { AlertNotice } from './alert-notice';

/** Those of the alerts that have been acknowledged, folded away. */
@Component({
  selector: 'app-answered-alerts',
  imports: [AlertNotice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (answered().length > 0) {
      <details class="card" [open]="unfolded()">
        <summary>{{ t().answered(answered().length) }}</summary>
        <div class="stack">
          @for (alert of answered(); track alert.id) {
            <app-alert-notice [alert]="alert" [babyNames]="babyNames()" />
          }
        </div>
      </details>
    }
  `,
  styles: ':host { display: contents; }',
})
export class AnsweredAlerts {
  readonly alerts = input.required<readonly Alert[]>();
  readonly babyNames = input.required<BabyNames>();
  readonly unfolded = input(false);

  protected readonly t = injectMessages(alertMessages);
  protected readonly answered = computed(() =>
    this.alerts().filter((alert) => alert.acknowledgedAt),
  );
}
