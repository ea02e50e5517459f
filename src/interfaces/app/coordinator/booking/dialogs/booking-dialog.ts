import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { FormControl, NonNullableFormBuilder } from '@angular/forms';
import type { ScheduleChange, SessionEdit } from '#types/booking/change';
import { applyChange } from '#types/contract/booking';
import { listNamedPackages } from '#types/contract/named-packages';
import type { NamedPackage } from '#types/packages/named-package';
import { type ServiceType, serviceTypes } from '#types/sessions/service';
import type { Session } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { bookingMessages } from '#shared/messages/booking/changes';
import { previewMessages } from '#shared/messages/booking/preview';
import { termMessages } from '#shared/messages/core/terms';
import { givenPrices, readPricing } from '#lib/billing/typed-pricing';
import { type ChosenNurse, questionAbout, turnOf } from '#lib/booking/rows';
import {
  adding,
  closuresSkipped,
  packageAfter,
  patternsOf,
  startOf,
  TypedPackage,
  usualMinutes,
  usualPackage,
} from '#lib/packages/typed-package';
import { followingPartErrors, typePart } from '#lib/packages/typed-parts';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { askingIfLarge } from '#interfaces/app/ui/billing/large-amounts';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { WeekdaysField } from '#interfaces/app/ui/fields/weekdays-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectPricingControls, PricingFields } from '../../billing/pricing-fields';
import { NamedPackageField } from '../../packages/named-package-field';
import { fillParts, PartFields, partsArray } from '../../packages/part-fields';
import { Alternates } from '../alternates';
import {
  type CustomerSchedule,
  loadCustomerSchedule,
  loadSessionInSchedule,
  type Rhythms,
  withRhythms,
} from '../customer-schedule';
import { NurseField } from '../nurse-field';
import { onceLoaded } from '../once-loaded';
import { injectPreview } from '../preview/preview';
import { PreviewList } from '../preview/preview-list';
import { PreviewSubmit } from '../preview/preview-submit';
import { FreeTimes } from '../times/free-times';
import { TimingFields } from '../times/timing-fields';
import { TwoPanes } from './two-panes';

export type BookingRequest =
  { kind: 'book'; customerId: string } | { kind: 'extend' | 'makeUp'; sessionId: string };

const staffings = ['offer', 'assign', 'later'] as const;
type Staffing = (typeof staffings)[number];

type Loaded = CustomerSchedule & Rhythms & { session?: Session; namedPackages: NamedPackage[] };

