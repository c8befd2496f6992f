import { z } from 'zod';

export const MAX_PAGE_ITEMS = 100;
const DEFAULT_PAGE_ITEMS = 20;

/** The query of a list that is ordered by time. */
export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_ITEMS).default(DEFAULT_PAGE_ITEMS),
  cursor: z
    .string()
    .regex(/^\d{1,15}\.[\w-]{1,64}$/, 'Expected the nextCursor of the page before')
    .optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
