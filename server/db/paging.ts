// Keyset paging. A cursor holds the sort key and the id of the last item that was sent.
import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page } from '@/shared/model';
import { invalidField } from '../http/api-error';

const ID_LENGTH = 36;

/** `found` should hold one more than `limit`, which shows that another page follows. */
export function pageBy<Item extends { id: string }>(
  found: Item[],
  limit: number,
  keyOf: (item: Item) => string,
): Page<Item> {
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? Buffer.from(last.id + keyOf(last)).toString('base64url') : null };
}

export function readCursor(cursor: string, keyShape: z.ZodType<string>): { id: string; key: string } {
  const text = Buffer.from(cursor, 'base64url').toString();
  const read = z
    .object({ id: z.guid(), key: keyShape })
    .safeParse({ id: text.slice(0, ID_LENGTH), key: text.slice(ID_LENGTH) });
  if (!read.success) throw invalidField('cursor', 'That cursor did not come from this list.');
  return read.data;
}

const timeKey = z.iso.datetime().regex(/^[12]/);

/** The condition for the page after `cursor`, in a list that runs newest first. */
export function olderThan(cursor: string | undefined, time: Column, id: Column): SQL | undefined {
  if (!cursor) return undefined;
  const last = readCursor(cursor, timeKey);
  return sql`(${time}, ${id}) < (${last.key}::timestamptz, ${last.id}::uuid)`;
}
