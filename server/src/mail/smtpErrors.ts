import { createApiError, type ApiError } from '@crewdocket/domain/errors';
import truncate from 'es-toolkit/compat/truncate';

const MAX_REPLY_LENGTH = 200;
const FIRST_PERMANENT_CODE = 500;
const STORAGE_EXCEEDED_CODE = 552;
const OPERATOR_ADVICE = 'Tell whoever runs the server.';

/** The properties that Nodemailer adds to its errors. */
export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function quoteReply({ response = '' }: SmtpError): string {
  const reply = truncate(response.replace(/[\s\p{Control}]+/gu, ' '), { length: MAX_REPLY_LENGTH });
  return reply && ` The mail server said: “${reply}”`;
}

/** Undefined unless the fault lies with this message, so that no retry can succeed. */
function describeRefusal({ code, command, responseCode = 0 }: SmtpError): string | undefined {
  const exceedsAnnouncedSize = code === 'EMESSAGE' && command === 'MAIL FROM';
  if (exceedsAnnouncedSize || responseCode === STORAGE_EXCEEDED_CODE) {
    return 'The mail is too large, or the mailbox is full.';
  }
  if (responseCode < FIRST_PERMANENT_CODE) {
    return undefined;
  }
  if (command === 'RCPT TO') {
    return 'The address was refused. Check its spelling.';
  }
  return command === 'DATA' ? 'The mail was refused.' : undefined;
}

/** Quotes no reply that could name the operator's account. */
function describeOutage(error: SmtpError): string {
  const { code, command, responseCode = 0 } = error;
  if (code === 'ETLS') {
    return `The mail server offers no secure connection. ${OPERATOR_ADVICE}`;
  }
  if (code === 'EAUTH' || responseCode >= FIRST_PERMANENT_CODE) {
    return `The mail server does not accept this server’s login or sender. ${OPERATOR_ADVICE}`;
  }
  return command === 'RCPT TO' || command === 'DATA'
    ? `The mail cannot be accepted for now.${quoteReply(error)}`
    : 'The mail server cannot be reached.';
}

export function toMailError(cause: SmtpError): ApiError {
  const refusal = describeRefusal(cause);
  const error =
    refusal === undefined
      ? createApiError('mail_unavailable', { message: describeOutage(cause) })
      : createApiError('mail_refused', { message: refusal + quoteReply(cause) });
  return Object.assign(error, { cause });
}
