import { moneyLimits } from '#shared/limits';
import { formMessages } from '#shared/messages/core/forms';
import { formatMoney, readMoney } from '#lib/billing/money';
import { isUnusuallyLarge } from '#lib/billing/typed-money';
import { injectConfirm } from '../overlays/confirm';
import type { Submission } from '../saving/submission';
import { injectLanguage, injectMessages } from '../text/messages';

/** The same submission, which first asks about an amount that may have a zero too many. */
export function askingIfLarge(
  submission: Submission,
  typed: () => readonly string[],
  expected: () => number = () => 0,
): Submission {
  const confirm = injectConfirm();
  const language = injectLanguage();
  const t = injectMessages(formMessages);
  return {
    ...submission,
    async submit() {
      const amount = Math.max(0, ...typed().map((text) => readMoney(text) ?? 0));
      const isDoubtful = amount <= moneyLimits.most && isUnusuallyLarge(amount, expected());
      if (isDoubtful && !submission.busy() && !submission.canRetry()) {
        const { heading, ...question } = t().largeAmount;
        if (!(await confirm({ ...question, heading: heading(formatMoney(amount, language())) })))
          return false;
      }
      return submission.submit();
    },
  };
}
