import { computed, effect, signal, type Signal, untracked } from '@angular/core';
import type { FormGroup } from '@angular/forms';
import type { Loader } from '../loading/loader';

export interface EditedRecord {
  /** The version that the form was filled from: the one to send with a save. */
  readonly version: Signal<number | undefined>;
  /** For a submission's `draft`: what was typed over one version must not return over another. */
  draftName(prefix: string): string | undefined;
  /** After `stale`: takes the other person's changes into the fields that were not edited here. */
  catchUp(): Promise<void>;
}

/** Fills an edit form from a loaded record. Once something is typed, a refresh leaves it alone. */
export function injectEditedRecord<Stored extends { version: number }>(
  form: FormGroup,
  loader: Pick<Loader<Stored | null>, 'value' | 'reload'>,
  toValue: (record: Stored) => Record<string, unknown> = (record) => record,
): EditedRecord {
  const base = signal<Stored | undefined>(undefined);

  effect(() => {
    const record = loader.value();
    if (!record || form.dirty) return;
    untracked(() => form.reset(toValue(record)));
    base.set(record);
  });

  async function catchUp(): Promise<void> {
    await loader.reload();
    const [seen, latest] = [base(), loader.value()];
    if (!seen || !latest) return;
    for (const [name, control] of Object.entries(form.controls)) {
      const unedited = JSON.stringify(control.value) === JSON.stringify(toValue(seen)[name]);
      if (unedited) control.setValue(toValue(latest)[name]);
    }
    base.set(latest);
  }

  const version = computed(() => base()?.version);
  const draftName = (prefix: string): string | undefined =>
    version() === undefined ? undefined : `${prefix}.${version()}`;
  return { version, draftName, catchUp };
}
