import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  linkedSignal,
  signal,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { FormControl, NonNullableFormBuilder } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { UrgentCall } from '#types/booking/urgent';
import { listCustomers } from '#types/contract/customers';
import { bookUrgentCall, listArrivals } from '#types/contract/urgent-calls';
import { AnyPhone, ClockTime } from '#types/core/fields';
import type { FieldError } from '#types/core/problem';
import type { Customer } from '#types/customers/customer';
import { type ServiceType, serviceTypes } from '#types/sessions/service';
import { Duration } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { previewMessages } from '#shared/messages/booking/preview';
import { urgentMessages } from '#shared/messages/booking/urgent';
import { termMessages } from '#shared/messages/core/terms';
import { customerFormMessages } from '#shared/messages/customers/form';
import { changedFieldMessages } from '#shared/messages/customers/history';
import { isAdultCare } from '#lib/customers/babies';
import { earliestOfferStart, urgentStart } from '#lib/offers/urgent';
import { usualMinutes } from '#lib/packages/typed-package';
import { formatClock } from '#lib/text/format/dates';
import { toIso } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { DurationField } from '../times/duration-field';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { TimeField } from '#interfaces/app/ui/fields/time-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DistrictField } from '#interfaces/app/ui/places/district-field';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission, type Submission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import { ClockPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DeskNames } from '../../nurses/desk-names';
import { ArrivalList, PUBLISH } from './arrival-list';

const USUAL_SERVICE: ServiceType = 'duct_clearing';
const KNOWN_LISTED = 3;
const POLL = { everyMs: 60_000 };
const callerFields = ['motherName', 'phone', 'address', 'district'];

