import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { ProxyOutcome } from '#types/booking/change';
import { recordSession } from '#types/contract/care';
import { recordMessages } from '#shared/messages/booking/changes';
import { termMessages } from '#shared/messages/core/terms';
import { seenOf } from '#lib/booking/requests';
import type { ChosenNurse } from '#lib/booking/rows';
import { proxyRefusal, toldTimes } from '#lib/care/proxy-outcome';
import { recordsOf } from '#lib/care/records';
import { readOutcome, typedOutcomeErrors } from '#lib/care/typed-outcome';
import { spanOf } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { outcomeControls, textControl } from '#interfaces/app/ui/care/form/outcome-controls';
import { OutcomeFields } from '#interfaces/app/ui/care/form/outcome-fields';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { TimeField } from '#interfaces/app/ui/fields/time-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { loadSessionInSchedule } from '../customer-schedule';
import { NurseField } from '../nurse-field';
import { onceLoaded } from '../once-loaded';
import { SessionTitlePipe } from './session-title-pipe';

/** Closes a visit that its nurse could not report herself. */
@Component({
  selector: 'app-record-dialog',
  imports: [
    ChipsField,
    Dialog,
    Form,
    LoadState,
    NotesField,
    Notice,
    NurseField,
    OutcomeFields,
    SubmitButton,
    SessionTitlePipe,
    TimeField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './record-dialog.html',
})
export class RecordDialog {
  readonly sessionId = input.required<string>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly toasts = inject(Toasts);
  private readonly terms = injectMessages(termMessages);
  protected readonly t = injectMessages(recordMessages);
  protected readonly results = computed(() =>
    choicesOf(ProxyOutcome.shape.status.options, this.terms().sessionStatuses),
  );

  protected readonly form = new FormGroup({
    ...outcomeControls(),
    status: new FormControl<ProxyOutcome['status']>('completed', { nonNullable: true }),
    nurse: new FormControl<ChosenNurse | null>(null),
    reason: textControl(),
    startedAt: textControl(),
    completedAt: textControl(),
  });
  protected readonly status = injectFormValue(this.form.controls.status);
  protected readonly session = injectLoader(() =>
    loadSessionInSchedule(this.api, this.sessionId()),
  );
  protected readonly refusal = computed(() => {
    const session = this.session.value()?.session;
    if (!session) return null;
    const planned = { status: session.status, startAt: Date.parse(session.startAt) };
    return proxyRefusal(planned, this.status(), this.clock.now());
  });
  protected readonly occasion = computed(() => {
    const loaded = this.session.value();
    return loaded && { time: spanOf(loaded.session).end, records: recordsOf(loaded.sessions) };
  });
  private readonly filled = onceLoaded(this.session.value, () => {
    if (this.refusal() === 'too_early') this.form.patchValue({ status: 'missed' });
  });

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: ProxyOutcome,
    toInput: ({ status, reason, nurse, startedAt, completedAt, ...outcome }) => {
      const session = this.session.value()?.session;
      const done = status === 'completed' && {
        ...readOutcome(outcome),
        ...(session && toldTimes(session, { startedAt, completedAt })),
        nurseId: nurse?.nurseId,
      };
      return { status, reason, seen: session && seenOf(session), ...done };
    },
    check: (typed) =>
      typed.status === 'completed' ? typedOutcomeErrors(typed, this.occasion()) : [],
    controls: { nurseId: 'nurse' },
    draft: () => (this.filled() ? `record ${this.sessionId()}` : undefined),
    send: (body, options) =>
      this.api.call(recordSession, { params: { id: this.sessionId() }, body }, options),
    done: () => {
      this.toasts.show(this.t().done);
      this.dialog.close(true);
    },
    explain: () => void this.session.reload(),
  });
}
