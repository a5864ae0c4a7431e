import { DomainError } from '@lesson-tracker/domain/errors';

/** A request that got no response. A write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(
    readonly isTimeout: boolean,
    options?: ErrorOptions,
  ) {
    super(
      isTimeout
        ? 'The server is taking too long to answer.'
        : "Can't reach the server. Check your connection.",
      options,
    );
    this.name = 'NetworkError';
  }
}

/** The 304 response to a conditional request. */
export class NotModifiedError extends Error {}

/** Returns whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof DomainError && error.status >= 500);
}

export function getUserMessage(error: unknown): string {
  return error instanceof DomainError || error instanceof NetworkError
    ? error.message
    : 'Something went wrong. Try again.';
}

export function isAccessError(error: unknown): boolean {
  return error instanceof DomainError && error.code === 'forbidden';
}
