import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { findReportErrors } from '@crewdocket/domain/rules/reportValues';
import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildFormValues, templateFormSchema } from '@/lib/console/templateForm';
import { filledForm } from '@/test/support/formArbitraries';

function checkForms(assertion) {
  fc.assert(fc.property(filledForm, assertion), { seed: 1 });
}

function saveInEditor(fields) {
  return templateFormSchema.safeParse(buildFormValues({ version: 1, fields }));
}

describe('the editor', () => {
  test('saves a template unchanged, with no unused setting', () => {
    checkForms(({ fields }) => {
      expect(saveInEditor(fields).data.fields).toStrictEqual(fields);
    });
  });

  test.for([
    ['removed', (others) => others],
    ['moved to the end', (others, source) => [...others, source]],
    ['made a text', (others, source) => [{ ...source, kind: 'text' }, ...others]],
    [
      'given other options',
      (others, source) => [{ ...source, kind: 'choice', options: ['Coal'] }, ...others],
    ],
  ])('refuses a condition whose field was %s', ([, breakCondition]) => {
    checkForms(({ fields }) => {
      for (const { condition } of fields.filter((field) => field.condition)) {
        const source = fields.find(({ key }) => key === condition.key);
        const others = fields.filter((field) => field !== source);
        expect(saveInEditor(breakCondition(others, omit(source, ['condition']))).success).toBe(
          false,
        );
      }
    });
  });
});

test('a draft yields exactly the answers of its shown fields', () => {
  checkForms(({ fields, draftValues, expectedValues }) => {
    expect(parseDraftValues(fields, draftValues, ',')).toEqual({
      values: expectedValues,
      errors: {},
    });
  });
});

test('a hidden field is not required', () => {
  checkForms(({ fields, expectedValues }) => {
    expect(findReportErrors(fields, expectedValues)).toEqual({});
  });
});

test('an answer to a hidden field is refused', () => {
  checkForms(({ fields, hiddenFields, draftValues, expectedValues }) => {
    for (const { key } of hiddenFields) {
      expect(
        findReportErrors(fields, { ...expectedValues, [key]: draftValues[key] }),
      ).toHaveProperty(key);
    }
  });
});
