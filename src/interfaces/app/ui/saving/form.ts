import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { formMessages } from '#shared/messages/core/forms';
import { Notice } from '../parts/notice';
import { injectMessages } from '../text/messages';
import type { Submission } from './submission';

/** `<form [appForm]="saving">`: stacks its fields, submits on Enter and tells of a restored draft. */
@Component({
  selector: 'form[appForm]',
  imports: [IonButton, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    class: 'stack',
    novalidate: '',
    '[id]': 'appForm().formId',
    '(submit)': '$event.preventDefault(); appForm().submit()',
  },
  template: `
    @if (appForm().draft.restored()) {
      <app-notice compact tone="grey" icon="edit">
        {{ t().draftRestored }}
        <ion-button action (click)="appForm().draft.discard()">
          {{ t().discardDraft }}
        </ion-button>
      </app-notice>
    } @else if (appForm().draft.setAside()) {
      <app-notice compact tone="blue" icon="edit">
        {{ t().draftSetAside }}
        <ion-button action (click)="appForm().draft.bringBack()">{{ t().bringBack }}</ion-button>
      </app-notice>
    }
    <ng-content />
  `,
  styles: ':host { gap: 16px; }',
})
export class Form {
  readonly appForm = input.required<Submission>();
  protected readonly t = injectMessages(formMessages);
}
