import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { Field } from '../fields/field';
import { FieldNote } from '../fields/field-note';
import { PickerBox } from '../fields/picker-box';
import { Dialogs } from '../overlays/dialogs';
import { DistrictPipe } from '../text/term-pipes';

/** One district's code, or several if the control holds a list. */
@Component({
  selector: 'app-district-field',
  imports: [DistrictPipe, FieldNote, PickerBox],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="field-label" aria-hidden="true">{{ label() }}</span>
    <app-picker-box
      icon="location"
      [label]="label()"
      [text]="codes() | district"
      [placeholder]="placeholder() ?? words().chooseDistrict"
      [invalid]="!!error()"
      [disabled]="disabled()"
      (click)="pick()"
    />
    <app-field-note [id]="noteId" [error]="error()" [hint]="note()" />
  `,
})
export class DistrictField<Value extends string | string[]> extends Field<Value> {
  /** Gets the ward's code when the district was found by a ward's name, and otherwise null. */
  readonly wardControl = input<FormControl<string | null>>();
  readonly wholeProvinces = input<string[]>();
  readonly placeholder = input<string>();

  private readonly dialogs = inject(Dialogs);
  private readonly wardName = signal<string | undefined>(undefined);
  protected override readonly chosen = true;
  protected readonly codes = computed(() => [this.value()].flat().filter(Boolean) as string[]);
  protected readonly note = computed(() => {
    const ward = this.wardName();
    return ward && this.value() ? this.words().ward(ward) : this.hint();
  });

  protected async pick(): Promise<void> {
    // The picker brings the table of wards, which is large.
    const { DistrictPicker } = await import('./district-picker');
    const many = Array.isArray(this.value());
    const match = await this.dialogs.open(DistrictPicker, {
      heading: this.label(),
      codes: this.codes(),
      wholeProvinces: this.wholeProvinces(),
      onChange: many ? (codes: string[]) => this.change(codes as Value) : undefined,
    });
    if (!match) return;
    this.wardControl()?.setValue(match.ward?.code ?? null);
    this.wardName.set(this.wardControl() && match.ward?.name);
    this.change(match.district.code as Value);
  }
}
