import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  output,
} from '@angular/core';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { fieldAt, withColumn } from '#lib/desk/spreadsheets/column-map';
import { columnLetter } from '#lib/desk/spreadsheets/table';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { importMessages } from '#shared/messages/spreadsheets/imports';
import {
  type ColumnMap,
  ImportField,
  importFields,
  type ImportKind,
  requiredFields,
  type SheetLayout,
} from '#types/desk/import';

/** How one sheet's columns were understood, and the way to say otherwise. */
@Component({
  selector: 'app-sheet-mapper',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './sheet-mapper.html',
  styles: `
    .card-grid {
      --min: 13rem;
    }
    .field > span:not(.field-box) {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    .field-box:has(> .muted) {
      border-style: dashed;
    }
    .header-row {
      max-width: 16rem;
    }
  `,
})
export class SheetMapper {
  readonly kind = input.required<ImportKind>();
  readonly sheet = input.required<SheetLayout>();
  readonly byHand = input<ColumnMap>();
  readonly isOnly = input(true);
  readonly hasProblems = input(false);
  readonly changed = output<ColumnMap | undefined>();

  protected readonly t = injectMessages(importMessages);
  protected readonly titles = injectMessages(columnMessages);
  protected readonly fields = computed(() => importFields[this.kind()]);
  protected readonly required = computed(() => requiredFields[this.kind()]);
  /** A problem opens it, and mending the problem does not shut it under her hand. */
  protected readonly isOpen = linkedSignal<boolean, boolean>({
    source: this.hasProblems,
    computation: (hasProblems, before) => hasProblems || (before?.value ?? false),
  });

  private readonly map = computed(() => this.byHand() ?? this.sheet());
  protected readonly columns = computed(() =>
    this.sheet().headers.map((header) => ({
      ...header,
      name: header.title || this.t().column(columnLetter(header.index)),
      field: fieldAt(this.map(), header.index),
    })),
  );
  protected readonly mapped = computed(() => this.columns().filter(({ field }) => field).length);

  protected assign(index: number, field: string): void {
    this.changed.emit(withColumn(this.map(), index, ImportField.safeParse(field).data));
  }

  protected moveHeader(box: HTMLInputElement): void {
    if (box.reportValidity())
      this.changed.emit({ headerRow: box.valueAsNumber, columns: this.map().columns });
  }

  protected leaveOut(): void {
    this.changed.emit({ headerRow: this.map().headerRow, columns: {} });
  }
}
