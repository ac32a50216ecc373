import { ApiError, findDefaultReason } from '@crewdocket/domain/errors';
import { SHARED_MESSAGES } from '@crewdocket/domain/i18n/en/shared';
import { createMessage, type Message } from '@crewdocket/domain/i18n/message';
import { ENGLISH } from '@crewdocket/domain/i18n/translator';
import { mapValues } from 'es-toolkit/object/mapValues';

import { ConnectionError, UnexpectedResponseError } from '@/services/backend';
import { StorageError } from '@/services/keyValueStore';

const UNKNOWN_ERROR = createMessage('error.unknown');

/** A newer server may send a `reason` that this release has no words for. */
function chooseMessage(reason: Message | undefined, english: string, fallback: Message): Message {
  const message = reason !== undefined && reason.code in SHARED_MESSAGES ? reason : fallback;
  return ENGLISH.renderMessage(message) === english ? message : { ...message, english };
}

function explainUnexpectedResponse({ status }: UnexpectedResponseError): Message {
  if (status === 413) {
    return createMessage('error.proxyLimit');
  }
  return status < 300
    ? createMessage('error.unreadableResponse')
    : createMessage('error.serverStatus', { status });
}

/** A message that can be shown to the user, for any thrown value. */
export function explainError(error: unknown): Message {
  if (error instanceof ApiError) {
    const fallback = findDefaultReason(error.code) ?? UNKNOWN_ERROR;
    return chooseMessage(error.reason, error.message, fallback);
  }
  if (error instanceof ConnectionError) {
    return createMessage('error.connection');
  }
  if (error instanceof UnexpectedResponseError) {
    return explainUnexpectedResponse(error);
  }
  return error instanceof StorageError ? createMessage('error.phoneStorage') : UNKNOWN_ERROR;
}

export function explainFieldError(english: string, reason: Message | undefined): Message {
  return chooseMessage(reason, english, createMessage('validation.invalid'));
}

/** Keyed by the path of the input. Empty unless `error` names inputs. */
export function explainFieldErrors(error: unknown): Record<string, Message> {
  if (!(error instanceof ApiError)) {
    return {};
  }
  const { fields = {}, fieldReasons = {} } = error;
  return mapValues(fields, (english, path) => explainFieldError(english, fieldReasons[path]));
}

/** `explainError` in English, for the console. */
export function describeError(error: unknown): string {
  return ENGLISH.renderMessage(explainError(error));
}
