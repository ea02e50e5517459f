import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';
import { Dialog } from './dialog';
import { DialogRef } from './dialogs';

@Component({
  selector: 'app-confirm-dialog',
  imports: [Dialog],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="heading()">
      @if (text()) {
        <p class="typed">{{ text() }}</p>
      }
      <div class="columns">
        <button type="button" class="button tone-grey" (click)="dialog.close(false)">
          {{ cancel() ?? t().back }}
        </button>
        <button
          type="button"
          class="button main"
          [class.tone-red]="danger()"
          (click)="dialog.close(true)"
        >
          {{ confirm() }}
        </button>
      </div>
    </app-dialog>
  `,
  styles: '.columns { --min: 9rem; margin-top: 8px; }',
})
export class ConfirmDialog {
  readonly heading = input.required<string>();
  readonly text = input<string>();
  readonly confirm = input.required<string>();
  readonly cancel = input<string>();
  readonly danger = input<boolean>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  protected readonly t = injectMessages(actionMessages);
}
