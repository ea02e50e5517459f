import { inject, signal, type Signal } from '@angular/core';
import { ApiFailure, isRefusal } from '#services/device/api/api-failure';
import { newIdempotencyKey } from '#services/device/api/idempotency-key';
import { Toasts } from '../overlays/toasts';
import { failureText } from '../text/failure-text';
import { injectLanguage } from '../text/messages';

export interface SendOptions {
  idempotencyKey: string;
}

export interface Action<Input> {
  readonly busy: Signal<boolean>;
  /** True if it succeeded. A second tap while it runs is ignored. */
  run(input: Input): Promise<boolean>;
}

/**
 * A write behind a button. Repeating the same input after a lost reply reuses its idempotency key,
 * so it cannot happen twice. A failure shows as a toast, unless `onFailure` takes it.
 */
export function injectAction<Input = void>(
  send: (input: Input, options: SendOptions) => Promise<unknown>,
  onFailure?: (error: unknown, input: Input) => unknown,
): Action<Input> {
  const toasts = inject(Toasts);
  const language = injectLanguage();
  const busy = signal(false);
  const unansweredKeys = new Map<string, string>();

  async function run(input: Input): Promise<boolean> {
    if (busy()) return false;
    const content = JSON.stringify([input]);
    const idempotencyKey = unansweredKeys.get(content) ?? newIdempotencyKey();
    busy.set(true);
    try {
      await send(input, { idempotencyKey });
      unansweredKeys.clear();
      return true;
    } catch (error) {
      if (!(error instanceof ApiFailure)) reportError(error);
      if (isRefusal(error)) unansweredKeys.delete(content);
      else unansweredKeys.set(content, idempotencyKey);
      if (onFailure) await onFailure(error, input);
      else toasts.show(failureText(error, language()), { failed: true });
      return false;
    } finally {
      busy.set(false);
    }
  }

  return { busy, run };
}
