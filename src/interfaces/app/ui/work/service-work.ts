import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { ServiceWork } from '#types/work/work-summary';
import { workMessages } from '#shared/messages/work/work';
import { Disc } from '../parts/disc';
import { serviceIcon } from '../parts/tone';
import { DurationPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';
import { AmountPipe } from '../text/number-pipes';
import { ServicePipe } from '../text/term-pipes';

/** Completed visits and hours of each service. */
@Component({
  selector: 'app-service-work',
  imports: [AmountPipe, Disc, DurationPipe, IonItem, IonLabel, IonList, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', '[hidden]': 'done().length === 0' },
  template: `
    <h2>{{ t().byService }}</h2>
    <ion-list>
      @for (work of done(); track work.service) {
        <ion-item
          ><app-disc slot="start" [icon]="iconOf(work.service)" /><ion-label
            >{{ work.service | service: 'short' }}
            <p>{{ work.minutes | duration }}</p></ion-label
          >

          <span class="strong numeric">{{ t().sessions(work.completed | amount) }}</span>
        </ion-item>
      }
    </ion-list>
  `,
})
export class ServiceWorkList {
  readonly services = input.required<readonly ServiceWork[]>();

  protected readonly t = injectMessages(workMessages);
  protected readonly iconOf = serviceIcon;
  protected readonly done = computed(() =>
    this.services().filter(({ completed }) => completed > 0),
  );
}
