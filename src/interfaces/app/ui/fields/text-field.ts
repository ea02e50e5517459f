import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { Day } from '#types/core/fields';
import { formatDay } from '#lib/text/format/dates';
import { Icon } from '../parts/icon';
import { injectLanguage } from '../text/messages';
import { Field } from './field';
import { FieldNote } from './field-note';

interface InputTraits {
  type: string;
  inputmode?: string;
  autocomplete?: string;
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
  code: { type: 'text', autocomplete: 'one-time-code', autocapitalize: 'characters' },
  password: { type: 'password', autocomplete: 'current-password', autocapitalize: 'none' },
  'new-password': { type: 'password', autocomplete: 'new-password', autocapitalize: 'none' },
  date: { type: 'date' },
  time: { type: 'time' },
  month: { type: 'month' },
} satisfies Record<string, InputTraits>;

/** Anything typed. Its value is always text: `2027-01-31` for a date, `09:30` for a time. */
@Component({
  selector: 'app-text-field',
  imports: [FieldNote, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './text-field.html',
  styles: `
    :host(.large) input {
      padding-block: 8px;
      font-size: var(--text-xl);
      font-weight: 700;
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
  readonly autocomplete = input<string>();
  /** Shown after the value, such as "g". */
  readonly unit = input<string>();
  readonly min = input<string>();
  readonly max = input<string>();

  private readonly language = injectLanguage();
  private readonly box = viewChild<ElementRef<HTMLInputElement>>('box');
  protected readonly revealed = signal(false);
  protected readonly traits = computed((): InputTraits => kinds[this.kind()]);
  /** A browser orders day and month its own way, so the date is also spelled out. */
  protected readonly note = computed(() => {
    const isDay = this.kind() === 'date' && Day.safeParse(this.value()).success;
    const spelled = isDay && formatDay(this.value(), this.language(), 'full');
    return [spelled, this.hint()].filter(Boolean).join(' · ');
  });

  constructor() {
    super();
    // Each keystroke reaches the control, so a save in mid-word keeps the word. Only a value set
    // from outside is written back: rewriting the box would break Telex.
    effect(() => {
      const box = this.box()?.nativeElement;
      if (box && box.value !== this.value()) box.value = this.value();
    });
  }

  protected onInput(): void {
    this.change(this.box()?.nativeElement.value ?? '');
  }

  /** Passing through an empty field is not yet a mistake. */
  protected onBlur(): void {
    if (this.control().dirty) this.control().markAsTouched();
  }
}
