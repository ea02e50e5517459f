import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { FormControl, FormGroup } from '@angular/forms';
import { recordBirth } from '#types/contract/outreach';
import { Day } from '#types/core/fields';
import { Birth } from '#types/customers/birth';
import { actionMessages } from '#shared/messages/core/actions';
import { customerFormMessages } from '#shared/messages/customers/form';
import { birthMessages, outreachMessages } from '#shared/messages/outreach/outreach';
import { readCustomer, typeCustomer, typedCustomerErrors } from '#lib/customers/typed-customer';
import { awaitingBirth, firstDayAfterBirth, shiftedTo } from '#lib/outreach/birth';
import { formatDay } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { loadCustomerSchedule, withRhythms } from '../booking/customer-schedule';
import { TwoPanes } from '../booking/dialogs/two-panes';
import { onceLoaded } from '../booking/once-loaded';
import { injectPreview } from '../booking/preview/preview';
import { PreviewList } from '../booking/preview/preview-list';
import { PreviewSubmit } from '../booking/preview/preview-submit';
import { BabyFields } from '../customers/form/baby-fields';
import { customerControls } from '../customers/form/customer-controls';

/** Takes a birth's details, or a new due date, and moves the packages that waited for it. */
@Component({
  selector: 'app-birth-dialog',
  imports: [
    BabyFields,
    ChipsField,
    DateField,
    Dialog,
    Form,
    LoadState,
    PreviewList,
    PreviewSubmit,
    TwoPanes,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './birth-dialog.html',
  styles: 'legend { margin-bottom: 8px; padding: 0; }',
})
export class BirthDialog {
  readonly customerId = input.required<string>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  private readonly actions = injectMessages(actionMessages);
  protected readonly t = injectMessages(birthMessages);
  protected readonly words = injectMessages(outreachMessages);
  protected readonly formWords = injectMessages(customerFormMessages);

  protected readonly form = new FormGroup({
    ...customerControls(),
    firstDay: new FormControl('', { nonNullable: true }),
  });
  private readonly typed = injectFormValue(this.form);
  protected readonly schedule = injectLoader(() =>
    withRhythms(this.api, loadCustomerSchedule(this.api, this.customerId())),
  );
  protected readonly waiting = computed(() => awaitingBirth(this.schedule.value()?.sessions ?? []));
  protected readonly filled = onceLoaded(this.schedule.value, ({ customer }) => {
    const typed = typeCustomer(customer, this.language());
    // Every baby takes the first one's date.
    const otherBabies = typed.otherBabies.map((baby) => ({ ...baby, babyBirthDate: '' }));
    this.form.patchValue({ ...typed, otherBabies, babyBirthDate: this.clock.today() });
  });

  private readonly birthDate = computed(() => Day.safeParse(this.typed().babyBirthDate).data);
  protected readonly notYet = computed(() => (this.birthDate() ?? '') > this.clock.today());
  protected readonly subheading = computed(() => {
    const { motherName, dueDate } = this.schedule.value()?.customer ?? {};
    const due = dueDate && this.words().due(formatDay(dueDate, this.language(), 'date'));
    return [motherName, due].filter(Boolean).join(' · ');
  });
  protected readonly babyCounts = computed(() =>
    this.formWords().babyCounts.map((label, index) => ({ value: index + 1, label })),
  );
  protected readonly babies = computed(() => {
    const { controls } = this.form;
    const others = controls.otherBabies.controls.map((baby) => baby.controls);
    return [controls, ...others].slice(0, this.typed().babyCount);
  });

  protected readonly preview = injectPreview(this.schedule, () => {
    const [day, rhythms] = [Day.safeParse(this.typed().firstDay).data, this.schedule.value()];
    const changes = day && rhythms ? shiftedTo(day, this.waiting(), rhythms) : [];
    return { changes, nurse: null, babyBirthDate: this.birthDate() };
  });

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: Birth,
    toInput: (typed) => ({ ...readCustomer(typed), babyBirthDate: typed.babyBirthDate }),
    check: (typed) => [
      ...typedCustomerErrors(typed),
      ...(this.waiting().length > 0 && !Day.safeParse(typed.firstDay).success
        ? [{ field: 'firstDay', code: 'required' as const }]
        : []),
    ],
    send: (birth, options) => this.send(birth, options),
    done: () => {
      this.toasts.show(this.actions().saved);
      this.dialog.close(true);
    },
    explain: () => void this.schedule.reload(),
  });

  constructor() {
    this.form.controls.babyBirthDate.valueChanges
      .pipe(takeUntilDestroyed())
      .subscribe((typed) => this.proposeFirstDay(Day.safeParse(typed).data));
  }

  /** It follows the birth date until the coordinator sets it herself. */
  private proposeFirstDay(birthDate: string | undefined): void {
    const { firstDay } = this.form.controls;
    const [[first], loaded] = [this.waiting(), this.schedule.value()];
    const dueDate = loaded?.customer.dueDate;
    if (!birthDate || !first || !loaded || !dueDate || firstDay.dirty) return;
    const days = { dueDate, birthDate, now: this.clock.now() };
    firstDay.setValue(firstDayAfterBirth(first, days, loaded));
  }

  private send(birth: Birth, options: SendOptions): Promise<unknown> {
    const visits = this.preview.sessions();
    const body = { ...birth, change: visits.length > 0 ? { visits } : undefined };
    return this.api.call(recordBirth, { params: { id: this.customerId() }, body }, options);
  }
}
