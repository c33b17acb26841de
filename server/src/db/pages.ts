import type { List } from '@tikir/core/contract/common';

/** A list that is short enough to need no pages. */
export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, next: null };
}

/** One page, from a query that asked for `size + 1` rows. The cursor is its last row's id. */
export function pageOf<Item extends { id: string }>(rows: Item[], size: number): List<Item> {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? (items.at(-1)?.id ?? null) : null };
}
