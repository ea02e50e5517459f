import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Field } from '../fields/field';
import { FieldNote } from '../fields/field-note';
import { PhotoPicker } from './photo-picker';

/** A session's photo as a shrunk JPEG. It needs no network: whoever owns the form sends it. */
@Component({
  selector: 'app-photo-field',
  imports: [FieldNote, PhotoPicker],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset [attr.aria-describedby]="noteId">
      <legend class="field-label">
        {{ label() }}
        @if (optional()) {
          <span class="field-optional">({{ words().optional }})</span>
        }
      </legend>
      <app-photo-picker
        purpose="session"
        [label]="label()"
        [photo]="value()"
        [removable]="true"
        [disabled]="disabled()"
        (picked)="change($event)"
      />
    </fieldset>
    <app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
  `,
})
export class PhotoField extends Field<Blob | null> {}
