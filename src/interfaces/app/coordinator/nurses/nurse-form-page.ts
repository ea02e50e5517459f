import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { addNurse, getNurse, updateNurse } from '#types/contract/nurses';
import { everyWeekday } from '#types/core/fields';
import type { Problem } from '#types/core/problem';
import { type Hours, NewNurse, type NurseProfile } from '#types/nurses/nurse';
import { type Kit, kits, type ServiceType, serviceTypes } from '#types/sessions/service';
import { accessMessages } from '#shared/messages/accounts/access';
import { actionMessages } from '#shared/messages/core/actions';
import { termMessages } from '#shared/messages/core/terms';
import { credentialMessages } from '#shared/messages/nurses/credentials';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { WeekdaysField } from '#interfaces/app/ui/fields/weekdays-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { HoursField } from '#interfaces/app/ui/nurses/hours-field';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { DistrictField } from '#interfaces/app/ui/places/district-field';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { injectEditedRecord } from '#interfaces/app/ui/saving/edited-record';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectHandOverCode } from '../accounts/hand-over-code';
import { NumberHolderButton } from '../accounts/number-holder-button';

type Saved = NurseProfile & { signInCode?: string | null };

/** Adds a nurse, or with an `id` edits her profile. */
@Component({
  selector: 'app-nurse-form-page',
  imports: [
    ChipsField,
    DateField,
    DistrictField,
    Form,
    HoursField,
    LoadState,
    NumberHolderButton,
    Page,
    SubmitButton,
    TextField,
    WeekdaysField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './nurse-form-page.html',
})
export class NurseFormPage {
  readonly id = input<string>();

  private readonly api = inject(Api);
  private readonly navigation = inject(Navigation);
  private readonly toasts = inject(Toasts);
  private readonly handOverCode = injectHandOverCode();
  private readonly terms = injectMessages(termMessages);
  private readonly access = injectMessages(accessMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly t = injectMessages(rosterMessages);
  protected readonly credentials = injectMessages(credentialMessages);
  protected readonly skills = computed(() => choicesOf(serviceTypes, this.terms().shortServices));
  protected readonly kits = computed(() => choicesOf(kits, this.terms().kits));

  protected readonly form = inject(NonNullableFormBuilder).group({
    fullName: '',
    phone: '',
    districts: [[] as string[]],
    skills: [[] as ServiceType[]],
    availableDays: [[...everyWeekday]],
    availableHours: [null as Hours | null],
    contractDate: inject(Clock).today(),
    kits: [[] as Kit[]],
    licenceNumber: '',
    licenceExpiresOn: '',
  });
  protected readonly nurse = injectLoader(async () => {
    const id = this.id();
    return id ? this.api.call(getNurse, { params: { id } }) : null;
  });
  private readonly edited = injectEditedRecord(this.form, this.nurse, (nurse) => ({
    ...nurse,
    licenceNumber: nurse.licenceNumber ?? '',
    licenceExpiresOn: nurse.licenceExpiresOn ?? '',
  }));

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewNurse,
    toInput: (typed) => ({ ...typed, licenceExpiresOn: typed.licenceExpiresOn || null }),
    draft: () => (this.id() ? this.edited.draftName(`nurse.${this.id()}`) : 'new-nurse'),
    send: (body, options) => this.send(body, options),
    done: (nurse) => this.finish(nurse),
    catchUp: () => this.edited.catchUp(),
    explain: (problem) => this.explain(problem),
  });

  private send(body: NewNurse, options: SendOptions): Promise<Saved> {
    const id = this.id();
    if (!id) return this.api.call(addNurse, { body }, options);
    const changes = { ...body, version: this.edited.version() };
    return this.api.call(updateNurse, { params: { id }, body: changes }, options);
  }

  private async finish({ userId: id, fullName: name, phone, signInCode }: Saved): Promise<void> {
    if (this.id()) {
      this.toasts.show(this.actions().saved);
      await this.navigation.back(`/coordinator/nurses/${id}`);
    } else {
      await this.navigation.replace(`/coordinator/nurses/${id}`);
      await this.handOverCode({ id, name, phone, signInCode });
    }
  }

  private explain({ code }: Problem): string | undefined {
    if (code === 'duplicate') return this.access().taken;
    return code === 'stale' ? this.t().stale : undefined;
  }
}
