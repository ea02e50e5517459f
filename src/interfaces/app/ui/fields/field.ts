import {
  booleanAttribute,
  computed,
  Directive,
  effect,
  input,
  signal,
  type Signal,
  untracked,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import type { AbstractControl, FormControl } from '@angular/forms';
import { map } from 'rxjs';
import type { FieldCode } from '#types/core/problem';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { formMessages } from '#shared/messages/core/forms';
import { uniqueId } from '../parts/unique-id';
import { injectMessages } from '../text/messages';

/** A form's or control's whole value as a signal, for previews and warnings while typing. */
export function injectFormValue<Form extends AbstractControl>(
  form: Form,
): Signal<ReturnType<Form['getRawValue']>> {
  const read = (): ReturnType<Form['getRawValue']> =>
    form.getRawValue() as ReturnType<Form['getRawValue']>;
  return toSignal(form.valueChanges.pipe(map(read)), { initialValue: read() });
}

/** The base of every field: its control's state as signals, and its error in words. */
@Directive({ host: { class: 'field', '[class.has-error]': 'error()' } })
export abstract class Field<Value> {
  readonly control = input.required<FormControl<Value>>();
  readonly label = input.required<string>();
  readonly hint = input<string>();
  readonly optional = input(false, { transform: booleanAttribute });
  /** This field's own words for some errors, such as its range. */
  readonly errors = input<Partial<Record<FieldCode, string>>>();

  protected readonly id = uniqueId('field');
  protected readonly noteId = `${this.id}-note`;
  protected readonly words = injectMessages(formMessages);
  /** Whether a missing value is to be chosen rather than typed. */
  protected readonly chosen: boolean = false;

  private readonly errorWords = injectMessages(fieldErrorMessages);
  private readonly changes = signal(0);
  private readonly state = computed(() => {
    this.changes();
    const { value, errors, touched, disabled } = this.control();
    return {
      value,
      disabled,
      code: touched ? (errors?.['code'] as FieldCode | undefined) : undefined,
    };
  });

  protected readonly value = computed(() => this.state().value);
  protected readonly disabled = computed(() => this.state().disabled);
  protected readonly error = computed(() => {
    const { code } = this.state();
    if (!code) return undefined;
    const usual =
      code === 'required' && this.chosen ? this.words().choose : this.errorWords()[code];
    return this.errors()?.[code] ?? usual ?? this.errorWords().invalid;
  });

  constructor() {
    effect((onCleanup) => {
      const events = this.control().events.subscribe(() =>
        untracked(() => this.changes.update((count) => count + 1)),
      );
      onCleanup(() => events.unsubscribe());
    });
  }

  /** A change made by the user. */
  protected change(value: Value): void {
    this.control().markAsDirty();
    this.control().setValue(value);
  }
}
