import * as z from 'zod';

import { idSchema } from './common';

export const storedFileSchema = z.object({
  id: idSchema,
  /** The name as uploaded. */
  fileName: z.string(),
  /** The type as stored. */
  mimeType: z.string(),
  sizeBytes: z.int(),
});

export type StoredFile = z.infer<typeof storedFileSchema>;
