import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { NurseRequest } from '#types/requests/request';
import { requestMessages } from '#shared/messages/requests/requests';
import { type Described, describeRequest } from '#lib/requests/describe';
import type { RequestState } from '#lib/requests/own';
import { injectLanguage, injectMessages } from '../text/messages';
import { RequestBadge } from './request-badge';

/** A request with its answer. Buttons go inside. */
@Component({
  selector: 'app-request-card',
  imports: [IonCard, RequestBadge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'article', '[attr.aria-label]': 'title()' },
  template: `
    <ion-card class="stack">
      <div class="stack tight">
        <div class="spread">
          <p class="strong">{{ title() }}</p>
          <app-request-badge [state]="state()" />
        </div>
        <p class="small muted">{{ caption() }}</p>
        @if (request().note; as note) {
          <p class="typed">{{ note }}</p>
        }
      </div>
      @if (request().answer; as answer) {
        <div class="panel" [class.tone-red]="state() === 'declined'">
          <p class="small toned">{{ t().answer }}</p>
          <p class="typed">{{ answer }}</p>
        </div>
      }
      <ng-content />
    </ion-card>
  `,
})
export class RequestCard {
  readonly request = input.required<Described & Pick<NurseRequest, 'note' | 'answer'>>();
  readonly state = input.required<RequestState>();
  readonly caption = input.required<string>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(requestMessages);
  protected readonly title = computed(() => describeRequest(this.request(), this.language()));
}
