import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import type { Alert } from '#types/care/alert';
import { alertMessages } from '#shared/messages/care/alerts';
import type { BabyNames } from '#lib/care/subjects';
import { injectMessages } from '../text/messages';
import { AlertNotice } from './alert-notice';

/** Those of the alerts that have been acknowledged, folded away. */
@Component({
  selector: 'app-answered-alerts',
  imports: [AlertNotice, IonAccordion, IonAccordionGroup, IonItem, IonLabel],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (answered().length > 0) {
      <ion-accordion-group [value]="unfolded() ? 'open' : undefined"
        ><ion-accordion value="open"
          ><ion-item slot="header"
            ><ion-label>{{ t().answered(answered().length) }}</ion-label></ion-item
          >
          <div slot="content" class="stack">
            @for (alert of answered(); track alert.id) {
              <app-alert-notice [alert]="alert" [babyNames]="babyNames()" />
            }
          </div> </ion-accordion
      ></ion-accordion-group>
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
