import { ChangeDetectionStrategy, Component, computed, signal, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { previewMessages } from '#shared/messages/booking/preview';
import { minutesInHours, readsInHours } from '#lib/packages/hours';
import { Described } from '#interfaces/app/ui/fields/described';
import { Field } from '#interfaces/app/ui/fields/field';
import { FieldNote } from '#interfaces/app/ui/fields/field-note';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

interface Typed {
  text: string;
  inHours: boolean;
  minutes: string;
}

/** A length, typed in minutes or, for a shift, in hours. Its value is always minutes. */
@Component({
  selector: 'app-duration-field',
  imports: [Described, FieldNote, IonButton, IonInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let inHours = shown().inHours;
    <label class="field-label" [for]="box()?.inputId()">{{ label() }}</label>
    <div class="field-box">
      <ion-input
        autocomplete="off"
        [inputmode]="inHours ? 'decimal' : 'numeric'"
        [value]="shown().text"
        [appDescribedBy]="noteId"
        [invalid]="!!error()"
        (ionInput)="type($event.detail.value ?? '', inHours)"
        (ionBlur)="control().markAsTouched()"
      />
      <ion-button
        fill="clear"
        [attr.aria-label]="inHours ? t().toMinutes : t().toHours"
        (click)="switchUnit()"
      >
        {{ inHours ? t().hours : t().minutes }}
      </ion-button>
    </div>
    <app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
  `,
  styles: 'ion-button { flex: none; --padding-start: 10px; --padding-end: 12px; }',
})
export class DurationField extends Field<string> {
  private readonly language = injectLanguage();
  private readonly typed = signal<Typed | null>(null);
  protected readonly t = injectMessages(previewMessages);
  protected readonly box = viewChild(Described);
  /** As it was typed, until the form sets another length. */
  protected readonly shown = computed((): Typed => {
    const [typed, minutes] = [this.typed(), this.value()];
    if (typed?.minutes === minutes) return typed;
    const inHours = readsInHours(minutes);
    const text = inHours ? (Number(minutes) / 60).toLocaleString(this.language()) : minutes;
    return { text, inHours, minutes };
  });

  protected type(text: string, inHours: boolean): void {
    const minutes = inHours ? minutesInHours(text) : text;
    this.typed.set({ text, inHours, minutes });
    this.change(minutes);
  }

  /** The number stays, since whoever types 12 and then taps the unit means 12 hours. */
  protected switchUnit(): void {
    this.type(this.shown().text, !this.shown().inHours);
  }
}
