import { afterNextRender, computed, inject, Injector, signal, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import type * as z from 'zod/mini';
import type { FieldError, Problem } from '#types/core/problem';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { validate, type Validated } from '#lib/core/validation';
import { ApiFailure, isRefusal } from '#services/device/api/api-failure';
import { quietly } from '#services/device/core/polling';
import { Haptics } from '#services/device/platform/haptics';
import { uniqueId } from '../parts/unique-id';
import { failureText } from '../text/failure-text';
import { injectLanguage } from '../text/messages';
import { injectAction, type SendOptions } from './action';
import { type FormDraft, injectFormDraft } from './form-draft';
import { FormErrors } from './form-errors';

const CONTROLS =
  'input:not([type=hidden]), textarea, ion-select, ion-checkbox, ion-chip, ion-button';

type ValueOf<Form extends AbstractControl> = ReturnType<Form['getRawValue']>;

export interface SubmissionSettings<
  Form extends AbstractControl,
  Schema extends z.ZodMiniType,
  Result,
> {
  form: Form;
  /** The contract's own schema for the request. */
  schema: Schema;
  /** Turns what was typed into the schema's input, where they differ. */
  toInput?: (value: ValueOf<Form>) => unknown;
  /** Rules beyond the schema, from `lib`. Their errors come first. */
  check?: (value: ValueOf<Form>) => FieldError[];
  /** The control that shows a request field's error, where the names differ. */
  controls?: Record<string, string>;
  /** Names the draft. An edit form gives a name once it is filled, with the record's version. */
  draft?: () => string | undefined;
  /** Puts a draft into the form, where `patchValue` is not enough. */
  restore?: (value: ValueOf<Form>) => void;
  send: (body: z.output<Schema>, options: SendOptions) => Promise<Result>;
  /** After `stale`: takes in the newer record, before the form can be sent again. */
  catchUp?: () => Promise<unknown>;
  done?: (result: Result) => unknown;
  /** The screen's own words for a refusal. It may also act on it, such as by reloading. */
  explain?: (problem: Problem) => string | undefined;
}

export interface Submission {
  readonly formId: string;
  readonly busy: Signal<boolean>;
  /** Why the last try failed, unless the fields say it all. */
  readonly failureText: Signal<string | undefined>;
  /** The server's refusal of the last try. */
  readonly problem: Signal<Problem | undefined>;
  readonly canRetry: Signal<boolean>;
  readonly draft: FormDraft;
  submit(): Promise<boolean>;
}

/** Validates a form as it is typed, sends it once, and keeps it with the reason if that fails. */
export function injectSubmission<
  Form extends AbstractControl,
  Schema extends z.ZodMiniType,
  Result,
>(settings: SubmissionSettings<Form, Schema, Result>): Submission {
  const { form } = settings;
  const formId = uniqueId('form');
  const injector = inject(Injector);
  const haptics = inject(Haptics);
  const language = injectLanguage();
  const errors = new FormErrors(form, settings.controls);
  const draft = injectFormDraft(form, settings.draft ?? (() => undefined), settings.restore);
  const failure = signal<{ error?: unknown; text?: string } | undefined>(undefined);

  function check(): Validated<z.output<Schema>> {
    const value = form.getRawValue() as ValueOf<Form>;
    const checked = validate(settings.schema, settings.toInput ? settings.toInput(value) : value);
    const broken = settings.check?.(value) ?? [];
    return broken.length > 0 ? { errors: [...broken, ...(checked.errors ?? [])] } : checked;
  }

  /** Shows errors beside their fields, and gives words for the first that has no field. */
  function point(fieldErrors: FieldError[]): string | undefined {
    const [unplaced] = errors.show(fieldErrors);
    form.markAllAsTouched();
    afterNextRender(() => focusFirstInvalid(formId), { injector });
    const words = fieldErrorMessages[language()];
    return unplaced && (words[unplaced.code] ?? words.invalid);
  }

  async function fail(error: unknown): Promise<void> {
    const problem = error instanceof ApiFailure ? error.problem : undefined;
    if (problem?.code === 'stale' && settings.catchUp) await quietly(settings.catchUp());
    const usual = problem?.errors?.length ? point(problem.errors) : failureText(error, language());
    failure.set({ error, text: (problem && settings.explain?.(problem)) ?? usual });
  }

  const sending = injectAction<z.output<Schema>>(async (body, options) => {
    const idempotencyKey = await draft.keyFor(body, options.idempotencyKey);
    const result = await settings.send(body, { idempotencyKey });
    haptics.success();
    await draft.forget();
    await settings.done?.(result);
  }, fail);

  // One validator for the whole form, since the contract's rules also relate fields to each other.
  form.addValidators(() => {
    const fields = check().errors;
    return fields ? { fields } : null;
  });
  form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
    errors.show((form.getError('fields') as FieldError[] | null) ?? []);
    failure.update((last) => (last?.error ? last : undefined));
  });

  return {
    formId,
    draft,
    busy: sending.busy,
    failureText: computed(() => failure()?.text),
    problem: computed(() => (failure()?.error as ApiFailure | undefined)?.problem),
    canRetry: computed(() => Boolean(failure()?.error) && !isRefusal(failure()?.error)),
    async submit() {
      if (sending.busy()) return false;
      const checked = check();
      failure.set(checked.errors && { text: point(checked.errors) });
      if (checked.errors) return false;
      errors.show([]);
      return sending.run(checked.value);
    },
  };
}

function focusFirstInvalid(formId: string): void {
  const field = document.querySelector(`#${formId} .has-error`);
  const folds = field?.closest('ion-accordion-group');
  if (folds) folds.value = field?.closest('ion-accordion')?.value;
  const control = field?.querySelector<HTMLElement>(CONTROLS);
  (control?.shadowRoot?.querySelector('button') ?? control)?.focus({ preventScroll: true });
  field?.scrollIntoView({ block: 'center' });
}
