import { z } from 'zod';

const LICENCE_MESSAGE = 'Licence expired, ask your manager';

/** The HTTP status and default user-facing message of every error code. */
const ERROR_CATALOG = {
  invalid_input: { status: 400, message: 'Check the highlighted fields.' },
  malformed_request: { status: 400, message: 'This request could not be read.' },
  invalid_code: { status: 400, message: 'This code is wrong or has expired' },
  invalid_file: { status: 400, message: 'This file could not be read.' },
  invalid_photo: { status: 400, message: 'This photo could not be read.' },

  unauthenticated: { status: 401, message: 'Sign in to continue.' },
  invalid_credentials: { status: 401, message: 'Wrong username or password' },

  forbidden: { status: 403, message: 'This account is not allowed to do that.' },
  device_unregistered: { status: 403, message: 'This phone is not registered yet.' },
  device_pending: { status: 403, message: 'Your manager must approve this device.' },
  device_suspended: { status: 403, message: LICENCE_MESSAGE },
  device_retired: { status: 403, message: 'This phone can only send the work that it holds.' },
  licence_expired: { status: 403, message: LICENCE_MESSAGE },
  company_suspended: {
    status: 403,
    message: 'This company is suspended. Nothing was deleted. Ask whoever runs the server.',
  },
  storage_full: {
    status: 403,
    message: 'The company’s storage is full. Ask whoever runs the server for more room.',
  },

  not_found: { status: 404, message: 'This record does not exist or was deleted.' },
  unknown_route: { status: 404, message: 'The server does not know this address.' },
  invalid_join_code: { status: 404, message: 'Code not valid' },

  conflict: { status: 409, message: 'This is no longer possible.' },
  username_taken: { status: 409, message: 'Username taken' },
  stale_revision: { status: 409, message: 'Someone else changed this while you were editing.' },
  report_required: { status: 409, message: 'Submit a report before marking this done.' },

  mail_refused: { status: 409, message: 'The mail was refused.' },
  payload_too_large: { status: 413, message: 'This request is larger than the limit of 1 MB.' },
  update_required: { status: 426, message: 'Update the app. Your work stays on this phone.' },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again in a few minutes.' },

  internal_error: { status: 500, message: 'Something went wrong on the server. Try again.' },
  mail_unavailable: { status: 503, message: 'The mail server cannot be reached.' },
  unavailable: { status: 503, message: 'The server is unavailable. Try again in a moment.' },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOG;

/** User-facing messages keyed by the dot-separated path of the invalid input. */
export type FieldErrors = Record<string, string>;

// `code` is an open string so that an outdated app can parse codes added by a newer server.
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An error response of the API: thrown by the server, and again by the client that parses it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function getErrorMessage(code: ErrorCode): string {
  return ERROR_CATALOG[code].message;
}

export function createApiError(
  code: ErrorCode,
  details: { message?: string; fields?: FieldErrors } = {},
): ApiError {
  const message = details.message ?? getErrorMessage(code);
  return new ApiError(ERROR_CATALOG[code].status, { code, message, fields: details.fields });
}

/** Creates an error whose default message is also attached to the input named `fieldName`. */
export function createFieldError(code: ErrorCode, fieldName: string): ApiError {
  return createApiError(code, { fields: { [fieldName]: getErrorMessage(code) } });
}

export function createInputError(fields: FieldErrors): ApiError {
  const [firstMessage] = Object.values(fields);
  return createApiError('invalid_input', { message: firstMessage, fields });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