/** Adds a single visit, a package, more visits to a package, or a make-up. */
@Component({
  selector: 'app-booking-dialog',
  imports: [
    Alternates,
    ChipsField,
    Dialog,
    Form,
    FreeTimes,
    LoadState,
    NamedPackageField,
    Notice,
    NurseField,
    PartFields,
    PreviewList,
    PreviewSubmit,
    PricingFields,
    SelectField,
    TextField,
    TimingFields,
    TwoPanes,
    WeekdaysField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './booking-dialog.html',
  styles: `
    .what {
      display: flex;
      flex-wrap: wrap;
      gap: 12px 8px;
    }
    .what > :first-child {
      flex: 4 1 11rem;
    }
    .what > :last-child {
      flex: 1 1 4.5rem;
    }
  `,
})
export class BookingDialog {
  readonly request = input.required<BookingRequest>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly toasts = inject(Toasts);
  private readonly terms = injectMessages(termMessages);
  private readonly nurseField = viewChild(NurseField);
  protected readonly t = injectMessages(bookingMessages);
  protected readonly words = injectMessages(previewMessages);
  protected readonly maxCount = limits.sessionsPerRequest;
  protected readonly services = computed(() => choicesOf(serviceTypes, this.terms().services));
  protected readonly staffings = computed(() => {
    // An open offer covers every visit that has no nurse, so none can be held back from it.
    const onOffer = Boolean(this.schedule.value()?.customer.openOfferId);
    const possible = staffings.filter((staffing) => !onOffer || staffing !== 'later');
    return choicesOf(possible, this.t().staffings);
  });

  protected readonly form = inject(NonNullableFormBuilder).group({
    service: new FormControl<ServiceType>('newborn_bath', { nonNullable: true }),
    namedPackageId: new FormControl<string | null>(null),
    parts: partsArray(),
    count: '',
    day: '',
    clock: '',
    durationMin: '',
    weekdays: new FormControl<number[]>([], { nonNullable: true }),
    staffing: new FormControl<Staffing>('offer', { nonNullable: true }),
    nurse: new FormControl<ChosenNurse | null>(null),
    pricing: injectPricingControls(),
  });
  protected readonly typed = injectFormValue(this.form);
  protected readonly schedule = injectLoader(() => this.load(this.request()));
  protected readonly filled = onceLoaded(this.schedule.value, (loaded) => this.fill(loaded));

  private readonly plan = computed(() =>
    followingPartErrors(this.typed()).length > 0
      ? undefined
      : TypedPackage.safeParse(this.typed()).data,
  );
  protected readonly nurse = computed(() =>
    this.typed().staffing === 'assign' ? this.typed().nurse : null,
  );
  protected readonly alternates = signal<readonly ChosenNurse[]>([]);
  protected readonly single = computed(() =>
    [this.typed(), ...this.typed().parts].every(({ count }) => Number(count) === 1),
  );
  protected readonly named = computed(() => this.namedPackage(this.typed().namedPackageId));
  protected readonly preview = injectPreview(
    this.schedule,
    () => ({
      changes: this.propose(),
      nurse: this.nurse(),
      alternates: this.alternates(),
    }),
    (sessions) => givenPrices(this.typed().pricing.price, sessions, this.named()?.parts ?? []),
  );
  protected readonly money = computed(() =>
    readPricing(this.typed().pricing, this.preview.quote()),
  );
  protected readonly question = computed(() =>
    questionAbout(
      this.schedule.value()?.customer.id ?? '',
      turnOf(this.preview.rows(), 0, this.alternates().length + 1),
    ),
  );
  protected readonly skippedClosures = computed(() =>
    closuresSkipped(this.typed(), this.preview.rows(), this.schedule.value()?.closures ?? [])
      .map((closure) => closure.name)
      .join(', '),
  );
  /** Why these visits cannot be published. */
  protected readonly unpublishable = computed(() => {
    const { included, mayPublish, overlapsItself } = this.preview;
    if (this.typed().staffing !== 'offer' || included().every((row) => row.nurseId)) return null;
    if (!mayPublish()) return this.t().allPast;
    return overlapsItself() ? this.words().overlapsItself : null;
  });

  protected readonly saving = askingIfLarge(
    injectSubmission({
      form: this.form,
      schema: TypedPackage,
      check: (typed) => [
        ...followingPartErrors(typed),
        ...readPricing(typed.pricing, this.preview.quote()).errors.map(({ field, code }) => ({
          field: `pricing.${field}`,
          code,
        })),
        ...(typed.staffing === 'assign' && !typed.nurse
          ? [{ field: 'nurse', code: 'required' as const }]
          : []),
      ],
      restore: (draft) => {
        // A draft from 1.0.0 has no list of parts.
        fillParts(this.form.controls.parts, draft.parts ?? []);
        this.form.patchValue(draft);
      },
      draft: () => {
        const request = this.request();
        return this.filled() && request.kind === 'book'
          ? `booking ${request.customerId}`
          : undefined;
      },
      send: (plan, options) =>
        this.send(patternsOf(plan, this.schedule.value()?.session?.packageId), options),
      done: (message) => {
        this.toasts.show(message);
        this.dialog.close(true);
      },
      explain: () => void this.preview.loader.reload(),
    }),
    () => {
      const { price, adjustment, deposit } = this.typed().pricing;
      return [price, adjustment, deposit];
    },
  );

  constructor() {
    const { service, durationMin, staffing, nurse, namedPackageId } = this.form.controls;
    namedPackageId.valueChanges.pipe(takeUntilDestroyed()).subscribe((id) => this.takeParts(id));
    service.valueChanges.pipe(takeUntilDestroyed()).subscribe((chosen) => {
      if (service.dirty && !durationMin.dirty) durationMin.setValue(String(usualMinutes[chosen]));
    });
    staffing.valueChanges.pipe(takeUntilDestroyed()).subscribe((chosen) => {
      if (staffing.dirty && chosen === 'assign' && !nurse.value) void this.nurseField()?.pick();
    });
  }

  private namedPackage(id: string | null): NamedPackage | undefined {
    return this.schedule.value()?.namedPackages.find((named) => named.id === id);
  }

  private takeParts(namedPackageId: string | null): void {
    const [first, ...rest] = this.namedPackage(namedPackageId)?.parts.map(typePart) ?? [];
    if (!first) return;
    this.form.patchValue(first);
    fillParts(this.form.controls.parts, rest);
  }

  private async load(request: BookingRequest): Promise<Loaded> {
    const { api } = this;
    const schedule = withRhythms<CustomerSchedule>(
      api,
      request.kind === 'book'
        ? loadCustomerSchedule(api, request.customerId)
        : loadSessionInSchedule(api, request.sessionId),
    );
    const named = request.kind === 'book' ? api.all(listNamedPackages) : [];
    const [loaded, namedPackages] = await Promise.all([schedule, named]);
    return { ...loaded, namedPackages };
  }

  private fill({ customer, sessions, session, packages, closures }: Loaded): void {
    const { nurseId, nurseName } = customer;
    const today = this.clock.today();
    const single = this.request().kind !== 'extend';
    const bought = packages.find(({ id }) => id === session?.packageId) ?? packages.at(-1);
    // A make-up is like the visit that was missed, even where that was not like its package.
    const missed = single &&
      session && { time: startOf(session).clock, durationMin: session.durationMin };
    const model = bought && { ...bought, ...missed };
    // A package has one service.
    if (session) this.form.controls.service.disable();
    this.form.patchValue({
      ...(model
        ? packageAfter(model, sessions, { today, closures, single })
        : usualPackage(customer.service, today, customer.dueDate)),
      staffing: nurseId ? 'assign' : 'offer',
      nurse: nurseId ? { nurseId, nurseName } : null,
    });
  }

  private propose(): SessionEdit[] {
    const [plan, schedule] = [this.plan(), this.schedule.value()];
    if (!plan || !schedule) return [];
    return adding(plan, schedule.closures, {
      nurseId: this.nurse()?.nurseId ?? null,
      packageId: schedule.session?.packageId,
      makeUpFor: this.request().kind === 'makeUp' ? schedule.session?.id : undefined,
    });
  }

  private async send(patterns: ScheduleChange['patterns'], options: SendOptions): Promise<string> {
    const { staffing } = this.typed();
    const body = {
      visits: this.preview.sessions(),
      patterns,
      pricing: { ...this.money().pricing, prices: this.preview.prices() },
      publish: staffing === 'offer' && this.preview.mayPublish(),
    };
    await this.api.call(applyChange, { params: { id: this.question().customerId }, body }, options);
    return this.t().done[staffing](body.visits.length);
  }
}
