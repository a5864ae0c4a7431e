import * as z from 'zod';

import { createTextSchema, idSchema, timestampSchema } from './common';

const MAX_NOT_TAUGHT_REASON_LENGTH = 300;

export const notTaughtBodySchema = z.object({
  reason: createTextSchema('Reason', 1, MAX_NOT_TAUGHT_REASON_LENGTH),
});

/** `id` is null when the caller cannot view the class. */
const linkedClassSchema = z.object({ id: idSchema.nullable(), startAt: timestampSchema });

export const makeUpLinksSchema = z.object({
  /** The missed class that this class makes up for. */
  missedClass: linkedClassSchema.nullable(),
  /** The class that makes up for this one, unless it is cancelled or was missed too. */
  makeUpClass: linkedClassSchema.nullable(),
});

export type MakeUpLinks = z.infer<typeof makeUpLinksSchema>;
export type LinkedClass = z.infer<typeof linkedClassSchema>;
