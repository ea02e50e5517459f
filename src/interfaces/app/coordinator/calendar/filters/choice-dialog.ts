import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Row } from '#interfaces/app/ui/parts/row';
import type { Look } from '#interfaces/app/ui/parts/tone';

export interface Option extends Look {
  value: string;
  label: string;
}

/** One of a few options. */
@Component({
  selector: 'app-choice-dialog',
  imports: [Dialog, Disc, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="heading()" [subheading]="subheading()">
      <div class="list">
        @for (option of options(); track option.value) {
          <button
            appRow
            type="button"
            [heading]="option.label"
            (click)="dialog.close(option.value)"
          >
            <app-disc start [icon]="option.icon" [tone]="option.tone" />
          </button>
        }
      </div>
    </app-dialog>
  `,
})
export class ChoiceDialog {
  readonly heading = input.required<string>();
  readonly subheading = input<string>();
  readonly options = input.required<Option[]>();
  readonly dialog = inject<DialogRef<string>>(DialogRef);
}
