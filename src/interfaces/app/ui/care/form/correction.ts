import { computed, effect, inject, signal, type Signal, untracked } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { Correction, type SeenOutcome } from '#types/care/correction';
import { correctReport } from '#types/contract/care';
import { getSession } from '#types/contract/sessions';
import type { Session } from '#types/sessions/session';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { changesToOutcome } from '#lib/care/correction';
import { outcomeOf } from '#lib/care/outcome';
import { readOutcome, typedOutcomeErrors, typeOutcome } from '#lib/care/typed-outcome';
import { Api } from '#services/device/api/api';
import { quietly } from '#services/device/core/polling';
import { Toasts } from '../../overlays/toasts';
import { injectSubmission, type Submission } from '../../saving/submission';
import { injectLanguage, injectMessages } from '../../text/messages';
import { outcomeControls, type OutcomeControls, textControl } from './outcome-controls';

export interface CorrectionForm {
  controls: OutcomeControls & Record<'missedReason' | 'reason', FormControl<string>>;
  saving: Submission;
  /** The report as it was when the form was filled. */
  opened: Signal<Session | undefined>;
  /** The report as someone else has corrected it meanwhile. */
  latest: Signal<Session | undefined>;
}

/** A nurse's or a coordinator's correction of a report. Show it with `app-correction-fields`. */
export function injectCorrection(
  session: () => Session | undefined,
  done: (corrected: Session) => unknown,
): CorrectionForm {
  const api = inject(Api);
  const toasts = inject(Toasts);
  const language = injectLanguage();
  const t = injectMessages(outcomeMessages);
  const opened = signal<Session | undefined>(undefined);
  const latest = signal<Session | undefined>(undefined);
  const params = computed(() => ({ id: opened()?.id ?? '' }));
  const isMissed = computed(() => opened()?.status === 'missed');
  const form = new FormGroup({
    ...outcomeControls(),
    missedReason: textControl(),
    reason: textControl(),
    // Kept with the draft, so that a draft never undoes what someone has corrected since.
    firstSeen: new FormControl<SeenOutcome>({}, { nonNullable: true }),
  });

  effect(() => {
    const report = session();
    if (!report || untracked(opened)) return;
    opened.set(report);
    const { missedReason } = report;
    untracked(() =>
      form.patchValue({
        ...typeOutcome(outcomeOf(report), language()),
        missedReason: missedReason ?? '',
        firstSeen: { ...outcomeOf(report), missedReason },
      }),
    );
  });

  const saving = injectSubmission({
    form,
    schema: Correction,
    draft: () => opened() && `correction.${params().id}`,
    check: (typed) => (isMissed() ? [] : typedOutcomeErrors(typed)),
    toInput({ reason, missedReason, firstSeen, ...typed }) {
      const changes = changesToOutcome<SeenOutcome>(
        firstSeen,
        isMissed() ? { missedReason } : readOutcome(typed, firstSeen.otherBabies?.length),
        latest(),
      );
      return { ...changes, ...(isMissed() && { missedReason }), reason };
    },
    send: (body, options) => api.call(correctReport, { params: params(), body }, options),
    done(corrected) {
      toasts.show(t().corrected);
      return done(corrected);
    },
    explain({ code }) {
      if (code === 'stale')
        void quietly(api.call(getSession, { params: params() }).then((now) => latest.set(now)));
      return code === 'wrong_status' ? t().tooLateToCorrect : undefined;
    },
  });

  return { controls: form.controls, saving, opened, latest };
}
