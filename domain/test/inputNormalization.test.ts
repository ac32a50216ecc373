import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { instantInputSchema, notesSchema } from '@crewdocket/domain/schemas/primitives';
import { parseInput } from '@crewdocket/domain/validation';
import { expect, test } from 'vitest';

test('an instant with an offset is normalised to UTC', () => {
  expect(instantInputSchema.parse('2027-03-10T09:00:00+01:00')).toBe('2027-03-10T08:00:00.000Z');
});

test.each(['1900-01-01T00:00:00+01:00', '2199-12-31T23:30:00-01:00', '0000-01-01T00:00:00+01:00'])(
  '%s is refused, because its year in UTC is out of range',
  (instant) => {
    expect(() => parseInput(instantInputSchema, instant)).toThrow('Use a year from 1900 to 2199');
  },
);

test.each([
  ['NUL', false, 'a\0b'],
  ['an unpaired surrogate', false, 'a\ud83d'],
  ['an emoji', true, 'a🔧'],
])('text with %s is accepted: %s', (_name, expected, text) => {
  expect(notesSchema.safeParse(text).success).toBe(expected);
});

test.each([
  ['CAFE', true],
  ['quay  café', true],
  ['', true],
  ['cafe mill', false],
])('the search "%s" matches "Café Roma" at "Quay Road": %s', (query, expected) => {
  expect(matchesSearch(query, 'Café Roma', 'Quay Road')).toBe(expected);
});

test('Greek capitals match the start of an accented name', () => {
  expect(matchesSearch('ΚΩΣ', 'Κώστας')).toBe(true);
});
