import { expect, test } from 'vitest';

import { paginateBands } from '../src/pdf/worker/bands';

test('signatures keep their lead-in although together they exceed half a page', () => {
  const [text, photos] = [{ height: 400 }, { height: 200 }];
  const signature = { height: 90, leadInHeight: 100 };

  expect(paginateBands([text, photos, signature, signature], 700)).toEqual([
    [text],
    [photos, signature, signature],
  ]);
});
