import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFormatter } from '../src/format';
import { ENGLISH } from '../src/i18n/translator';
import { formatNumberInput, getDecimalMark, parseNumberInput } from '../src/rules/numberInput';

function describeRefusal(text, decimalMark) {
  return ENGLISH.renderMessage(parseNumberInput(text, decimalMark).error);
}

test.each([
  ['12,5', '.', 12.5],
  ['12.5', ',', 12.5],
  ['1.234', '.', 1.234],
  ['1,234', ',', 1.234],
  ['0,125', '.', 0.125],
  ['1234,567', '.', 1234.567],
  [' -3 ', '.', -3],
  ['−3', '.', -3],
  [',5', '.', 0.5],
  ['7.', '.', 7],
  ['-0', '.', 0],
  ['١٢٫٥', '.', 12.5],
  ['۱۲', '.', 12],
])('"%s" with decimal mark "%s" parses as %d', (text, decimalMark, value) => {
  expect(parseNumberInput(text, decimalMark)).toEqual({ value });
});

test.each(['1,.,2', '1.2.3', '1,234.5', '1 234', '12 bar', '1e3', '0x10', 'Infinity', '-', '.'])(
  '"%s" is not a number',
  (text) => {
    expect(describeRefusal(text, '.')).toBe('Enter a number, such as 1250 or 12.5');
  },
);

test.each([
  ['1,234', '.', 'This could mean 1234 or 1.234. Type the one you mean.'],
  ['1.234', ',', 'This could mean 1234 or 1,234. Type the one you mean.'],
])('"%s" is ambiguous with decimal mark "%s"', (text, decimalMark, error) => {
  expect(describeRefusal(text, decimalMark)).toBe(error);
});

test('a number that would lose digits is refused', () => {
  expect(describeRefusal('9007199254740993', '.')).toBe('Use at most 15 digits');
});

test.each([
  ['en-GB', '.'],
  ['it-IT', ','],
  ['de-CH', '.'],
])('the decimal mark of %s is "%s"', (locale, decimalMark) => {
  expect(getDecimalMark(createFormatter({ locale }))).toBe(decimalMark);
});

test('a formatted number parses back to itself', () => {
  const property = fc.property(
    fc.integer(),
    fc.integer({ min: 0, max: 9 }),
    fc.constantFrom('.', ','),
    (digits, scale, decimalMark) => {
      const value = Number(`${digits}e-${scale}`);
      const text = formatNumberInput(value, decimalMark);
      expect(parseNumberInput(text, decimalMark)).toEqual({ value });
    },
  );
  fc.assert(property, { seed: 1 });
});
