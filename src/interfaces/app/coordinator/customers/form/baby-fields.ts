import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { babyAwayReasons, Sex } from '#types/customers/customer';
import { limits } from '#shared/limits';
import { findingMessages } from '#shared/messages/care/findings';
import { customerFormMessages } from '#shared/messages/customers/form';
import { changedFieldMessages, valueMessages } from '#shared/messages/customers/history';
import { formatNumber } from '#lib/text/format/numbers';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { BabyControls } from './customer-controls';

@Component({
  selector: 'app-baby-fields',
  imports: [ChipsField, DateField, SelectField, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'columns' },
  template: `
    <app-text-field kind="name" [control]="controls().babyName" [label]="names().babyName" />
    @if (withBirthDate()) {
      <app-date-field
        [control]="controls().babyBirthDate"
        [label]="t().birthDate"
        [hint]="birthDateHint()"
      />
    }
    <app-text-field
      kind="integer"
      unit="g"
      [control]="controls().birthWeightG"
      [label]="names().birthWeightG"
      [errors]="{ out_of_range: weightRange() }"
    />
    <app-chips-field
      optional
      [control]="controls().babySex"
      [label]="t().sex"
      [choices]="sexes()"
    />
    @if (mayLeave()) {
      <app-select-field
        [control]="controls().babyAway"
        [label]="t().care"
        [choices]="careChoices()"
        [hint]="t().careHint"
      />
    }
  `,
  styles: ':host { --min: max(12rem, 40%); gap: 16px 12px; }',
})
export class BabyFields {
  readonly controls = input.required<BabyControls>();
  readonly withBirthDate = input(true);
  readonly birthDateHint = input<string>();
  /** She is on record, so she can leave care and come back. */
  readonly mayLeave = input(false);

  private readonly language = injectLanguage();
  private readonly values = injectMessages(valueMessages);
  protected readonly t = injectMessages(customerFormMessages);
  protected readonly names = injectMessages(changedFieldMessages);
  protected readonly sexes = computed(() => choicesOf(Sex.options, this.values().sexes));
  protected readonly careChoices = computed(() => [
    { value: '', label: this.t().inCare },
    ...choicesOf(babyAwayReasons, findingMessages[this.language()].away),
  ]);
  protected readonly weightRange = computed(() => {
    const { min, max } = limits.birthWeightG;
    const language = this.language();
    return this.t().birthWeightRange(formatNumber(min, language), formatNumber(max, language));
  });
}
