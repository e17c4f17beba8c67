import { z } from 'zod';
import { LIMITS } from '../limits';
import { text, whole } from './fields';

export const pageQuery = z.object({ limit: whole(1, LIMITS.page).optional(), cursor: text(1000).optional() });
export type PageQuery = z.output<typeof pageQuery>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
