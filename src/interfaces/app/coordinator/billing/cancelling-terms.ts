import { inject } from '@angular/core';
import type { Quote } from '#types/billing/price';
import { previewAccount } from '#types/contract/billing';
import { quoteMessages } from '#shared/messages/billing/desk';
import { describeQuote } from '#lib/billing/typed-pricing';
import { Api } from '#services/device/api/api';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../booking/customer-schedule';

export interface CancellingTerms {
  forgive: boolean;
  /** What it does to the balance, in words; null if nothing. */
  effect: string | null;
}

/**
 * What cancelling a customer would do to her account. If she is owed make-ups that she has been
 * charged for, it asks whether she pays for them; undefined if that question is dismissed.
 */
export function injectCancellingTerms(): (
  schedule: CustomerSchedule,
) => Promise<CancellingTerms | undefined> {
  const api = inject(Api);
  const sheet = injectActionSheet();
  const language = injectLanguage();
  const t = injectMessages(quoteMessages);

  return async ({ customer, sessions }) => {
    const owedIds = sessions.filter(({ makeUp }) => makeUp === 'owed').map(({ id }) => id);
    const quoteOf = async (forgive: string[]): Promise<Quote | null> =>
      (
        await api.call(previewAccount, {
          params: { id: customer.id },
          body: { cancel: true, forgive },
        })
      ).quote;
    const paying = await quoteOf([]);
    const forgiving = paying && owedIds.length > 0 ? await quoteOf(owedIds) : paying;
    const forgive =
      forgiving?.charge !== paying?.charge &&
      (await sheet({
        heading: t().missedQuestion(owedIds.length),
        choices: [
          { value: true, label: t().forgiven },
          { value: false, label: t().pays },
        ],
      }));
    if (forgive === undefined) return undefined;
    return { forgive, effect: describeQuote(forgive ? forgiving : paying, language()) };
  };
}
