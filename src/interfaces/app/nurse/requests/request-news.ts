import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { requestMessages } from '#shared/messages/requests/requests';
import { describeRequest } from '#lib/requests/describe';
import { requestNews } from '#lib/requests/own';
import { Outbox } from '#services/device/outbox/outbox';
import { DeviceStorage } from '#services/device/platform/device-storage';
import { RequestBadge } from '#interfaces/app/ui/requests/request-badge';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { injectRequestCaption } from './request-caption';

const SEEN_KEY = 'cache.answersSeenAt';

/** Her requests that wait, and the office's answers until she says that she has seen them. */
@Component({
  selector: 'app-request-news',
  imports: [IonButton, IonItem, IonLabel, IonRouterLink, RequestBadge, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (news().length > 0) {
      <section class="list" [attr.aria-label]="t().heading">
        @for (request of news(); track request.ref) {
          <ion-item routerLink="/nurse/requests" [detail]="true">
            <ion-label
              ><span class="spread"
                >{{ describe(request, language()) }} <app-request-badge [state]="request.state"
              /></span>
              <p>{{ captionOf(request) }}</p>
              @if (request.answer) {
                <p class="answer">“{{ request.answer }}”</p>
              }
            </ion-label>
          </ion-item>
        }
        @if (answeredAt().length > 0) {
          <ion-button fill="clear" (click)="dismiss()">{{ t().seen }}</ion-button>
        }
      </section>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .answer {
      color: var(--text);
      overflow-wrap: anywhere;
    }
  `,
})
export class RequestNews {
  private readonly storage = inject(DeviceStorage);
  private readonly requests = inject(Outbox).requests;
  /** No answer is news until the phone has said what the nurse saw last. */
  private readonly seenAt = signal(Infinity);

  protected readonly t = injectMessages(requestMessages);
  protected readonly language = injectLanguage();
  protected readonly captionOf = injectRequestCaption();
  protected readonly describe = describeRequest;
  protected readonly news = computed(() => requestNews(this.requests(), this.seenAt()));
  protected readonly answeredAt = computed(() =>
    this.news().flatMap(({ closedAt }) => (closedAt ? Date.parse(closedAt) : [])),
  );

  constructor() {
    void this.storage.get<number>(SEEN_KEY).then((seenAt) => this.seenAt.set(seenAt ?? 0));
  }

  protected dismiss(): void {
    this.seenAt.set(Math.max(...this.answeredAt()));
    void this.storage.set(SEEN_KEY, this.seenAt());
  }
}
