import { computed, signal, type Signal, untracked } from '@angular/core';
import type { Page, PageQuery } from '#types/core/paging';
import { limits } from '#shared/limits';
import { type PollOptions, quietly } from '#services/device/core/polling';
import { injectLoader, type Loader } from './loader';

const PAGE_SIZE = 40;

export interface PagedList<Item> extends Loader<Page<Item>> {
  readonly items: Signal<Item[]>;
  /** It has loaded, and holds nothing. */
  readonly empty: Signal<boolean>;
  readonly hasMore: Signal<boolean>;
  readonly loadingMore: Signal<boolean>;
  loadMore(): Promise<void>;
}

/** A loader for a long list. A reload fetches as many items as are shown, so the place is kept. */
export function injectPagedList<Item>(
  loadPage: (page: PageQuery) => Promise<Page<Item>>,
  options?: PollOptions,
): PagedList<Item> {
  const loader: Loader<Page<Item>> = injectLoader(() => {
    const shown = untracked(items).length;
    return loadPage({ limit: Math.min(Math.max(shown, PAGE_SIZE), limits.pageSize.max) });
  }, options);
  const items = computed(() => loader.value()?.items ?? []);
  const loadingMore = signal(false);

  async function append(shown: Page<Item>, cursor: string): Promise<void> {
    const next = await loadPage({ limit: PAGE_SIZE, cursor });
    if (loader.value() !== shown || loader.loading()) return;
    loader.set({ ...shown, items: [...shown.items, ...next.items], nextCursor: next.nextCursor });
  }

  return {
    ...loader,
    items,
    empty: computed(() => loader.value()?.items.length === 0),
    hasMore: computed(() => Boolean(loader.value()?.nextCursor)),
    loadingMore,
    async loadMore() {
      const shown = loader.value();
      if (!shown?.nextCursor || loadingMore() || loader.loading()) return;
      loadingMore.set(true);
      await quietly(append(shown, shown.nextCursor));
      loadingMore.set(false);
    },
  };
}
