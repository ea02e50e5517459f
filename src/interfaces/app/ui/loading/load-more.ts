import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInfiniteScroll } from '@ionic/angular/ion-infinite-scroll';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';
import type { PagedList } from './paged-list';

export type Extendable = Pick<PagedList<unknown>, 'hasMore' | 'loadingMore' | 'loadMore'>;

/** Stands under a paged list, and loads the next page when its end nears or it is tapped. */
@Component({
  selector: 'app-load-more',
  imports: [IonButton, IonInfiniteScroll],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (list().hasMore()) {
      <ion-infinite-scroll #scroll class="stack" (ionInfinite)="load(scroll)">
        <ion-button [attr.aria-busy]="list().loadingMore()" (click)="list().loadMore()">
          {{ t().showMore }}
        </ion-button>
      </ion-infinite-scroll>
    }
  `,
  styles: ':host { display: contents; }',
})
export class LoadMore {
  readonly list = input.required<Extendable>();
  protected readonly t = injectMessages(actionMessages);

  protected async load(scroll: IonInfiniteScroll): Promise<void> {
    await this.list().loadMore();
    await scroll.complete();
  }
}
