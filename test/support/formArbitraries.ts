// Random templates with conditions and tables, and drafts that answer even their hidden fields.

import { COLUMN_KINDS } from '@crewdocket/domain/schemas/templateField';
import fc from 'fast-check';

const OPTIONS = ['Gas', 'Oil', 'Wood'];

const fieldSeed = fc.record({
  kind: fc.constantFrom(
    'bool',
    'bool',
    'choice',
    'section',
    'table',
    'text',
    'number',
    'checklist',
  ),
  required: fc.boolean(),
  sourceIndex: fc.option(fc.nat(20), { freq: 3 }),
  answerIndex: fc.nat(5),
  conditionIndex: fc.nat(5),
  columnKinds: fc.array(fc.constantFrom(...COLUMN_KINDS), { minLength: 1, maxLength: 6 }),
  rowCount: fc.integer({ min: 1, max: 4 }),
});

function pickAnswer(kind, index) {
  return kind === 'bool' ? index % 2 === 0 : OPTIONS[index % OPTIONS.length];
}

/** No label or text answer is part of another, so a search of printed text is exact. */
function buildBasicField(key, kind, required) {
  const options = kind === 'choice' || kind === 'checklist' ? OPTIONS : [];
  return { key, kind, options, label: `L${key}L`, required: required && kind !== 'section' };
}

/** The answer as typed into a draft, and as it must be submitted. */
function buildAnswer({ key, kind, columns }, index, rowCount = 0) {
  if (kind === 'table') {
    const buildRows = (form) =>
      Array.from({ length: rowCount }, (_, row) =>
        Object.fromEntries(
          columns.map((column) => [column.key, buildAnswer(column, index + row)[form]]),
        ),
      );
    return { typed: [{}, ...buildRows('typed')], submitted: buildRows('submitted') };
  }
  if (kind === 'number') {
    return { typed: `${index},5`, submitted: index + 0.5 };
  }
  const value =
    { text: `A${key}N${index}A`, date: `2027-03-1${index}`, checklist: [pickAnswer(kind, index)] }[
      kind
    ] ?? pickAnswer(kind, index);
  return { typed: value, submitted: value };
}

/** The rule for conditions, written recursively so that it checks the product's single pass. */
function isShown(fields, field, values) {
  const earlierFields = fields.slice(0, fields.indexOf(field));
  const section =
    field.kind === 'section' ? undefined : earlierFields.findLast(({ kind }) => kind === 'section');
  const source = earlierFields.find(({ key }) => key === field.condition?.key);
  const isConditionMet =
    !source ||
    (isShown(fields, source, values) && field.condition.answers.includes(values[source.key]));
  return isConditionMet && (!section || isShown(fields, section, values));
}

function buildForm(seeds) {
  const fields = [buildBasicField('F', 'bool', true)];
  const answers = { F: buildAnswer(fields[0], seeds[0].conditionIndex) };

  for (const [index, seed] of seeds.entries()) {
    const field = buildBasicField(`F${index}`, seed.kind, seed.required);
    const sources = fields.filter(({ kind }) => kind === 'bool' || kind === 'choice');
    if (seed.sourceIndex !== null) {
      const { key, kind } = sources[seed.sourceIndex % sources.length];
      field.condition = { key, answers: [pickAnswer(kind, seed.conditionIndex)] };
    }
    if (seed.kind === 'table') {
      field.columns = seed.columnKinds.map((kind, column) =>
        buildBasicField(`F${index}C${column}`, kind, seed.required),
      );
    }
    if (seed.kind !== 'section') {
      answers[field.key] = buildAnswer(field, seed.answerIndex, seed.rowCount);
    }
    fields.push(field);
  }

  const questions = fields.filter(({ key }) => key in answers);
  const draftValues = Object.fromEntries(questions.map(({ key }) => [key, answers[key].typed]));
  const shownFields = questions.filter((field) => isShown(fields, field, draftValues));
  return {
    fields,
    draftValues,
    shownFields,
    hiddenFields: questions.filter((field) => !shownFields.includes(field)),
    expectedValues: Object.fromEntries(shownFields.map(({ key }) => [key, answers[key].submitted])),
  };
}

export const filledForm = fc.array(fieldSeed, { minLength: 4, maxLength: 14 }).map(buildForm);
