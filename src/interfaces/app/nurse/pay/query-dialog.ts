import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { requiredText } from '#types/core/fields';
import type { PayLine } from '#types/pay/payslip';
import { limits } from '#shared/limits';
import { actionMessages } from '#shared/messages/core/actions';
import { ownPayMessages } from '#shared/messages/pay/own';
import { describeLine } from '#lib/pay/describe';
import { CompanyStore } from '#services/device/company/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

const Query = z.object({ question: requiredText(limits.lineLength) });

/** Asks the office about a line, through the outbox. A request is about a session, so other lines take a call. */
@Component({
  selector: 'app-query-dialog',
  imports: [CallButton, DayPipe, Dialog, Form, NotesField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().query" [subheading]="described().title + ' · ' + (line().at | day)">
      @if (line().sessionId) {
        <p class="muted numeric">{{ described().workings.join(' · ') }}</p>
        <form [appForm]="saving">
          <app-notes-field
            [control]="form.controls.question"
            [label]="t().question"
            [phrases]="t().phrases"
          />
        </form>
      } @else {
        <p>{{ t().callAbout }}</p>
        <app-call-button look="main" [phone]="officePhone()">{{
          actions().callOffice
        }}</app-call-button>
      }
      @if (line().sessionId) {
        <app-submit footer [submission]="saving">{{ t().send }}</app-submit>
      }
    </app-dialog>
  `,
})
export class QueryDialog {
  readonly line = input.required<PayLine>();
  readonly dialog = inject<DialogRef<void>>(DialogRef);

  private readonly outbox = inject(Outbox);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly t = injectMessages(ownPayMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly described = computed(() => describeLine(this.line(), this.language()));
  protected readonly form = inject(NonNullableFormBuilder).group({ question: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: Query,
    draft: () => `pay-query.${this.line().sessionId}`,
    send: async ({ question }) => {
      const { sessionId: id, service, at: startAt, working } = this.line();
      if (!id || !service) return;
      const unknown = { customerId: '', number: 0, total: 0, startedAt: null };
      await this.outbox.ask(
        { ...unknown, id, service, startAt, durationMin: working?.minutes ?? 0 },
        { kind: 'other', note: this.t().note(question) },
      );
    },
    done: () => {
      this.toasts.show(this.t().sent);
      this.dialog.close();
    },
  });
}
