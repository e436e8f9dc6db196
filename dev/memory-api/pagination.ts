import { createPage, type Cursor, type Page, type PageQuery } from '@pora/core/api';

export function selectPage<Item>(
  items: Iterable<Item>,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc',
  getCursor: (item: Item) => Cursor,
): Page<Item> {
  const isAfter = (first: Cursor, second: Cursor) =>
    direction === 'asc' ? first.join() > second.join() : first.join() < second.join();
  const rows = [...items]
    .filter((item) => !cursor || isAfter(getCursor(item), cursor))
    .sort((a, b) => (isAfter(getCursor(a), getCursor(b)) ? 1 : -1));
  return createPage(rows, limit, getCursor);
}
