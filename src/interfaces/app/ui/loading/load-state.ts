import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import { stateMessages } from '#shared/messages/core/states';
import { ApiFailure, problemCodeOf } from '#services/device/api/api-failure';
import { Notice } from '../parts/notice';
import { failureText } from '../text/failure-text';
import { injectLanguage, injectMessages } from '../text/messages';
import { EmptyState } from './empty-state';
import type { Loadable } from './loader';
import { Skeleton } from './skeleton';

/** A loader's skeleton, failure or offline state. It shows nothing once there is fresh data. */
@Component({
  selector: 'app-load-state',
  imports: [EmptyState, IonButton, Notice, Skeleton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (loader().value() !== undefined) {
      @if (loader().failure() && !offline()) {
        <app-notice tone="amber">
          {{ t().refreshFailed }}
          <ion-button action [attr.aria-busy]="loader().loading()" (click)="loader().reload()">
            {{ actions().retry }}
          </ion-button>
        </app-notice>
      }
    } @else if (!loader().failure()) {
      <app-skeleton [count]="skeletons()" />
    } @else if (missing()) {
      <app-empty icon="search" tone="grey" [heading]="t().notFound" [text]="reason()" />
    } @else {
      <app-empty
        role="alert"
        [icon]="offline() ? 'offline' : 'alert'"
        [tone]="offline() ? 'grey' : 'red'"
        [heading]="t().loadFailed"
        [text]="offline() ? t().offlineHint : reason()"
      >
        <ion-button
          class="primary"
          [attr.aria-busy]="loader().loading()"
          (click)="loader().reload()"
        >
          {{ actions().retry }}
        </ion-button>
      </app-empty>
    }
  `,
  styles: ':host { display: contents; }',
})
export class LoadState {
  readonly loader = input.required<Loadable>();
  readonly skeletons = input(4);

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(stateMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly reason = computed(() => failureText(this.loader().failure(), this.language()));
  protected readonly missing = computed(
    () => problemCodeOf(this.loader().failure()) === 'not_found',
  );
  protected readonly offline = computed(() => {
    const failure = this.loader().failure();
    return failure instanceof ApiFailure && failure.kind === 'offline';
  });
}
