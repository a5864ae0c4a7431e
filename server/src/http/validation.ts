import { DomainError } from '@lesson-tracker/domain/errors';
import type * as z from 'zod';

/** Names the field in an issue whose schema has no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = (issue.path ?? []).join('.') || 'The request body';
  if (issue.input === undefined) return `${field} is required.`;
  if (issue.code === 'invalid_value') return `${field} must be one of: ${issue.values.join(', ')}.`;
  if (issue.code === 'invalid_type') return `${field} must be of type ${issue.expected}.`;
  return `${field} is not valid.`;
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
