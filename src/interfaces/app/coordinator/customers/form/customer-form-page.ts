import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { FormGroup } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { updateCustomer } from '#types/contract/booking';
import { createCustomer, getCustomer } from '#types/contract/customers';
import { convertEnquiry, getEnquiry } from '#types/contract/enquiries';
import { type Customer, NewCustomer } from '#types/customers/customer';
import { serviceTypes } from '#types/sessions/service';
import { actionMessages } from '#shared/messages/core/actions';
import { formMessages } from '#shared/messages/core/forms';
import { termMessages } from '#shared/messages/core/terms';
import { customerFormMessages } from '#shared/messages/customers/form';
import { changedFieldMessages } from '#shared/messages/customers/history';
import { isAdultCare } from '#lib/customers/babies';
import { applyChanges, detailsOf } from '#lib/customers/details';
import { describeChanges } from '#lib/customers/field-changes';
import { formatPoint, readMapLink } from '#lib/customers/map-link';
import {
  customerChanges,
  mergeTyped,
  readCustomer,
  typeCustomer,
  typedCustomerErrors,
} from '#lib/customers/typed-customer';
import { Api } from '#services/device/api/api';
import { problemCodeOf } from '#services/device/api/api-failure';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DistrictField } from '#interfaces/app/ui/places/district-field';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { onceLoaded } from '../../booking/once-loaded';
import { EarlierEnquiries } from '../../enquiries/earlier-enquiries';
import { AddressRequests } from '../../requests/address-requests';
import { BabyFields } from './baby-fields';
import { customerControls } from './customer-controls';
import { DuplicatePhone } from './duplicate-phone';
import { injectLeftOverDraft } from './left-over-draft';

/** Adds a customer, or with `id` edits her. */
@Component({
  selector: 'app-customer-form-page',
  imports: [
    AddressRequests,
    BabyFields,
    CheckboxField,
    ChipsField,
    DistrictField,
    DuplicatePhone,
    EarlierEnquiries,
    Form,
    IonButton,
    IonCard,
    LoadState,
    NotesField,
    Notice,
    Page,
    SelectField,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './customer-form-page.html',
  styles: `
    ion-card {
      gap: 16px;
    }
    legend {
      margin-bottom: 8px;
      padding: 0;
    }
    app-notice {
      max-height: 20vh;
      overflow-y: auto;
    }
  `,
})
export class CustomerFormPage {
  readonly id = input<string>();
  /** The enquiry that a new customer takes the place of. */
  readonly enquiryId = input<string>();

  private readonly api = inject(Api);
  private readonly navigation = inject(Navigation);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  private readonly terms = injectMessages(termMessages);
  protected readonly t = injectMessages(customerFormMessages);
  protected readonly names = injectMessages(changedFieldMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly words = injectMessages(formMessages);
  protected readonly services = computed(() => choicesOf(serviceTypes, this.terms().services));

  protected readonly form = new FormGroup(customerControls());
  protected readonly typed = injectFormValue(this.form);
  protected readonly saved = injectLoader(async () => {
    const id = this.id();
    if (id) return { opened: await this.api.call(getCustomer, { params: { id } }) };
    const enquiryId = this.enquiryId();
    return enquiryId
      ? { enquiry: await this.api.call(getEnquiry, { params: { id: enquiryId } }) }
      : {};
  });
  protected readonly filled = onceLoaded(this.saved.value, ({ opened, enquiry }) => {
    if (enquiry) {
      const { motherName, phone, dueDate } = enquiry;
      this.form.patchValue({ motherName, phone, babyBirthDate: dueDate ?? '' });
    }
    if (opened) this.form.patchValue({ ...typeCustomer(opened, this.language()), opened });
  });
  protected readonly leftOver = injectLeftOverDraft(this.form);
  protected readonly theirChanges = signal<string[]>([]);
  /** The babies on record once a nurse has the family. None of them can be taken off the list. */
  protected readonly keptBabies = computed(() => {
    const { opened } = this.typed();
    return opened && opened.status !== 'open' ? opened.otherBabies.length + 1 : 0;
  });
  protected readonly babyCounts = computed(() =>
    this.t()
      .babyCounts.map((label, index) => ({ value: index + 1, label }))
      .filter(({ value }) => value >= this.keptBabies()),
  );
  protected readonly adult = computed(() => isAdultCare(this.typed().service));

  private readonly link = computed(() => readMapLink(this.typed().mapLink));
  protected readonly mapErrors = computed(() => ({
    coordinates: this.t().mapProblems[this.link().problem ?? 'no_coordinates'],
  }));
  protected readonly mapHint = computed(() => {
    const link = this.link();
    return link.problem ? this.t().mapLinkHint : this.t().pinned(formatPoint(link.point));
  });
  /** The address has changed under the old coordinates. */
  protected readonly pinInDoubt = computed(() => {
    const { opened, ...typed } = this.typed();
    if (!opened || this.link().problem) return false;
    return applyChanges(detailsOf(opened), readCustomer(typed)).lat === null;
  });

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewCustomer,
    toInput: readCustomer,
    check: typedCustomerErrors,
    controls: { ward: 'district', lat: 'mapLink', lng: 'mapLink' },
    draft: () => (this.filled() ? `customer ${this.id() ?? this.enquiryId() ?? 'new'}` : undefined),
    restore: (draft) => this.leftOver.restore(draft),
    send: (body, options) => this.send(body, options),
    done: (customer) => this.leave(customer),
    explain: ({ code }) => (code === 'stale' ? this.t().stale : undefined),
  });

  private async send(details: NewCustomer, options: SendOptions): Promise<Customer> {
    const { opened, keepCoordinates } = this.typed();
    const enquiryId = this.enquiryId();
    if (enquiryId)
      return this.api.call(convertEnquiry, { params: { id: enquiryId }, body: details }, options);
    if (!opened) return this.api.call(createCustomer, { body: details }, options);
    const params = { id: opened.id };
    try {
      const body = { ...details, keepCoordinates, version: opened.version };
      return await this.api.call(updateCustomer, { params, body }, options);
    } catch (error) {
      if (problemCodeOf(error) === 'stale')
        this.catchUp(opened, await this.api.call(getCustomer, { params }));
      throw error;
    }
  }

  private catchUp(opened: Customer, latest: Customer): void {
    const language = this.language();
    const merged = mergeTyped(
      typeCustomer(opened, language),
      this.typed(),
      typeCustomer(latest, language),
    );
    this.form.patchValue({ ...merged, opened: latest });
    this.theirChanges.set(describeChanges(customerChanges(opened, latest), language));
  }

  private async leave({ id }: Customer): Promise<void> {
    const url = `/coordinator/customers/${id}`;
    if (!this.id()) return this.navigation.replace(`${url}?book=1`);
    this.toasts.show(this.actions().saved);
    await this.navigation.back(url);
  }
}
