import { booleanAttribute, ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';
import { Notice } from '../parts/notice';
import { injectMessages } from '../text/messages';
import type { Submission } from './submission';

/** A form's main button, with the reason above it when a save fails. It may stand in a footer. */
@Component({
  selector: 'app-submit',
  imports: [Icon, IonButton, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @if (submission().failureText(); as text) {
      <app-notice tone="red">{{ text }}</app-notice>
    }
    <!-- For Enter in a field. A tap on a submit button would send a quick save twice. -->
    <ion-button hidden type="submit" [form]="submission().formId" [disabled]="disabled()" />
    <ion-button
      class="main"
      [class.tone-red]="danger()"
      [disabled]="disabled()"
      [attr.aria-busy]="submission().busy()"
      (mousedown)="keepFocus($event)"
      (click)="submission().submit()"
    >
      @if (submission().canRetry()) {
        <ion-icon slot="start" name="refresh" /> {{ t().retry }}
      } @else {
        @if (icon(); as icon) {
          <ion-icon slot="start" [name]="icon" />
        }
        <ng-content>{{ t().save }}</ng-content>
      }
    </ion-button>
  `,
})
export class SubmitButton {
  readonly submission = input.required<Submission>();
  readonly icon = input<IconName>();
  readonly danger = input(false, { transform: booleanAttribute });
  readonly disabled = input(false);
  protected readonly t = injectMessages(actionMessages);

  /** Leaving a field can show its error, which would move the button from under the finger. */
  protected keepFocus(event: Event): void {
    event.preventDefault();
  }
}
