import { expect, test } from 'vitest';

import { buildField } from '@/test/support/templateFields';

import { mergeTemplateFields } from '../src/rules/templateMerge';

const [serial, model, notes, fuel, flue] = ['Serial', 'Model', 'Notes', 'Fuel', 'Flue'].map(
  (label) => buildField(label),
);
const renamedModel = { ...model, label: 'Make' };

function mergeEdits(local, remote) {
  return mergeTemplateFields({ base: [serial, model, notes], local, remote });
}

test('fields added by both edits keep their positions', () => {
  const merged = mergeEdits([serial, fuel, model, notes], [serial, model, notes, flue]);
  expect(merged).toEqual([serial, fuel, model, notes, flue]);
});

test('fields removed by either edit stay removed', () => {
  expect(mergeEdits([model, notes], [serial, model])).toEqual([model]);
});

test('different settings of one field are both kept', () => {
  const merged = mergeEdits([renamedModel], [{ ...model, required: true }]);
  expect(merged).toEqual([{ ...renamedModel, required: true }]);
});

test('the local edit wins when both changed one setting', () => {
  expect(mergeEdits([renamedModel], [{ ...model, label: 'Type' }])).toEqual([renamedModel]);
});

test('an edited field survives its removal by the other edit', () => {
  const merged = mergeEdits([serial, notes], [serial, renamedModel, notes]);
  expect(merged).toEqual([serial, renamedModel, notes]);
});

test('a local reordering is kept', () => {
  const merged = mergeEdits([notes, serial, model], [serial, renamedModel, notes]);
  expect(merged).toEqual([notes, serial, renamedModel]);
});

test('a remote reordering is kept', () => {
  const merged = mergeEdits([serial, renamedModel, notes], [notes, serial, model]);
  expect(merged).toEqual([notes, serial, renamedModel]);
});
