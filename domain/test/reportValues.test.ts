import { describe, expect, test } from 'vitest';

import { buildField } from '@/test/support/templateFields';

import { createFormatter } from '../src/format';
import { ENGLISH } from '../src/i18n/translator';
import { formatValue } from '../src/rules/answerText';
import { parseDraftValues } from '../src/rules/draftValues';
import { fitPhotoSize } from '../src/rules/photoSize';
import { findAnswerError, findReportErrors } from '../src/rules/reportValues';

const buildSignature = (strokes) => ({ width: 300, height: 200, strokes });
const buildHashes = (count) => Array.from({ length: count }, (_, index) => `${index}`.repeat(64));

function findRequiredError(kind, value) {
  return findAnswerError(buildField('Answer', kind, { required: true, options: ['Gas'] }), value);
}

describe('validation', () => {
  test.each([
    ['bool', false],
    ['number', 0],
  ])('a required %s field is answered by %s', (kind, value) => {
    expect(findRequiredError(kind, value)).toBeUndefined();
  });

  test.each([
    ['text', ' \n', 'An answer is required'],
    ['bool', null, 'Choose yes or no'],
    ['photo', [], 'A photo is required'],
    ['signature', buildSignature([[]]), 'A signature is required'],
  ])('a required %s field is not answered by %j', (kind, value, message) => {
    expect(ENGLISH.renderMessage(findRequiredError(kind, value))).toBe(message);
  });

  test.each([
    ['text', 'Use at most 500 characters', 'x'.repeat(501)],
    ['longtext', 'Use at most 10,000 characters', 'x'.repeat(10_001)],
    ['number', 'Enter a number', '12'],
    ['date', 'Enter a valid date', '2027-02-29'],
    ['time', 'Enter a valid time', '24:00'],
    ['choice', 'Choose one of the options', 'Coal'],
    ['photo', 'Add at most 5 photos', buildHashes(6)],
    ['signature', 'Not a valid signature', buildSignature([[1, 2, 3]])],
    [
      'signature',
      'A signature holds at most 10,000 points',
      buildSignature([Array(20_002).fill(1)]),
    ],
  ])('a %s field reports "%s"', (kind, message, value) => {
    expect(ENGLISH.renderMessage(findRequiredError(kind, value))).toBe(message);
  });

  test('an answer to a field of another version is refused', () => {
    expect(findReportErrors([buildField('Serial')], { model: 'X1' })).toEqual({
      model: 'This field is not in the template',
    });
  });
});

describe('parseDraftValues', () => {
  const fields = [buildField('Pressure', 'number'), buildField('Serial')];

  test('converts typed numbers', () => {
    expect(parseDraftValues(fields, { pressure: '12,5' }, '.').values).toEqual({ pressure: 12.5 });
  });

  test('leaves digits in a text field as text', () => {
    expect(parseDraftValues(fields, { serial: '007' }, '.').values).toEqual({ serial: '007' });
  });

  test('omits blank answers', () => {
    const result = parseDraftValues(fields, { pressure: ' ', serial: null }, '.');
    expect(result).toEqual({ values: {}, errors: {} });
  });

  test('reports unparsable text in an optional number field', () => {
    expect(parseDraftValues(fields, { pressure: '1,.,2' }, '.').errors).toHaveProperty('pressure');
  });
});

test.each([
  ['bool', false, 'No'],
  ['number', 0, '0'],
  ['number', 1234.5, '1234,5'],
  ['number', 2019, '2019'],
  ['checklist', ['Floors', 'Bins'], 'Floors, Bins'],
  ['date', '2027-03-01', '1 March 2027'],
  ['time', '00:30', '00:30'],
  ['text', '2027-03-01', '2027-03-01'],
  ['photo', buildHashes(2), '2 photos'],
  ['signature', buildSignature([[1, 2]]), 'Signed'],
  ['date', null, ''],
])('formatValue formats a %s answer (case %#) without a time zone', (kind, value, text) => {
  const formatter = createFormatter({ locale: 'de-DE', timeZone: 'America/Los_Angeles' });
  expect(formatValue({ kind }, value, formatter)).toBe(text);
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [800, 600, 800, 600],
  [20_000, 2, 1600, 1],
])('a photo of %i × %i is uploaded at %i × %i', (width, height, fittedWidth, fittedHeight) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: fittedWidth, height: fittedHeight });
});
