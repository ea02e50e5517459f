import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';
import { Described } from './described';
import { Field } from './field';
import { FieldNote } from './field-note';

/** How one kind of value is typed, shown and picked. */
export interface Notation {
  icon: IconName;
  words: { shape: string; unreadable: string; pick: string };
  parse(text: string): string | undefined;
  format(value: string): string;
  pick(): Promise<string | undefined>;
}

/** A value that is typed loosely or picked, and then shown in one tidy form. */
@Component({
  selector: 'app-typed-or-picked',
  imports: [Described, FieldNote, Icon, IonButton, IonInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <label class="field-label" [for]="box()?.inputId()">
      {{ label() }}
      @if (optional()) {
        <span class="field-optional">({{ words().optional }})</span>
      }
    </label>
    <div class="field-box numeric">
      <ion-input
        inputmode="decimal"
        [value]="text()"
        [placeholder]="notation().words.shape"
        [disabled]="disabled()"
        [appDescribedBy]="noteId"
        [invalid]="!!error()"
        (ionInput)="onInput($event.detail.value ?? '')"
        (ionBlur)="onBlur()"
      />
      <ion-button
        fill="clear"
        aria-haspopup="dialog"
        [disabled]="disabled()"
        [attr.aria-label]="notation().words.pick"
        (click)="pick()"
      >
        <ion-icon slot="icon-only" [name]="notation().icon" />
      </ion-button>
    </div>
    <app-field-note
      [id]="noteId"
      [error]="error() && unreadable() ? notation().words.unreadable : error()"
      [hint]="hint()"
    />
  `,
  styles: ':host .field-box > ion-input { --padding-end: 0; }',
})
export class TypedOrPicked extends Field<string> {
  readonly notation = input.required<Notation>();

  protected readonly box = viewChild(Described);
  /** What she typed stays in the box for as long as it means the control's value. */
  protected readonly text = linkedSignal<string, string>({
    source: this.value,
    computation: (value, typed) =>
      typed && this.meaningOf(typed.value) === value ? typed.value : this.tidy(value),
  });
  protected readonly unreadable = computed(
    () => this.text().trim() !== '' && this.notation().parse(this.text()) === undefined,
  );

  protected onInput(text: string): void {
    this.text.set(text);
    this.change(this.meaningOf(text));
  }

  protected onBlur(): void {
    this.text.update((text) => this.tidy(text));
    if (this.control().dirty) this.control().markAsTouched();
  }

  protected async pick(): Promise<void> {
    const value = await this.notation().pick();
    if (value !== undefined) this.onInput(this.tidy(value));
  }

  /** Unreadable text counts as nothing, except where nothing would be saved without a word. */
  private meaningOf(text: string): string {
    return this.notation().parse(text) ?? (this.optional() ? text.trim() : '');
  }

  private tidy(text: string): string {
    const value = this.notation().parse(text);
    return value === undefined ? text : this.notation().format(value);
  }
}