/** One session today, for a family that is on the line: given to whoever can come first, or published. */
@Component({
  selector: 'app-urgent-page',
  imports: [
    DurationField,
    AddressPipe,
    ArrivalList,
    CallButton,
    CheckboxField,
    ClockPipe,
    DistrictField,
    Form,
    IconLine,
    IonButton,
    IonCard,
    LoadState,
    Notice,
    Page,
    PhonePipe,
    SelectField,
    SubmitButton,
    TextField,
    TimeField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './urgent-page.html',
})
export class UrgentPage {
  private readonly api = inject(Api);
  private readonly now = inject(Clock).now;
  private readonly deskNames = inject(DeskNames);
  private readonly navigation = inject(Navigation);
  private readonly toasts = inject(Toasts);
  private readonly terms = injectMessages(termMessages);
  protected readonly t = injectMessages(urgentMessages);
  protected readonly words = injectMessages(previewMessages);
  protected readonly names = injectMessages(changedFieldMessages);
  protected readonly formWords = injectMessages(customerFormMessages);
  protected readonly range = limits.sessionMinutes;
  protected readonly services = computed(() => choicesOf(serviceTypes, this.terms().services));

  protected readonly form = inject(NonNullableFormBuilder).group({
    phone: '',
    motherName: '',
    address: '',
    district: '',
    ward: new FormControl<string | null>(null),
    consent: false,
    service: new FormControl<ServiceType>(USUAL_SERVICE, { nonNullable: true }),
    clock: '',
    durationMin: String(usualMinutes[USUAL_SERVICE]),
  });
  private readonly typed = injectFormValue(this.form);
  /** One who is on record. She stays out of the form, and so out of its draft. */
  protected readonly customer = signal<Customer | null>(null);
  protected readonly adult = computed(() => isAdultCare(this.typed().service));

  private readonly phone = computed(() => AnyPhone.safeParse(this.typed().phone).data);
  protected readonly known = injectLoader(async () => {
    const query = { phone: this.phone(), limit: KNOWN_LISTED };
    return query.phone ? (await this.api.call(listCustomers, { query })).items : [];
  });

  protected readonly question = computed(
    () => {
      const [known, { district, ward, service }] = [this.customer(), this.typed()];
      const durationMin = Duration.safeParse(Number(this.typed().durationMin)).data;
      const where = known ? { customerId: known.id } : district && { place: { district, ward } };
      return where && durationMin ? { ...where, service, durationMin } : undefined;
    },
    { equal: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
  );
  protected readonly arrivals = injectLoader(async () => {
    const body = this.question();
    return body && (await this.api.call(listArrivals, { body })).items;
  }, POLL);
  protected readonly waiting = computed(() => !!this.question() && this.arrivals.loading());

  /** Her own choice, which lapses with the question that it answered. */
  private readonly picked = linkedSignal({
    source: this.question,
    computation: (): string | undefined => undefined,
  });
  protected readonly arrival = computed(() => {
    const arrivals = this.arrivals.value() ?? [];
    if (this.picked() === PUBLISH) return undefined;
    return arrivals.find(({ nurseId }) => nurseId === this.picked()) ?? arrivals[0];
  });
  protected readonly chosen = computed(() => this.arrival()?.nurseId ?? PUBLISH);
  protected readonly nurseName = computed(() => {
    const arrival = this.arrival();
    return arrival ? this.deskNames.short(arrival.nurseId, arrival.nurseName) : '';
  });

  /** No typed time may be earlier. */
  protected readonly soonest = computed(() => this.arrival()?.arriveAt ?? toIso(this.now()));
  protected readonly confirmation = computed(() => {
    if (!this.arrivals.value()) return this.t().heading;
    const clock = formatClock(this.startAt(this.typed().clock));
    return this.arrival() ? this.t().assign(this.nurseName(), clock) : this.t().publishFor(clock);
  });

  /** A call whose reply was lost is sent again as it was, though its nurse may now look busy. */
  private unanswered: UrgentCall | undefined;
  protected readonly saving: Submission = injectSubmission({
    form: this.form,
    schema: UrgentCall,
    toInput: ({ clock, durationMin, ...customer }) =>
      this.unanswered ?? {
        ...(this.customer() ? { customerId: this.customer()?.id } : { customer }),
        session: {
          service: customer.service,
          startAt: toIso(this.startAt(clock)),
          durationMin: Number(durationMin) || 0,
        },
        nurseId: this.arrival()?.nurseId ?? null,
      },
    check: ({ clock }) => (this.unanswered ? [] : this.clockErrors(clock)),
    controls: {
      ...Object.fromEntries(callerFields.map((name) => [`customer.${name}`, name])),
      'session.startAt': 'clock',
      'session.durationMin': 'durationMin',
    },
    draft: () => 'urgent call',
    // The next caller may be another, whose consent has not been asked.
    restore: (draft) => this.form.patchValue({ ...draft, consent: false }),
    send: (body, options) => this.send(body, options),
    done: ({ id }) => this.navigation.replace(`/coordinator/customers/${id}`),
    explain: () => {
      this.unanswered = undefined;
      void this.arrivals.reload();
      return undefined;
    },
  });

  constructor() {
    const { service, durationMin } = this.form.controls;
    this.form.valueChanges
      .pipe(takeUntilDestroyed())
      .subscribe(() => (this.unanswered = undefined));
    service.valueChanges.pipe(takeUntilDestroyed()).subscribe((chosen) => {
      if (service.dirty && !durationMin.dirty) durationMin.setValue(String(usualMinutes[chosen]));
    });
  }

  protected pick(choice: string): void {
    this.picked.set(choice);
    this.form.updateValueAndValidity();
  }

  protected use(customer: Customer | null): void {
    this.customer.set(customer);
    this.form.updateValueAndValidity();
  }

  private startAt(clock: string): number {
    const arriveAt = this.arrival()?.arriveAt;
    const earliest = arriveAt ? Date.parse(arriveAt) : earliestOfferStart(this.now());
    return urgentStart(earliest, ClockTime.safeParse(clock).data);
  }

  private clockErrors(clock: string): FieldError[] {
    if (clock && !ClockTime.safeParse(clock).success) return [{ field: 'clock', code: 'invalid' }];
    const isTooEarly = this.startAt(clock) < Date.parse(this.soonest());
    return isTooEarly ? [{ field: 'clock', code: 'out_of_range' }] : [];
  }

  private async send(body: UrgentCall, options: SendOptions): Promise<Customer> {
    const [t, name] = [this.t(), this.nurseName()];
    this.unanswered = body;
    const customer = await this.api.call(bookUrgentCall, { body }, options);
    this.toasts.show(
      body.nurseId ? t.assigned(name, formatClock(body.session.startAt)) : t.published,
    );
    return customer;
  }
}
