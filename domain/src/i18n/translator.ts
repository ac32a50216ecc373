import { memoize } from 'es-toolkit/function/memoize';
import { mapValues } from 'es-toolkit/object/mapValues';
import { attempt } from 'es-toolkit/util/attempt';
import { IntlMessageFormat } from 'intl-messageformat';

import { SHARED_MESSAGES } from './en/shared';
import { LANGUAGES, type Language } from './languages';
import {
  messageSchema,
  type Catalog,
  type Message,
  type MessageCode,
  type MessageOrText,
  type ParamsArgument,
} from './message';

/** `{value, number, reading}` keeps every decimal, and has no separator that would spoil a year. */
const NAMED_FORMATS = { number: { reading: { maximumFractionDigits: 20, useGrouping: false } } };

export interface Translator {
  language: Language;
  formatMessage: <Code extends MessageCode>(code: Code, ...params: ParamsArgument<Code>) => string;
  /** For a message that was built elsewhere. One that this release cannot read is a general error. */
  renderMessage: (message: MessageOrText) => string;
}

export function createTranslator(language: Language, catalog: Partial<Catalog>): Translator {
  const getFormat = memoize((code: string) => {
    const pattern = catalog[code as MessageCode];
    if (pattern === undefined) {
      throw new Error(`The catalog of "${language}" has no message "${code}"`);
    }
    return new IntlMessageFormat(pattern, LANGUAGES[language].locale, NAMED_FORMATS);
  });

  function renderParam(value: unknown): string | number {
    const isPrimitive = typeof value === 'string' || typeof value === 'number';
    return isPrimitive ? value : renderMessage(messageSchema.parse(value));
  }

  function formatMessage(code: string, params: Message['params'] = {}): string {
    return String(getFormat(code).format(mapValues(params, renderParam)));
  }

  function renderMessage(message: MessageOrText): string {
    if (typeof message === 'string') {
      return message;
    }
    if (language === 'en' && message.english !== undefined) {
      return message.english;
    }
    const [, text] = attempt(() => formatMessage(message.code, message.params));
    return text ?? formatMessage('error.unknown');
  }

  return { language, formatMessage, renderMessage };
}

/** For the console and the API's own text. It holds only the shared messages. */
export const ENGLISH = createTranslator('en', SHARED_MESSAGES);
