import type { Page } from '@/domain/fields';

/** Makes a page from the rows of a query that asked for one more than `limit`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
  toItem: (row: Row) => Item,
): Page<Item> {
  const kept = rows.slice(0, limit);
  return { items: kept.map(toItem), nextCursor: rows.length > limit ? cursorOf(kept.at(-1)!) : null };
}
