import { DomainError } from '@lesson-tracker/domain/errors';
import type * as z from 'zod';

/** Names the field in an issue whose schema has no message of its own. */
function describeIssue({ path = [], input }: z.core.$ZodRawIssue): string {
  const field = path.join('.') || 'The request body';
  return input === undefined ? `${field} is required.` : `${field} is not valid.`;
}

/** Parses `value`, or throws 400 with the message and `field` of the first issue. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value, { error: describeIssue });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new DomainError('invalid_input', {
    message: issue?.message,
    details: { field: issue?.path.join('.') },
  });
}
