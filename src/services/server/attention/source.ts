import type { AttentionItem } from '#types/attention';
import type { Work } from '../core/context';

/** Finds the present items of a kind or two. Every desk polls these, so each reads by an index. */
export type Source = (work: Work) => Promise<AttentionItem[]>;

/** The most rows that one source reads. The rest of a longer backlog appear as those are dealt with. */
export const MOST_ROWS = 1_000;
