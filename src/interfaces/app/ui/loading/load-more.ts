import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';
import type { PagedList } from './paged-list';

/** Stands under a paged list, and loads the next page when it scrolls into view or is tapped. */
@Component({
  selector: 'app-load-more',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', '[hidden]': '!list().hasMore()' },
  template: `
    <button
      type="button"
      class="button"
      [attr.aria-busy]="list().loadingMore()"
      (click)="list().loadMore()"
    >
      {{ t().showMore }}
    </button>
  `,
})
export class LoadMore {
  readonly list = input.required<PagedList<unknown>>();
  protected readonly t = injectMessages(actionMessages);

  constructor() {
    const observer = new IntersectionObserver((entries) => {
      if (entries.at(-1)?.isIntersecting) void this.list().loadMore();
    });
    observer.observe(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }
}
