import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { text, within } from './fields';

/** Spread into a list's query. */
export const pageFields = {
  limit: z.optional(
    z.coerce.number().check(z.int(), ...within({ min: 1, max: limits.pageSize.max })),
  ),
  cursor: z.optional(text(limits.lineLength)),
};

export interface PageQuery {
  limit?: number;
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodMiniType>(
  item: Item,
): z.ZodMiniType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.nullable(z.string()) });
}
