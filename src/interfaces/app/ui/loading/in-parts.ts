import { computed, linkedSignal, signal, type Signal } from '@angular/core';
import type { PagedList } from './paged-list';

export type Parts<Item> = Pick<PagedList<Item>, 'items' | 'hasMore' | 'loadingMore' | 'loadMore'>;

/**
 * A list that is already on the phone, drawn a part at a time for `app-load-more`: a slow phone takes
 * a second over a hundred rows. It starts again when `question`, such as a search, changes.
 */
export function inParts<Item>(
  all: Signal<readonly Item[]>,
  partSize: number,
  question: () => unknown = () => undefined,
): Parts<Item> {
  const count = linkedSignal({ source: computed(question), computation: () => partSize });
  return {
    items: computed(() => all().slice(0, count())),
    hasMore: computed(() => all().length > count()),
    loadingMore: signal(false),
    loadMore: () => Promise.resolve(count.update((shown) => shown + partSize)),
  };
}
