import { signal, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { FormGroup } from '@angular/forms';
import { isAnotherCustomer, whereUnchanged } from '#lib/customers/left-over';
import type { TypedCustomer } from '#lib/customers/typed-customer';
import type { CustomerControls } from './customer-controls';

export interface LeftOverDraft {
  /** The draft whose details were taken out of the form. */
  readonly removed: Signal<TypedCustomer | null>;
  restore(draft: TypedCustomer): void;
  putBack(): void;
}

/** When another customer is typed over a new customer's draft, its notes and consent do not stay. */
export function injectLeftOverDraft(form: FormGroup<CustomerControls>): LeftOverDraft {
  const blank = form.getRawValue();
  const removed = signal<TypedCustomer | null>(null);
  let watched: TypedCustomer | null = null;

  form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
    const [draft, typed] = [watched, form.getRawValue()];
    if (!draft || typed.opened || !isAnotherCustomer(draft, typed)) return;
    watched = null;
    form.patchValue(whereUnchanged(draft, typed, blank));
    removed.set(draft);
  });

  return {
    removed,
    restore(draft) {
      watched = null;
      removed.set(null);
      form.patchValue(draft);
      watched = form.getRawValue();
    },
    putBack() {
      const draft = removed();
      if (draft) form.patchValue(whereUnchanged(blank, form.getRawValue(), draft));
      removed.set(null);
    },
  };
}
