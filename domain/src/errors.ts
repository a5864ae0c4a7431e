import * as z from 'zod';

/** Every error of the API, with its HTTP status and default user message. */
export const ERRORS = {
  invalid_input: { status: 400, message: 'Some of the details are not valid.' },
  invalid_reset_code: { status: 400, message: 'That code is wrong or has expired. Ask for a new one.' },
  invalid_join_code: { status: 400, message: 'No school has that join code. Check it and try again.' },
  wrong_password: { status: 400, message: 'Your current password is incorrect.' },
  unsupported_file: { status: 400, message: 'Only PDF, DOCX or image files up to 20 MB.' },
  unreadable_file: { status: 400, message: 'This file is damaged and cannot be opened.' },
  unreadable_timetable: { status: 400, message: 'This file could not be read as a timetable.' },
  unauthenticated: { status: 401, message: 'Please sign in again.' },
  invalid_credentials: { status: 401, message: 'E-mail or password incorrect' },
  forbidden: { status: 403, message: "You don't have access" },
  own_class_review: { status: 403, message: 'Another administrator reviews your own classes.' },
  invalid_signed_url: { status: 403, message: 'This link has expired.' },
  not_found: { status: 404, message: 'There is nothing at this address.' },
  conflict: { status: 409, message: 'This has changed in the meantime. Check it and try again.' },
  idempotency_key_reused: { status: 409, message: 'This Idempotency-Key was used for another request.' },
  email_taken: { status: 409, message: 'This e-mail address already has an account. Sign in instead.' },
  already_member: { status: 409, message: 'You already belong to a school.' },
  last_admin: {
    status: 409,
    message: 'A school needs an administrator. Make someone else an administrator first.',
  },
  class_overlap: { status: 409, message: 'The teacher has another class at this time.' },
  stale_revision: { status: 409, message: 'Someone else changed this class. Check it and try again.' },
  class_cancelled: { status: 409, message: 'This class was cancelled.' },
  class_has_uploads: { status: 409, message: 'This class has uploads, so it can only be cancelled.' },
  class_has_evidence: { status: 409, message: 'This class has evidence, so its time and teacher are fixed.' },
  class_not_taught: { status: 409, message: 'This class is recorded as not taught.' },
  already_reviewed: { status: 409, message: 'Already reviewed' },
  newer_plan_version: { status: 409, message: 'A newer version was uploaded' },
  no_open_query: { status: 409, message: 'There is no open query to reply to.' },
  invalid_request_transition: { status: 409, message: 'This request has already been handled.' },
  class_not_ended: { status: 409, message: 'Evidence can be sent after the class ends.' },
  resource_check_required: { status: 409, message: 'Confirm the resources of this class first.' },
  evidence_already_received: { status: 409, message: 'Evidence for this class has already been sent.' },
  upload_incomplete: { status: 409, message: 'The file did not arrive completely. Try again.' },
  storage_quota_exceeded: { status: 409, message: "Your school's storage is full. Tell an administrator." },
  upload_expired: { status: 410, message: 'This upload has expired. Try again.' },
  payload_too_large: { status: 413, message: 'This request is too large.' },
  app_outdated: { status: 426, message: 'Update the app to continue. Your unsent files are kept.' },
  rate_limited: { status: 429, message: 'Too many attempts. Wait a few minutes and try again.' },
  internal_error: { status: 500, message: 'Something went wrong on the server. Try again.' },
  service_unavailable: { status: 503, message: 'The server is not available right now. Try again shortly.' },
} as const satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERRORS;

/** The JSON body of an error response. Further keys are the error's `details`. */
export const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });

export interface DomainErrorOptions {
  /** Replaces the default user message. */
  message?: string;
  /** Replaces the HTTP status of `code`. */
  status?: number;
  /** Additional response fields. `retryAfterSeconds` is also sent as the Retry-After header. */
  details?: Record<string, unknown>;
  cause?: unknown;
}

/** An error with a user message. Rules and handlers throw it, and the API client rebuilds it. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: Record<string, unknown>;

  constructor(code: ErrorCode, options: DomainErrorOptions = {}) {
    super(options.message ?? ERRORS[code].message, { cause: options.cause });
    this.name = 'DomainError';
    this.code = code;
    this.status = options.status ?? ERRORS[code].status;
    this.details = options.details ?? {};
  }
}

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERRORS, code);
}
