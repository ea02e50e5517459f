import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { getCompany, updateCompany } from '#types/contract/company';
import { settingsMessages } from '#shared/messages/company/settings';
import { actionMessages } from '#shared/messages/core/actions';
import { doorMessages } from '#shared/messages/door/door';
import { HO_CHI_MINH_CITY } from '#shared/places/districts';
import { provinces } from '#shared/places/provinces';
import { Api } from '#services/device/api/api';
import { CompanyStore } from '#services/device/company/company-store';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { DistrictField } from '#interfaces/app/ui/places/district-field';
import { injectEditedRecord } from '#interfaces/app/ui/saving/edited-record';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const provinceChoices = [...provinces]
  .map(([value, label]) => ({ value, label }))
  .sort(
    (a, b) =>
      Number(b.value === HO_CHI_MINH_CITY) - Number(a.value === HO_CHI_MINH_CITY) ||
      a.label.localeCompare(b.label, 'vi'),
  );

@Component({
  selector: 'app-company-page',
  imports: [
    CheckboxField,
    ChipsField,
    DistrictField,
    Form,
    LoadState,
    Page,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().editCompany">
      <app-load-state [loader]="company" />
      @if (company.value()) {
        <form [appForm]="saving">
          <app-text-field kind="name" [control]="form.controls.name" [label]="t().name" />
          <app-text-field
            kind="phone"
            [control]="form.controls.officePhone"
            [label]="t().officePhone"
            [hint]="t().officePhoneHint"
          />
          <app-text-field
            kind="integer"
            [control]="form.controls.rejectedApplicationDays"
            [label]="t().retention"
            [unit]="t().dayUnit"
            [errors]="{ invalid: t().retentionRange, out_of_range: t().retentionRange }"
          />
          <app-district-field
            [control]="form.controls.districts"
            [label]="t().districts"
            [hint]="t().districtsHint"
            [placeholder]="t().everyDistrict"
            [wholeProvinces]="typed().provinces"
          />
          <app-checkbox-field
            [control]="form.controls.checkLocation"
            [label]="doorWords().checkLocation"
            [hint]="doorWords().checkLocationHint"
          />
          <app-chips-field
            [control]="form.controls.provinces"
            [label]="t().provinces"
            [hint]="t().provincesHint"
            [choices]="provinceChoices"
          />
        </form>
      }
      <app-submit footer icon="check" [submission]="saving" [disabled]="!company.value()" />
    </app-page>
  `,
})
export class CompanyPage {
  private readonly api = inject(Api);
  private readonly store = inject(CompanyStore);
  private readonly toasts = inject(Toasts);
  private readonly navigation = inject(Navigation);
  private readonly actions = injectMessages(actionMessages);
  protected readonly t = injectMessages(settingsMessages);
  protected readonly doorWords = injectMessages(doorMessages);
  protected readonly provinceChoices = provinceChoices;

  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    officePhone: '',
    rejectedApplicationDays: '',
    checkLocation: false,
    provinces: [[] as string[]],
    districts: [[] as string[]],
  });
  protected readonly typed = injectFormValue(this.form);
  protected readonly company = injectLoader(() => this.api.call(getCompany));
  private readonly edited = injectEditedRecord(this.form, this.company, (company) => ({
    ...company,
    rejectedApplicationDays: String(company.rejectedApplicationDays),
  }));

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: updateCompany.body,
    toInput: ({ rejectedApplicationDays: days, ...value }) => ({
      ...value,
      // Digits only: read as a decimal, "1.000" days would become one.
      rejectedApplicationDays: /^\s*\d+\s*$/.test(days) ? Number(days) : days,
      version: this.edited.version(),
    }),
    draft: () => this.edited.draftName('company'),
    send: (body, options) => this.api.call(updateCompany, { body }, options),
    done: async (company) => {
      await this.store.set(company);
      this.toasts.show(this.actions().saved);
      await this.navigation.back('/coordinator/settings');
    },
    catchUp: () => this.edited.catchUp(),
    explain: ({ code }) => (code === 'stale' ? this.t().stale : undefined),
  });
}
