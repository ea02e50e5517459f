import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { previewMessages } from '#shared/messages/booking/preview';
import type { ChosenNurse } from '#lib/booking/rows';
import { Field } from '#interfaces/app/ui/fields/field';
import { FieldNote } from '#interfaces/app/ui/fields/field-note';
import { PickerBox } from '#interfaces/app/ui/fields/picker-box';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../nurses/desk-names';
import { injectPickNurse } from '../planner/pick-nurse';
import type { NurseQuestion } from '../planner/picker/nurse-picker';

/** A nurse for some visits, from the planner's picker. */
@Component({
  selector: 'app-nurse-field',
  imports: [FieldNote, PickerBox],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="field-label" aria-hidden="true">{{ label() }}</span>
    <app-picker-box
      icon="person"
      [label]="label()"
      [text]="name()"
      [placeholder]="placeholder() ?? t().chooseNurse"
      [invalid]="!!error()"
      (click)="pick()"
    />
    <app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
  `,
})
export class NurseField extends Field<ChosenNurse | null> {
  readonly question = input.required<NurseQuestion>();
  readonly placeholder = input<string>();
  /** Where a clash can still be resolved in the preview, or does not matter. */
  readonly allowClash = input(false);
  /** The nurse who is being replaced, and so is not listed. */
  readonly exceptId = input<string | null>();

  private readonly names = inject(DeskNames);
  private readonly pickNurse = injectPickNurse();
  protected override readonly chosen = true;
  protected readonly t = injectMessages(previewMessages);
  protected readonly name = computed(() => {
    const nurse = this.value();
    if (!nurse) return null;
    return nurse.nurseName ? this.names.full(nurse.nurseId, nurse.nurseName) : this.t().nobody;
  });

  async pick(): Promise<void> {
    const nurse = await this.pickNurse(this.question(), {
      chosenId: this.value()?.nurseId,
      exceptId: this.exceptId(),
      allowClash: this.allowClash(),
    });
    if (nurse) this.change({ nurseId: nurse.nurseId, nurseName: nurse.nurseName });
  }
}
