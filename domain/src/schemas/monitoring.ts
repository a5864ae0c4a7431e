import * as z from 'zod';

export const MAX_STACK_FRAME_COUNT = 30;

/** A script's base name with a line and column. */
export const STACK_FRAME_PATTERN = /[\w.+[\]-]{1,120}\.(?:js|bundle|jsbundle|hbc):\d{1,9}:\d{1,9}/;

export type FeatureFlagName = 'docx_inline_preview';

export const featureFlagsSchema = z.record(z.string(), z.boolean());

const identifierSchema = z.string().regex(/^\w{1,40}$/);

/** Every field is an identifier or a code location, so a report cannot carry names or users' text. */
export const telemetryEventSchema = z.object({
  name: z.enum(['plan_uploaded', 'upload_failed', 'review_done', 'crash']),
  platform: z.enum(['android', 'ios', 'web']),
  /** An error code or an error's class name. */
  code: identifierSchema.optional(),
  stackFrames: z
    .array(z.string().regex(new RegExp(`^${STACK_FRAME_PATTERN.source}$`)))
    .max(MAX_STACK_FRAME_COUNT)
    .optional(),
});

export type TelemetryEvent = z.infer<typeof telemetryEventSchema>;
