import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  output,
} from '@angular/core';
import { FormControl } from '@angular/forms';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import {
  type ColumnMap,
  type ImportField,
  importFields,
  type SheetKind,
  requiredFields,
  type SheetLayout,
} from '#types/imports/import';
import { importMessages } from '#shared/messages/imports/imports';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fieldAt, withColumn } from '#lib/imports/column-map';
import { columnLetter } from '#lib/spreadsheets/table';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** How one sheet's columns were understood, and the way to say otherwise. */
@Component({
  selector: 'app-sheet-mapper',
  imports: [
    Badge,
    IonAccordion,
    IonAccordionGroup,
    IonButton,
    IonItem,
    IonLabel,
    SelectField,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './sheet-mapper.html',
  styles: `
    .card-grid {
      --min: 13rem;
    }
    app-select-field {
      overflow-wrap: anywhere;
    }
    .header-row {
      max-width: 16rem;
    }
  `,
})
export class SheetMapper {
  readonly kind = input.required<SheetKind>();
  readonly sheet = input.required<SheetLayout>();
  readonly byHand = input<ColumnMap>();
  readonly isOnly = input(true);
  readonly hasProblems = input(false);
  readonly changed = output<ColumnMap | undefined>();

  protected readonly t = injectMessages(importMessages);
  private readonly titles = injectMessages(columnMessages);
  protected readonly choices = computed(() => {
    const required: readonly ImportField[] = requiredFields[this.kind()];
    const fields = importFields[this.kind()].map((value) => ({
      value,
      label: this.titles()[value] + (required.includes(value) ? ' *' : ''),
    }));
    return [{ value: null, label: this.t().ignore }, ...fields];
  });
  /** A problem opens it, and mending the problem does not shut it under the coordinator's hand. */
  protected readonly isOpen = linkedSignal<boolean, boolean>({
    source: this.hasProblems,
    computation: (hasProblems, before) => hasProblems || (before?.value ?? false),
  });

  private readonly map = computed(() => this.byHand() ?? this.sheet());
  protected readonly columns = computed(() =>
    this.sheet().headers.map((header) => ({
      ...header,
      name: header.title || this.t().column(columnLetter(header.index)),
      control: new FormControl(fieldAt(this.map(), header.index) ?? null),
    })),
  );
  protected readonly headerRow = computed(
    () => new FormControl(String(this.sheet().headerRow), { nonNullable: true }),
  );
  protected readonly mapped = computed(
    () => this.columns().filter(({ control }) => control.value).length,
  );

  protected assign(index: number, field: ImportField | null): void {
    this.changed.emit(withColumn(this.map(), index, field ?? undefined));
  }

  protected moveHeader(): void {
    const control = this.headerRow();
    if (/^\d+$/.test(control.value.trim()))
      this.changed.emit({ headerRow: Number(control.value), columns: this.map().columns });
    else control.setValue(String(this.sheet().headerRow));
  }

  protected leaveOut(): void {
    this.changed.emit({ headerRow: this.map().headerRow, columns: {} });
  }
}
