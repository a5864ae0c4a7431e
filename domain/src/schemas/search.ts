import * as z from 'zod';

import { classSessionSchema } from './classes';
import { createTextSchema, idSchema, pageQuerySchema } from './common';
import { storedFileSchema } from './files';

export const MAX_SEARCH_TEXT_LENGTH = 200;

export const planSearchQuerySchema = pageQuerySchema.extend({
  text: createTextSchema('Search text', 1, MAX_SEARCH_TEXT_LENGTH),
});

const snippetPartSchema = z.object({ text: z.string(), isMatch: z.boolean() });

/** One plan document, with the latest of its classes that match. */
export const planSearchResultSchema = classSessionSchema
  .pick({ subject: true, group: true, startAt: true, teacherName: true, planStatus: true, cancelled: true })
  .extend({
    documentId: idSchema,
    classId: idSchema,
    version: z.int(),
    /** The class has a later version, which `planStatus` is about. */
    isReplaced: z.boolean(),
    files: z.array(storedFileSchema),
    /** A passage of the document's text; empty for photos and scans. */
    snippet: z.array(snippetPartSchema),
  });

export type PlanSearchQuery = z.infer<typeof planSearchQuerySchema>;
export type SnippetPart = z.infer<typeof snippetPartSchema>;
export type PlanSearchResult = z.infer<typeof planSearchResultSchema>;
