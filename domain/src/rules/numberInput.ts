import type { Formatter } from '../format';
import { createMessage, type Message } from '../i18n/message';

export type DecimalMark = '.' | ',';

/** A double holds every decimal of this many digits exactly. */
const MAX_DIGIT_COUNT = 15;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Such as "1,234", whose separator could also be a thousands separator. */
const POSSIBLY_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

export function getDecimalMark(formatter: Formatter): DecimalMark {
  return formatter.formatNumber(1.5).includes(',') ? ',' : '.';
}

/** Maps the typographic minus and the output of Arabic and Persian keypads to ASCII. */
function normalizeCharacters(text: string, decimalMark: DecimalMark): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', decimalMark)
    .replace('\u2212', '-');
}

/** Accepts either decimal mark, except where the foreign one could be a thousands separator. */
export function parseNumberInput(
  input: string,
  decimalMark: DecimalMark,
): { value: number } | { error: Message } {
  const text = normalizeCharacters(input.trim(), decimalMark);
  if (!DECIMAL_NUMBER.test(text)) {
    return { error: createMessage('validation.number', { example: `12${decimalMark}5` }) };
  }
  if (POSSIBLY_GROUPED_NUMBER.test(text) && !text.includes(decimalMark)) {
    const wholeNumber = text.replace(/[.,]/, '');
    const fraction = text.replace(/[.,]/, decimalMark);
    return { error: createMessage('validation.ambiguousNumber', { wholeNumber, fraction }) };
  }
  if (text.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return { error: createMessage('validation.maxDigits', { max: MAX_DIGIT_COUNT }) };
  }
  // `|| 0` turns negative zero, which does not survive JSON, into zero.
  return { value: Number(text.replace(',', '.')) || 0 };
}

/** The inverse of `parseNumberInput`. */
export function formatNumberInput(value: number, decimalMark: DecimalMark): string {
  return value
    .toLocaleString('en', { useGrouping: false, maximumFractionDigits: MAX_DIGIT_COUNT })
    .replace('.', decimalMark);
}
