import { ChangeDetectionStrategy, Component, model } from '@angular/core';
import { IonSegment } from '@ionic/angular/ion-segment';
import { IonSegmentButton } from '@ionic/angular/ion-segment-button';
import { scheduleMessages } from '#shared/messages/agenda/schedule';
import { injectMessages } from '#interfaces/app/ui/text/messages';

export type View = 'day' | 'week';

/** Ionic's segment, in the look of the kit's filters. */
@Component({
  selector: 'app-view-switch',
  imports: [IonSegment, IonSegmentButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-segment
      mode="ios"
      [attr.aria-label]="t().view"
      [value]="view()"
      (ionChange)="view.set($event.detail.value === 'week' ? 'week' : 'day')"
    >
      <ion-segment-button mode="ios" value="day">{{ t().day }}</ion-segment-button>
      <ion-segment-button mode="ios" value="week">{{ t().week }}</ion-segment-button>
    </ion-segment>
  `,
  styles: `
    ion-segment {
      --background: var(--grey-soft);
      border-radius: 24px;
    }
    ion-segment-button {
      --border-radius: 24px;
      --border-width: 0;
      --color: var(--grey);
      --color-checked: var(--on-color);
      --indicator-color: var(--teal);
      --indicator-box-shadow: none;
      --padding-start: 16px;
      --padding-end: 16px;
      min-width: 0;
      min-height: var(--target);
      margin: 0;
      font-size: min(var(--text-sm), 20px);
      font-weight: 600;
    }
    ion-segment-button::part(indicator) {
      padding: 4px;
    }
    ion-segment-button.ion-focused::part(native) {
      outline: 3px solid var(--teal);
      outline-offset: -3px;
    }
  `,
})
export class ViewSwitch {
  readonly view = model.required<View>();

  protected readonly t = injectMessages(scheduleMessages);
}
