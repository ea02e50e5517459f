import { computed, effect, inject, signal, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import { Drafts } from '#services/device/accounts/drafts';

export interface FormDraft {
  /** The device has been asked for a draft, and any that it had is in the form. */
  readonly opened: Signal<boolean>;
  /** The form holds what was typed on an earlier visit. */
  readonly restored: Signal<boolean>;
  /** A draft waits outside the form, because the record has changed since it was typed. */
  readonly setAside: Signal<boolean>;
  /** Puts the fields that were typed in that draft over the newer record. */
  bringBack(): void;
  /** The key under which this very request was sent before a restart, or else `key`, now kept. */
  keyFor(request: unknown, key: string): Promise<string>;
  /** After a save: the form stays as it is. */
  forget(): Promise<void>;
  /** Returns the form to what it held before the draft. */
  discard(): Promise<void>;
}

/**
 * Keeps what is typed, from the moment that `name` gives one, and brings it back after a restart.
 * So give the name once the form is filled: a draft returns by itself only over the same filling.
 */
export function injectFormDraft<Value>(
  form: AbstractControl,
  name: () => string | undefined,
  restore: (value: Value) => void = (value) => form.patchValue(value),
): FormDraft {
  const drafts = inject(Drafts);
  const opened = signal(false);
  const restored = signal(false);
  const typedEarlier = signal<Partial<Value> | undefined>(undefined);
  const wantedName = computed(name);
  let openName: string | undefined;
  let original: Value;

  async function open(draftName: string | undefined): Promise<void> {
    openName = undefined;
    typedEarlier.set(undefined);
    if (!form.dirty) original = form.getRawValue() as Value;
    const draft = draftName ? await drafts.open<Value>(draftName) : null;
    if (draftName !== wantedName()) return;
    openName = draftName;
    opened.set(draftName !== undefined);
    if (!draft || form.dirty) return;
    if (!draft.base || isSame(draft.base, original)) show(draft.value);
    else typedEarlier.set(changedFields(draft.base, draft.value));
  }

  function show(value: Value): void {
    typedEarlier.set(undefined);
    restore(value);
    form.markAsDirty();
    restored.set(true);
  }

  async function forget(): Promise<void> {
    form.markAsPristine();
    typedEarlier.set(undefined);
    restored.set(false);
    if (openName) await Promise.all([drafts.remove(openName), drafts.remove(`${openName}.sent`)]);
  }

  async function keyFor(request: unknown, key: string): Promise<string> {
    if (!openName) return key;
    const name = `${openName}.sent`;
    const content = JSON.stringify(request);
    const sent = await drafts.read<{ content: string; key: string }>(name);
    if (sent?.content === content) return sent.key;
    await drafts.write(name, { content, key });
    return key;
  }

  effect(() => void open(wantedName()));
  form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
    if (openName && form.dirty) void drafts.write(openName, form.getRawValue(), original);
  });

  return {
    opened,
    restored,
    setAside: computed(() => typedEarlier() !== undefined),
    bringBack() {
      form.markAsDirty();
      show({ ...(form.getRawValue() as Value), ...typedEarlier() });
    },
    keyFor,
    forget,
    async discard() {
      restore(original);
      await forget();
    },
  };
}

const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

function changedFields<Value>(base: Value, typed: Value): Partial<Value> {
  const fields = Object.entries(typed as object);
  return Object.fromEntries(
    fields.filter(([name, value]) => !isSame(value, base[name as keyof Value])),
  ) as Partial<Value>;
}
