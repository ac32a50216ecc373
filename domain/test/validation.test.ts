import { expect, test } from 'vitest';
import { z } from 'zod';

import { parseInput } from '../src/validation';

const HUGE_LIST = Array(100_000).fill(1);

test('a huge valid list is accepted', () => {
  expect(parseInput(z.array(z.number()), HUGE_LIST)).toHaveLength(HUGE_LIST.length);
});

test('a huge invalid list is refused without an error for each element', () => {
  expect(() => parseInput(z.array(z.string()), HUGE_LIST)).toThrow('too long or not valid');
});

test('an object with too many keys is refused', () => {
  const schema = z.record(z.string(), z.number());

  expect(() => parseInput(schema, { ...HUGE_LIST })).toThrow('at most 1000 fields');
});
