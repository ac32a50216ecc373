import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';

import { createMessage, messageSchema, type Message, type MessageOrText } from './i18n/message';
import { ENGLISH } from './i18n/translator';

/** The HTTP status and default user-facing message of every error code. */
const ERROR_CATALOG = {
  invalid_input: { status: 400, messageCode: 'error.invalidInput' },
  malformed_request: { status: 400, messageCode: 'error.malformedRequest' },
  invalid_code: { status: 400, messageCode: 'error.invalidCode' },
  invalid_file: { status: 400, messageCode: 'error.invalidFile' },
  invalid_photo: { status: 400, messageCode: 'error.invalidPhoto' },

  unauthenticated: { status: 401, messageCode: 'error.unauthenticated' },
  invalid_credentials: { status: 401, messageCode: 'error.invalidCredentials' },

  forbidden: { status: 403, messageCode: 'error.forbidden' },
  device_unregistered: { status: 403, messageCode: 'error.deviceUnregistered' },
  device_pending: { status: 403, messageCode: 'error.devicePending' },
  device_suspended: { status: 403, messageCode: 'error.licenceExpired' },
  device_retired: { status: 403, messageCode: 'error.deviceRetired' },
  licence_expired: { status: 403, messageCode: 'error.licenceExpired' },
  company_suspended: { status: 403, messageCode: 'error.companySuspended' },
  storage_full: { status: 403, messageCode: 'error.storageFull' },

  not_found: { status: 404, messageCode: 'error.notFound' },
  unknown_route: { status: 404, messageCode: 'error.unknownRoute' },
  invalid_join_code: { status: 404, messageCode: 'error.invalidJoinCode' },

  conflict: { status: 409, messageCode: 'error.conflict' },
  username_taken: { status: 409, messageCode: 'error.usernameTaken' },
  stale_revision: { status: 409, messageCode: 'error.staleRevision' },
  report_required: { status: 409, messageCode: 'error.reportRequired' },

  mail_refused: { status: 409, messageCode: 'error.mailRefused' },
  payload_too_large: { status: 413, messageCode: 'error.payloadTooLarge' },
  update_required: { status: 426, messageCode: 'error.updateRequired' },
  too_many_attempts: { status: 429, messageCode: 'error.tooManyAttempts' },

  internal_error: { status: 500, messageCode: 'error.internal' },
  mail_unavailable: { status: 503, messageCode: 'error.mailUnavailable' },
  unavailable: { status: 503, messageCode: 'error.unavailable' },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOG;

/** Keyed by the dot-separated path of the invalid input. */
export type FieldErrors = Record<string, MessageOrText>;

// `code` is an open string so that an outdated app can parse codes added by a newer server.
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** `message` as a code with parameters, where it says more than `code` does. */
  reason: messageSchema.optional(),
  fieldReasons: z.record(z.string(), messageSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An error response of the API: thrown by the server, and again by the client that parses it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: ErrorBody['fields'];
  readonly reason: ErrorBody['reason'];
  readonly fieldReasons: ErrorBody['fieldReasons'];

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
    this.reason = body.reason;
    this.fieldReasons = body.fieldReasons;
  }

  toBody(): ErrorBody {
    const { code, message, fields, reason, fieldReasons } = this;
    return { code, message, fields, reason, fieldReasons };
  }
}

function getDefaultReason(code: ErrorCode): Message {
  return createMessage(ERROR_CATALOG[code].messageCode);
}

/** Undefined for a code that a newer server added. */
export function findDefaultReason(code: string): Message | undefined {
  return code in ERROR_CATALOG ? getDefaultReason(code as ErrorCode) : undefined;
}

export function getErrorMessage(code: ErrorCode): string {
  return ENGLISH.renderMessage(getDefaultReason(code));
}

function pickReasons(fields: FieldErrors = {}): ErrorBody['fieldReasons'] {
  const entries = Object.entries(fields).flatMap(([path, error]) =>
    typeof error === 'string' ? [] : [[path, error] as const],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Plain English suits only an error that no phone's user can cause. A phone shows a general one. */
export function createApiError(
  code: ErrorCode,
  { message, fields }: { message?: MessageOrText; fields?: FieldErrors } = {},
): ApiError {
  return new ApiError(ERROR_CATALOG[code].status, {
    code,
    message: ENGLISH.renderMessage(message ?? getDefaultReason(code)),
    fields: fields && mapValues(fields, ENGLISH.renderMessage),
    reason: typeof message === 'string' ? undefined : message,
    fieldReasons: pickReasons(fields),
  });
}

/** Creates an error whose default message is also attached to the input named `fieldName`. */
export function createFieldError(code: ErrorCode, fieldName: string): ApiError {
  return createApiError(code, { fields: { [fieldName]: getDefaultReason(code) } });
}

export function createInputError(fields: FieldErrors): ApiError {
  const [firstMessage] = Object.values(fields);
  return createApiError('invalid_input', { message: firstMessage, fields });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
