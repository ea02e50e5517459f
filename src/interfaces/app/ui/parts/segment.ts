import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { IonSegment } from '@ionic/angular/ion-segment';
import { IonSegmentButton } from '@ionic/angular/ion-segment-button';
import type { Choice } from './choice';

/** Switches between filters of any type of value. Many choices scroll sideways when they do not fit. */
@Component({
  selector: 'app-segment',
  imports: [IonSegment, IonSegmentButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-segment
      selectOnFocus
      [scrollable]="choices().length > 3"
      [swipeGesture]="false"
      [attr.aria-label]="label()"
      [value]="chosen()"
      (ionChange)="choose($event.detail.value)"
    >
      @for (choice of choices(); track choice.value) {
        <ion-segment-button [value]="$index">
          <span>
            {{ choice.label }}
            @if (choice.count !== undefined) {
              <span class="count numeric">{{ choice.count }}</span>
            }
          </span>
        </ion-segment-button>
      }
    </ion-segment>
  `,
  styles: `
    :host {
      display: block;
      flex: none;
      width: fit-content;
      max-width: 100%;
    }
    :host(.fill) {
      width: auto;
    }
    .count {
      margin-inline-start: 2px;
      font-weight: 400;
    }
  `,
})
export class Segment<Value> {
  readonly label = input.required<string>();
  readonly choices = input.required<readonly Choice<Value>[]>();
  readonly value = model.required<Value>();

  protected readonly chosen = computed(() =>
    this.choices().findIndex(({ value }) => value === this.value()),
  );

  protected choose(index: unknown): void {
    const choice = this.choices()[Number(index)];
    if (choice) this.value.set(choice.value);
  }
}
