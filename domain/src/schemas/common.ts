import * as z from 'zod';

export const MAX_PAGE_SIZE = 500;
export const MAX_BULK_ITEM_COUNT = 500;

const MIN_TIMESTAMP_MS = Date.UTC(1970, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);
/** Later than every class of a series that starts at MAX_TIMESTAMP_MS. */
const MAX_BOUNDARY_MS = Date.UTC(9999, 6, 1);

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A timestamp in a response. All have the format of `Date.toISOString`, so they compare as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** Parses a timestamp to Unix milliseconds. It may have any offset and omit the seconds. */
function createInstantSchema(label: string): z.ZodType<number, string> {
  const options = { offset: true, abort: true };
  return z
    .union([z.iso.datetime(options), z.iso.datetime({ ...options, precision: -1 })], {
      // The app's forms pass an incomplete time as '', so only an API caller sees the example.
      error: ({ input }) =>
        `${label} must be a valid date and time${input ? ', such as 2027-01-12T09:00:00Z' : ''}.`,
    })
    .transform((text) => Date.parse(text));
}

/** A timestamp in a request, normalized to UTC. */
export function createTimestampSchema(label: string): z.ZodType<string, string> {
  return createInstantSchema(label)
    .refine(
      (timeMs) => timeMs >= MIN_TIMESTAMP_MS && timeMs <= MAX_TIMESTAMP_MS,
      `${label} must be in the years 1970 to 9998.`,
    )
    .transform((timeMs) => new Date(timeMs).toISOString());
}

/** One end of a range that is read. Any year is accepted, and clamped to the times that can be stored. */
export function createBoundarySchema(label: string): z.ZodType<string, string> {
  return createInstantSchema(label).transform((timeMs) =>
    new Date(Math.min(Math.max(timeMs, MIN_TIMESTAMP_MS), MAX_BOUNDARY_MS)).toISOString(),
  );
}

/** Trimmed user text. `label` names the field in each message. */
export function createTextSchema(label: string, minLength: number, maxLength: number): z.ZodString {
  return z
    .string({
      error: ({ input }) =>
        input === undefined || input === null ? `${label} is required.` : `${label} must be text.`,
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

/** An optional field of a request body. Many JSON serializers write an unset field as null. */
export function createOptionalSchema<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodOptional<z.ZodType<Output | undefined, Input | null>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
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
  limit: z.coerce
    .number<number>(`limit must be a whole number from 1 to ${MAX_PAGE_SIZE}.`)
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .optional(),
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
