import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { ContractTransition } from '#types/applications/application';
import { type Kit, kits } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { Clock } from '#services/device/core/clock';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { TransitionDialog } from './transition-dialog';

@Component({
  selector: 'app-contract-dialog',
  imports: [ChipsField, DateField, Dialog, Form, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().actions.contracted" [subheading]="application().fullName">
      <form [appForm]="saving">
        <app-date-field [control]="form.controls.contractDate" [label]="t().contractDate" />
        <app-chips-field [control]="form.controls.kits" [label]="t().kits" [choices]="kits()" />
        <p class="muted">{{ t().contractEffect }}</p>
      </form>
      <app-submit footer icon="check" [submission]="saving">{{ t().saveContract }}</app-submit>
    </app-dialog>
  `,
})
export class ContractDialog extends TransitionDialog {
  private readonly toasts = inject(Toasts);
  private readonly trade = injectMessages(termMessages);

  protected readonly kits = computed(() => choicesOf(kits, this.trade().kits));
  protected readonly form = inject(NonNullableFormBuilder).group({
    contractDate: inject(Clock).today(),
    kits: [[] as Kit[]],
  });
  protected readonly saving = injectSubmission({
    ...this.transition,
    form: this.form,
    draft: () => `contract.${this.application().id}`,
    schema: ContractTransition,
    toInput: (typed) => ({ ...typed, status: 'contracted' }),
    done: ({ fullName }) => {
      this.toasts.show(this.t().hired(fullName));
      this.dialog.close();
    },
  });
}
