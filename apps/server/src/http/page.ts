import { pageQuerySchema, type Page } from '@foiquanto/contracts/common';
import type { HonoRequest } from 'hono';
import { Refusal } from '../refusal.ts';
import { readQuery } from './request.ts';

/** Pages a list that is short enough to load whole. */
export function pageOf<Item>(request: HonoRequest, all: Item[]): Page<Item> {
  const { cursor = '0', limit } = readQuery(request, pageQuerySchema);
  if (!/^\d+$/.test(cursor)) throw new Refusal('invalid', 'Cursor inválido.', 'cursor');
  const end = Number(cursor) + limit;
  return {
    items: all.slice(Number(cursor), end),
    nextCursor: end < all.length ? String(end) : null,
  };
}

/** Pages rows that were fetched with one more than the limit, to learn whether more follow. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (last: Row) => string,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}
