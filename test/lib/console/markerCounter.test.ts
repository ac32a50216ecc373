import { expect, test } from 'vitest';

import { createMarkerCounter } from '@/lib/console/markerCounter';

test('a marker that is split between chunks is counted once', () => {
  const countMarkers = createMarkerCounter('\r\n');

  const counts = ['a\r\nb\r', '\nc\n'].map((chunk) => countMarkers(Buffer.from(chunk)));

  expect(counts).toEqual([1, 2]);
});

test('a marker directly after a partial one is counted', () => {
  expect(createMarkerCounter('PK34')(Buffer.from('PKPK34'))).toBe(1);
});
