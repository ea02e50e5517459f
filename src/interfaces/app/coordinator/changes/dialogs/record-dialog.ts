import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { outcomeControls, textControl } from '#interfaces/app/ui/care/form/outcome-controls';
import { OutcomeFields } from '#interfaces/app/ui/care/form/outcome-fields';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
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
import { readOutcome, typedOutcomeErrors } from '#lib/care/typed-outcome';
import { proxyRefusal } from '#lib/desk/changes/proxy-report';
import { seenOf } from '#lib/desk/changes/requests';
import type { ChosenNurse } from '#lib/desk/changes/rows';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/clock';
import { termMessages } from '#shared/messages/common/terms';
import { recordMessages } from '#shared/messages/coordinator/changes';
import { ProxyReport } from '#types/sessions/change';
import { recordSession } from '#types/contract/sessions/changes';
import { loadVisit } from '../family';
import { NurseField } from '../nurse-field';
import { onceLoaded } from '../once-loaded';
import { VisitTitlePipe } from './visit-title-pipe';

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
    VisitTitlePipe,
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
    choicesOf(ProxyReport.shape.status.options, this.terms().sessionStatuses),
  );

  protected readonly form = new FormGroup({
    ...outcomeControls(),
    status: new FormControl<ProxyReport['status']>('completed', { nonNullable: true }),
    nurse: new FormControl<ChosenNurse | null>(null),
    reason: textControl(),
  });
  protected readonly status = injectFormValue(this.form.controls.status);
  protected readonly visit = injectLoader(() => loadVisit(this.api, this.sessionId()));
  protected readonly refusal = computed(() => {
    const session = this.visit.value()?.session;
    if (!session) return null;
    const planned = { status: session.status, startAt: Date.parse(session.startAt) };
    return proxyRefusal(planned, this.status(), this.clock.now());
  });
  private readonly filled = onceLoaded(this.visit.value, () => {
    if (this.refusal() === 'too_early') this.form.patchValue({ status: 'missed' });
  });

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: ProxyReport,
    toInput: ({ status, reason, nurse, ...outcome }) => {
      const session = this.visit.value()?.session;
      const done = status === 'completed' && { ...readOutcome(outcome), nurseId: nurse?.nurseId };
      return { status, reason, seen: session && seenOf(session), ...done };
    },
    check: (typed) => (typed.status === 'completed' ? typedOutcomeErrors(typed) : []),
    controls: { nurseId: 'nurse' },
    draft: () => (this.filled() ? `record ${this.sessionId()}` : undefined),
    send: (body, options) =>
      this.api.call(recordSession, { params: { id: this.sessionId() }, body }, options),
    done: () => {
      this.toasts.show(this.t().done);
      this.dialog.close(true);
    },
    explain: () => void this.visit.reload(),
  });
}
