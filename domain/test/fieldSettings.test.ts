import { describe, expect, test } from 'vitest';

import { buildField } from '@/test/support/templateFields';

import { createFormatter } from '../src/format';
import { TRANSLATORS } from '../src/i18n/catalogs';
import { languageSchema } from '../src/i18n/languages';
import { ENGLISH } from '../src/i18n/translator';
import { listPhotoHashes } from '../src/rules/answers';
import { describeFlag } from '../src/rules/answerText';
import {
  applyCorrection,
  describeCorrectedText,
  describeCorrections,
} from '../src/rules/corrections';
import { applyDraftEdits, parseDraftAnswer } from '../src/rules/draftValues';
import { findLastAnswer } from '../src/rules/earlierReports';
import { listFlags } from '../src/rules/flags';
import { findAnswerError } from '../src/rules/reportValues';
import { mergeTemplateFields } from '../src/rules/templateMerge';
import { templateFieldsSchema } from '../src/schemas/template';
import { listStarterTemplates } from '../src/starterTemplates/library';

const CO2 = buildField('CO2', 'number', {
  unit: '%',
  min: 0,
  normalMin: 8,
  normalMax: 10,
  max: 21,
});
const SAFE = buildField('Safe', 'bool', { flaggedAnswers: [false] });
const PARTS = buildField('Parts', 'table', {
  columns: [buildField('Item', 'text', { required: true }), buildField('Count', 'number')],
});
const CHECKS = buildField('Checks', 'checklist', { options: ['Flue', 'Burner'] });
const SIGNATURE = buildField('Signature', 'signature', { required: true });
const INK = { width: 300, height: 100, strokes: [[10, 10, 90, 60]] };

describe.each(languageSchema.options)('in "%s"', (language) => {
  test.each(listStarterTemplates(TRANSLATORS[language]))(
    'the starter "$title" is a valid template',
    ({ fields }) => {
      expect(templateFieldsSchema.parse(fields)).toEqual(fields);
    },
  );
});

test.each([
  ['Enter at least 10', { ...CO2, max: 9 }],
  ['This kind of field has no such setting', { ...SAFE, unit: 'bar' }],
  ['Choose among the answers that this field offers', { ...SAFE, flaggedAnswers: ['No'] }],
  ['Add at least one column', { ...PARTS, columns: [] }],
  [
    'A table has at most 6 columns',
    { ...PARTS, columns: [...'ABCDEFG'].map((label) => buildField(label)) },
  ],
  ['Add at least one field', buildField('Readings', 'section')],
])('a template is refused with "%s"', (message, field) => {
  expect(templateFieldsSchema.safeParse([field]).error.issues).toMatchObject([{ message }]);
});

test.each([
  ['Enter at most 21 %', CO2, 910],
  ['Enter at least 0 %', CO2, -1],
  ['Choose one of the options', CHECKS, ['Pump']],
  ['Row 2, Item: An answer is required', PARTS, [{ item: 'Seal' }, { count: 2 }]],
  ['Row 1 has a column that is not in the template', PARTS, [{ item: 'Seal', price: 3 }]],
  ['A table holds at most 100 rows', PARTS, Array(101).fill({ item: 'Seal' })],
  ['Not a valid row', PARTS, ['Seal']],
])('an answer is refused with "%s"', (message, field, value) => {
  expect(ENGLISH.renderMessage(findAnswerError(field, value))).toBe(message);
});

test.each([
  [{ co2: 10, safe: true }, []],
  [{ co2: 7.5 }, ['CO2 is 7.5 %. Normal is 8 to 10 %.']],
  [{ safe: false }, ['Safe: No']],
])('the flags of %j are %j', (values, expectedTexts) => {
  const formatter = createFormatter({ locale: 'en-GB' });

  expect(listFlags([CO2, SAFE], values).map((flag) => describeFlag(flag, formatter))).toEqual(
    expectedTexts,
  );
});

test.each([
  ['Parts, row 2: Valve → Pump', ['Seal', 'Pump', 'Hose']],
  ['Parts, row 1: Seal → (empty)', ['Valve', 'Hose']],
  ['Parts, row 4: (empty) → Pump', ['Seal', 'Valve', 'Hose', 'Pump']],
])('the correction of a table reads "%s"', (expectedText, correctedItems) => {
  const buildValues = (items) => ({ parts: items.map((item) => ({ item })) });
  const report = {
    values: buildValues(['Seal', 'Valve', 'Hose']),
    corrections: [{ heading: {}, values: buildValues(correctedItems) }],
  };

  const [{ texts }] = describeCorrections([PARTS], report, createFormatter({ locale: 'en-GB' }));

  expect(texts.map((text) => describeCorrectedText(text, ENGLISH))).toEqual([expectedText]);
});

test('the ticks of a checklist are no photos', () => {
  expect(
    listPhotoHashes([CHECKS, buildField('Photos', 'photo')], {
      checks: ['Flue'],
      photos: ['hash'],
    }),
  ).toEqual(['hash']);
});

describe('a signature', () => {
  test('of one dot does not answer a required field', () => {
    expect(parseDraftAnswer(SIGNATURE, { ...INK, strokes: [[10, 10, 11, 12]] }, '.')).toEqual({
      error: { code: 'validation.signatureRequired' },
    });
  });

  test.each([
    ['is cleared by a change above it', { co2: '8' }, undefined],
    ['survives a change below it', { safe: true }, INK],
    ['survives an edit that changes nothing', { co2: '9' }, INK],
  ])('%s', (_description, edits, expected) => {
    expect(
      applyDraftEdits([CO2, SIGNATURE, SAFE], { co2: '9', signature: INK }, edits).signature,
    ).toBe(expected);
  });

  test('that one correction hid returns with the next', () => {
    const fields = [SAFE, { ...SIGNATURE, condition: { key: 'safe', answers: [true] } }];
    const report = {
      heading: {},
      values: { safe: true, signature: INK },
      correctedValues: { safe: false },
    };

    expect(applyCorrection(fields, report, { heading: {}, values: { safe: true } }).values).toEqual(
      report.values,
    );
  });
});

test.each([
  ['a renamed field of the same template', 'same', { label: 'Carbon dioxide' }, 9],
  ['the same label in another template', 'other', { key: 'reading' }, 9],
  [
    'the same key under another label in another template',
    'other',
    { label: 'Humidity' },
    undefined,
  ],
  ['a field with another unit', 'same', { unit: 'ppm' }, undefined],
])('the last answer to %s', (_description, namedTemplateId, changes, expected) => {
  const reports = [{ namedTemplateId: 'same', fields: [CO2], values: { co2: 9 } }];

  expect(findLastAnswer(reports, { ...CO2, ...changes }, namedTemplateId)?.value).toBe(expected);
});

test('a merge keeps the removal of a setting beside a new label', () => {
  const merged = mergeTemplateFields({
    base: [SAFE],
    local: [buildField('Safe', 'bool')],
    remote: [{ ...SAFE, label: 'Sound' }],
  });

  expect(merged).toEqual([{ ...buildField('Safe', 'bool'), label: 'Sound' }]);
});
