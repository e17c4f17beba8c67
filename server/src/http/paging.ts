import type { Page, PageQuery } from '@studio/core/contract/paging';
import { badInput } from '@studio/core/contract/problem';
import { LIMITS } from '@studio/core/limits';
import { z } from 'zod';

export const writeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position inside a cursor, undefined without one, or a 400 for one that this server did not write. */
export function readCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
): z.output<Shape> | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badInput({ cursor: 'Not a cursor from this list' });
  }
}

/** Makes a page from up to `limit + 1` rows. The extra row only shows that there are more. */
export function toPage<Item>(rows: Item[], limit: number, positionOf: (last: Item) => unknown): Page<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? writeCursor(positionOf(last)) : null };
}

/** Pages a short list that was read whole. */
export function pageOfAll<Item>(all: Item[], { cursor, limit = LIMITS.page }: PageQuery): Page<Item> {
  const skip = readCursor(cursor, z.int().min(0)) ?? 0;
  return toPage(all.slice(skip, skip + limit + 1), limit, () => skip + limit);
}
