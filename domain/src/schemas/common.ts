import * as z from 'zod';

export const MAX_PAGE_SIZE = 500;
export const MAX_BULK_ITEM_COUNT = 500;

const MIN_TIMESTAMP_MS = Date.UTC(1970, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A timestamp in a response. All have the format of `Date.toISOString`, so they compare as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A timestamp in a request. It may have any offset and omit the seconds, and is normalized to UTC. */
export function createTimestampSchema(label: string): z.ZodType<string, string> {
  const error = `${label} must be a valid date and time.`;
  const options = { offset: true, abort: true };
  return z
    .union([z.iso.datetime(options), z.iso.datetime({ ...options, precision: -1 })], error)
    .refine((text) => Date.parse(text) >= MIN_TIMESTAMP_MS && Date.parse(text) <= MAX_TIMESTAMP_MS, error)
    .transform((text) => new Date(text).toISOString());
}

/** Trimmed user text. `label` names the field in each message. */
export function createTextSchema(label: string, minLength: number, maxLength: number): z.ZodString {
  return z
    .string({
      error: ({ input }) => (input === undefined ? `${label} is required.` : `${label} must be text.`),
    })
    .trim()
    .min(
      minLength,
      minLength === 1 ? `${label} is required.` : `${label} needs at least ${minLength} characters.`,
    )
    .max(maxLength, `${label} can have up to ${maxLength} characters.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      `${label} has a character that cannot be saved.`,
    );
}

/** Optional user text; an absent or blank value becomes null. */
export function createOptionalTextSchema(
  label: string,
  maxLength: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return createTextSchema(label, 0, maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** One to `maxCount` distinct ids. `label` is the plural noun for them. */
export function createIdListSchema(
  label: string,
  maxCount: number = MAX_BULK_ITEM_COUNT,
): z.ZodArray<typeof idSchema> {
  const error = `Choose between 1 and ${maxCount} ${label}.`;
  return z
    .array(idSchema)
    .min(1, error)
    .max(maxCount, error)
    .refine((ids) => new Set(ids).size === ids.length, `The list of ${label} has the same one twice.`);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The outcome of a bulk action that applies each item independently. */
export const bulkResultSchema = z.object({
  appliedIds: z.array(idSchema),
  failures: z.array(z.object({ id: idSchema, code: z.string(), message: z.string() })),
});

export type BulkResult = z.infer<typeof bulkResultSchema>;
