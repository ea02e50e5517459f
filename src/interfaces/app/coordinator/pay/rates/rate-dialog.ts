import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { takeUntilDestroyed, toObservable, toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import { debounceTime } from 'rxjs';
import { addPayRate, previewPayRate } from '#types/contract/pay';
import type { PayRate } from '#types/pay/rate';
import { type ServiceType, serviceTypes } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { rateMessages } from '#shared/messages/pay/rates';
import { type Rate, Tariff } from '#lib/pay/price';
import { rateErrors, rateOf } from '#lib/pay/rates';
import { rateBases, samplesOf, TypedRate } from '#lib/pay/typed-rate';
import { formatNumber } from '#lib/text/format/numbers';
import { monthOf } from '#lib/time/month';
import { timeAt } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { onceLoaded } from '../../booking/once-loaded';

const TYPING_PAUSE_MS = 400;

@Component({
  selector: 'app-rate-dialog',
  imports: [
    AmountField,
    ChipsField,
    DateField,
    DayPipe,
    Dialog,
    Form,
    MoneyPipe,
    Notice,
    SelectField,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './rate-dialog.html',
  styles:
    '.pair { --min: 13rem; align-items: start; } .effect { max-height: 5rem; overflow-y: auto; }',
})
export class RateDialog {
  /** All that there are. */
  readonly rates = input.required<readonly PayRate[]>();
  /** Whose own rate it is; without her, the company's. */
  readonly nurse = input<{ id: string; name: string }>();
  /** Fills the form. */
  readonly start = input<Rate>();
  /** The service and the first day stay, so that it replaces `start`. */
  readonly correcting = input(false);
  readonly dialog = inject<DialogRef<PayRate>>(DialogRef);

  private readonly api = inject(Api);
  private readonly today = inject(Clock).today;
  private readonly language = injectLanguage();
  private readonly terms = injectMessages(termMessages);
  protected readonly t = injectMessages(rateMessages);
  protected readonly services = computed(() => choicesOf(serviceTypes, this.terms().services));
  protected readonly bases = computed(() => choicesOf(rateBases, this.t().bases));
  protected readonly form = inject(NonNullableFormBuilder).group({
    service: 'newborn_bath' as ServiceType,
    nurseId: null as string | null,
    from: '',
    until: '',
    basis: 'perVisit' as (typeof rateBases)[number],
    amount: '',
    nightPercent: '',
    holidayPercent: '',
    perExtraBaby: '',
    wastedTrip: '',
  });
  private readonly typed = injectFormValue(this.form);
  private readonly request = computed(() => TypedRate.safeParse(withoutBlanks(this.typed())).data);
  private readonly settled = toSignal(
    toObservable(this.request).pipe(debounceTime(TYPING_PAUSE_MS)),
  );
  protected readonly samples = computed(() => {
    const request = this.request();
    return request && samplesOf(rateOf(request));
  });
  protected readonly effect = injectLoader(async () => {
    const body = this.settled();
    if (!body || body.from > this.today() || rateErrors(rateOf(body)).length > 0) return [];
    return (await this.api.call(previewPayRate, { body })).months;
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: TypedRate,
    toInput: withoutBlanks,
    controls: { perVisit: 'amount', perHour: 'amount' },
    send: (body, options) => this.api.call(addPayRate, { body }, options),
    done: (rate) => this.dialog.close(rate),
  });

  constructor() {
    onceLoaded(this.rates, (rates) => {
      const start = this.start();
      const isUnpriced = (service: ServiceType): boolean =>
        !rates.some((rate) => rate.service === service && rate.nurseId === null);
      const next = this.nurse() ? undefined : serviceTypes.find(isUnpriced);
      this.form.patchValue({
        nurseId: this.nurse()?.id ?? null,
        service: start?.service ?? next ?? serviceTypes[0],
        from: start?.from ?? (next ? `${monthOf(this.today())}-01` : this.today()),
        until: start?.until ?? '',
      });
      if (start) this.fill(start);
      else this.followCompany();
      if (this.correcting())
        for (const name of ['service', 'from'] as const) this.form.controls[name].disable();
    });
    this.form.controls.service.valueChanges
      .pipe(takeUntilDestroyed())
      .subscribe(() => this.followCompany());
  }

  /** A nurse's own rate stands whole, so it starts from the company's, supplements and all. */
  private followCompany(): void {
    if (!this.nurse() || this.start() || this.form.controls.amount.dirty) return;
    const tariff = new Tariff(this.rates(), () => false);
    const rate = tariff.rateAt(null, this.form.controls.service.value, timeAt(this.today()));
    if (rate) this.fill(rate);
  }

  private fill(rate: Rate): void {
    const money = (value: number): string => (value ? formatNumber(value, this.language()) : '');
    const percent = (value: number): string => (value ? String(value) : '');
    this.form.patchValue({
      basis: rate.perHour === null ? 'perVisit' : 'perHour',
      amount: formatNumber(rate.perHour ?? rate.perVisit ?? 0, this.language()),
      nightPercent: percent(rate.nightPercent),
      holidayPercent: percent(rate.holidayPercent),
      perExtraBaby: money(rate.perExtraBaby),
      wastedTrip: money(rate.wastedTrip),
    });
  }
}

function withoutBlanks(typed: { until: string }): object {
  return { ...typed, until: typed.until || null };
}
