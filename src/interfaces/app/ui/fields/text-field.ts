import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import { Icon } from '../parts/icon';
import { Described } from './described';
import { Field } from './field';
import { FieldNote } from './field-note';

interface InputTraits {
  type: IonInput['type'];
  inputmode?: IonInput['inputmode'];
  autocomplete?: IonInput['autocomplete'];
  autocapitalize?: string;
}

/** Numbers are typed as text and parsed in `lib`: a numeric input drops "38,5". */
const kinds = {
  text: { type: 'text' },
  name: { type: 'text', autocapitalize: 'words' },
  multiline: { type: 'text' },
  phone: { type: 'tel' },
  integer: { type: 'text', inputmode: 'numeric' },
  decimal: { type: 'text', inputmode: 'decimal' },
  /** The whole keyboard, for the "k" and "tr" of an amount. */
  amount: { type: 'text', autocapitalize: 'none' },
  code: { type: 'text', autocomplete: 'one-time-code', autocapitalize: 'characters' },
  password: { type: 'password', autocomplete: 'current-password', autocapitalize: 'none' },
  'new-password': { type: 'password', autocomplete: 'new-password', autocapitalize: 'none' },
} satisfies Record<string, InputTraits>;

/** Anything typed. Its value is always text. */
@Component({
  selector: 'app-text-field',
  imports: [Described, FieldNote, Icon, IonButton, IonInput, IonTextarea],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './text-field.html',
  styles: `
    :host(.large) .field-box {
      font-size: var(--text-xl);
      font-weight: 700;
    }
    .field-end {
      font-size: var(--text-md);
      font-weight: 400;
    }
    :host(.alarming) .field-box {
      border-color: var(--red);
      outline-color: var(--red);
      color: var(--red);
    }
  `,
})
export class TextField extends Field<string> {
  readonly kind = input<keyof typeof kinds>('text');
  readonly placeholder = input('');
  readonly autocomplete = input<IonInput['autocomplete']>();
  /** Shown after the value, such as "g". */
  readonly unit = input<string>();

  protected readonly box = viewChild(Described);
  protected readonly revealed = signal(false);
  protected readonly traits = computed((): InputTraits => kinds[this.kind()]);

  /** Passing through an empty field is not yet a mistake. */
  protected onBlur(): void {
    if (this.control().dirty) this.control().markAsTouched();
  }
}
