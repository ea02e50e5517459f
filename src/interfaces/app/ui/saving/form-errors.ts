import { type AbstractControl, FormArray, FormGroup } from '@angular/forms';
import type { FieldError } from '#types/core/problem';

/** Puts field errors on a form's controls, as `{ code }`, where the fields show them. */
export class FormErrors {
  private marked = new Set<AbstractControl>();

  constructor(
    private readonly form: AbstractControl,
    private readonly renamed: Record<string, string> = {},
  ) {}

  /** The control for a path such as `districts.2`: the nearest one that a field can show. */
  controlFor(field: string): AbstractControl | null {
    for (const path = field.split('.'); path.length > 0; path.pop()) {
      const name = path.join('.');
      const control = this.form.get(this.renamed[name] ?? name);
      if (control)
        return control instanceof FormGroup || control instanceof FormArray ? null : control;
    }
    return null;
  }

  /** Replaces the errors shown before. Returns those that belong to no control. */
  show(errors: readonly FieldError[]): FieldError[] {
    const marked = new Set<AbstractControl>();
    const unplaced: FieldError[] = [];
    for (const error of errors) {
      const control = this.controlFor(error.field);
      if (!control) unplaced.push(error);
      else if (!marked.has(control)) control.setErrors({ code: error.code });
      if (control) marked.add(control);
    }
    for (const control of this.marked) if (!marked.has(control)) control.setErrors(null);
    this.marked = marked;
    return unplaced;
  }
}
