import * as z from 'zod';
import { LIMITS } from './limits.ts';
import { idSchema, instantInputSchema } from './primitives.ts';

const DEFAULT_PAGE_SIZE = 50;

/** The sort key of a page's last item: [instant, id]. */
export type Cursor = [string, string];

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .transform((text) => text.split('_'))
    .pipe(z.tuple([instantInputSchema, idSchema]))
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

/** `rows` must hold more than `limit` entries if a further page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getCursor: (item: Item) => Cursor,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= limit) return { items };
  return { items, nextCursor: getCursor(lastItem).join('_') };
}
