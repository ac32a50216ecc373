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

/** A fraction is written as the reader would type it. */
const FRACTION_FORMAT = { maximumFractionDigits: 20, useGrouping: false, numberingSystem: 'latn' };

export interface Translator {
  language: Language;
  formatMessage: <Code extends MessageCode>(code: Code, ...params: ParamsArgument<Code>) => string;
  /** For a message that was built elsewhere. One that this release cannot read is a general error. */
  renderMessage: (message: MessageOrText) => string;
}

/** `readerLocale` decides the decimal mark of a parameter. */
export function createTranslator(
  language: Language,
  catalog: Partial<Catalog>,
  readerLocale = LANGUAGES[language].locale,
): Translator {
  const getFormat = memoize((code: string) => {
    const pattern = catalog[code as MessageCode];
    if (pattern === undefined) {
      throw new Error(`The catalog of "${language}" has no message "${code}"`);
    }
    return new IntlMessageFormat(pattern, LANGUAGES[language].locale);
  });

  function renderParam(value: unknown): string | number {
    if (typeof value === 'number') {
      return Number.isInteger(value) ? value : value.toLocaleString(readerLocale, FRACTION_FORMAT);
    }
    return typeof value === 'string' ? value : renderMessage(messageSchema.parse(value));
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
