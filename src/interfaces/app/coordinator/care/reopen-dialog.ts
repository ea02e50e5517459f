import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { reopenSession } from '#types/contract/care';
import type { Session } from '#types/sessions/session';
import { reopeningMessages } from '#shared/messages/care/reopening';
import { Api } from '#services/device/api/api';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { SessionTitlePipe } from '../booking/dialogs/session-title-pipe';

const nextSteps = ['keep', 'move', 'cancel', 'record'] as const;
type NextStep = (typeof nextSteps)[number];

/** Undoes the start or the result of some sessions. For one, it closes with what to do to it next. */
@Component({
  selector: 'app-reopen-dialog',
  imports: [ChipsField, Dialog, Form, NotesField, Notice, SessionTitlePipe, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog
      [heading]="only() ? t().heading : t().headingMany(sessions().length)"
      [subheading]="only() | sessionTitle"
    >
      <form [appForm]="saving">
        <p class="muted">{{ t().text }}</p>
        @if (only()?.makeUp === 'booked') {
          <app-notice tone="amber">{{ t().makeUp }}</app-notice>
        }
        <app-notes-field
          [control]="form.controls.reason"
          [label]="t().reason"
          [phrases]="t().reasons"
        />
        @if (only()) {
          <app-chips-field
            [control]="form.controls.next"
            [label]="t().next"
            [choices]="choices()"
          />
        }
      </form>
      <app-submit footer [submission]="saving">{{ t().confirm }}</app-submit>
    </app-dialog>
  `,
})
export class ReopenDialog {
  readonly sessions = input.required<readonly Session[]>();

  readonly dialog = inject<DialogRef<NextStep>>(DialogRef);
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  /** So that a second try takes up where the first one failed. */
  private readonly reopened = new Map<string, Session>();

  protected readonly t = injectMessages(reopeningMessages);
  protected readonly only = computed(() =>
    this.sessions().length === 1 ? this.sessions()[0] : undefined,
  );
  protected readonly choices = computed(() => choicesOf(nextSteps, this.t().nextSteps));
  protected readonly form = inject(NonNullableFormBuilder).group({
    reason: '',
    next: 'keep' as NextStep,
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: reopenSession.body,
    send: ({ reason }, options) => this.reopenAll(reason, options),
    done: () => {
      const lostNurse = this.sessions().some(
        ({ id, nurseId }) => this.reopened.get(id)?.nurseId !== nurseId,
      );
      this.toasts.show(lostNurse ? this.t().unassigned : this.t().done(this.reopened.size));
      this.dialog.close(this.form.controls.next.value);
    },
    explain: ({ code }) =>
      code === 'stale' || code === 'wrong_status' ? this.t().changed : undefined,
  });

  private async reopenAll(reason: string, { idempotencyKey }: SendOptions): Promise<void> {
    for (const { id, status: seenStatus } of this.sessions()) {
      if (this.reopened.has(id)) continue;
      const request = { params: { id }, body: { reason, seenStatus } };
      const options = { idempotencyKey: `${idempotencyKey}-${id}` };
      this.reopened.set(id, await this.api.call(reopenSession, request, options));
    }
  }
}
