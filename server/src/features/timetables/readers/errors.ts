import { DomainError } from '@lesson-tracker/domain/errors';

export function createUnreadableError(message: string, cause?: unknown): DomainError {
  return new DomainError('unreadable_timetable', { message, cause });
}

/** `unit` is the plural noun for what exceeds `limit`. */
export function createLimitError(limit: number, unit: string): DomainError {
  return createUnreadableError(
    `This file has more than ${limit.toLocaleString('en')} ${unit}, which is the limit. Export only one timetable and try again.`,
  );
}
