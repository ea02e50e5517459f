import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonChip } from '@ionic/angular/ion-chip';
import { hasPhrase, togglePhrase } from '#lib/text/phrases';
import { Icon } from '../parts/icon';
import { Chip } from '../parts/chip';
import { Field } from './field';
import { TextField } from './text-field';

/** A note or a reason, with phrases that one tap writes into it. */
@Component({
  selector: 'app-notes-field',
  imports: [Chip, Icon, IonChip, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.has-error]': 'false' },
  template: `
    <app-text-field
      kind="multiline"
      [control]="control()"
      [label]="label()"
      [hint]="hint()"
      [optional]="optional()"
      [errors]="errors()"
      [placeholder]="placeholder()"
    >
      <div class="cluster" role="group" [attr.aria-label]="words().phrases">
        @for (phrase of phrases(); track phrase) {
          <ion-chip appChip [attr.aria-pressed]="has(phrase)" (click)="toggle(phrase)">
            @if (has(phrase)) {
              <ion-icon name="check" />
            }
            {{ phrase }}
          </ion-chip>
        }
      </div>
    </app-text-field>
  `,
  styles: '.cluster { margin-bottom: 4px; }',
})
export class NotesField extends Field<string> {
  readonly phrases = input.required<readonly string[]>();
  readonly placeholder = input('');

  protected has(phrase: string): boolean {
    return hasPhrase(this.value(), phrase);
  }

  protected toggle(phrase: string): void {
    this.change(togglePhrase(this.value(), phrase));
  }
}
