import { inject } from '@angular/core';
import type { RequestOf } from '#types/contract/operation';
import { acceptPlan } from '#types/contract/planner';
import { proposalMessages } from '#shared/messages/planner/proposal';
import { includedIn } from '#lib/planner/draft';
import { Api } from '#services/device/api/api';
import { ApiFailure } from '#services/device/api/api-failure';
import { quietly } from '#services/device/core/polling';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import type { Draft } from './draft';

type Body = RequestOf<typeof acceptPlan>['body'];

/** Books the draft's included rows. Whatever is left over is then proposed afresh. */
export function injectAccept(
  draft: Draft,
  handOverFrom: () => string | undefined,
): { busy: () => boolean; run: () => Promise<boolean> } {
  const api = inject(Api);
  const toasts = inject(Toasts);
  const navigation = inject(Navigation);
  const language = injectLanguage();

  const action = injectAction<Body>(
    async (body, options) => {
      const { covered, sessions } = draft.totals();
      await api.call(acceptPlan, { body }, options);
      toasts.show(proposalMessages[language()].accepted(covered));
      if (covered < sessions) void draft.proposeAgain();
      else await navigation.back('/coordinator/today');
    },
    (error) => {
      const problem = error instanceof ApiFailure ? error.problem : undefined;
      if (problem?.staleIds ?? problem?.clashes) void quietly(draft.noteRefusal(problem));
      else toasts.show(failureText(error, language()), { failed: true });
    },
  );

  function toBody(): Body {
    const assignments = includedIn(draft.rows()).map(
      ({ customerId, choice, stamp, visits: sessions }) => ({
        customerId,
        nurseId: choice.nurseId,
        stamp,
        obstacles: choice.obstacles.map(({ code }) => code),
        // Fill's rows are all of a customer's unassigned visits, and naming them may not fit a request.
        sessionIds: draft.absence() ? sessions.map((session) => session.sessionId) : undefined,
      }),
    );
    return { assignments, handOverFrom: handOverFrom() };
  }

  return { busy: action.busy, run: () => action.run(toBody()) };
}
