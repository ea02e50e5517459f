import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonRadio } from '@ionic/angular/ion-radio';
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import type { Arrival } from '#types/booking/urgent';
import { urgentMessages } from '#shared/messages/booking/urgent';
import { formatClock } from '#lib/text/format/dates';
import { ClockPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';

/** In place of a nurse's id. */
export const PUBLISH = 'publish';

/** The nurses by how soon they can come, and publishing as the last choice. */
@Component({
  selector: 'app-arrival-list',
  imports: [ClockPipe, IonItem, IonRadio, IonRadioGroup],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-radio-group
      class="list"
      [attr.aria-label]="t().who"
      [value]="chosen()"
      (ionChange)="chose.emit($event.detail.value)"
    >
      @for (arrival of arrivals(); track arrival.nurseId) {
        <ion-item>
          <ion-radio labelPlacement="end" justify="start" [value]="arrival.nurseId">
            <span class="strong">
              <span class="numeric">{{ arrival.arriveAt | clock }}</span> ·
              {{ names.full(arrival.nurseId, arrival.nurseName) }}
            </span>
            <p class="small muted">{{ describe(arrival) }}</p>
          </ion-radio>
        </ion-item>
      }
      <ion-item>
        <ion-radio labelPlacement="end" justify="start" [value]="publish">
          <span class="strong">{{ t().publish }}</span>
          <p class="small muted">{{ t().publishHint }}</p>
        </ion-radio>
      </ion-item>
    </ion-radio-group>
  `,
  styles: 'ion-radio::part(label) { white-space: normal; }',
})
export class ArrivalList {
  readonly arrivals = input.required<readonly Arrival[]>();
  readonly chosen = input.required<string>();
  readonly chose = output<string>();

  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(urgentMessages);
  protected readonly publish = PUBLISH;

  protected describe({ busyUntil, rideMin, outsideDistricts }: Arrival): string {
    const t = this.t();
    const state = busyUntil ? t.busyUntil(formatClock(busyUntil)) : t.free;
    return [state, t.ride(rideMin), outsideDistricts && t.outside].filter(Boolean).join(' · ');
  }
}
