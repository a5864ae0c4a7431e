import { DomainError } from '@lesson-tracker/domain/errors';
import type { Page } from '@lesson-tracker/domain/schemas/common';
import type * as z from 'zod';

/** Returns the sort key of the last row of the previous page, or undefined for the first page. */
export function parseCursor<Schema extends z.ZodType>(
  sortKeySchema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new DomainError('invalid_input', { message: 'cursor is not valid.', cause });
  }
}

/** Creates a page from `rows`, which the query limited to `pageSize + 1`. */
export function createPage<Row>(rows: Row[], pageSize: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}
