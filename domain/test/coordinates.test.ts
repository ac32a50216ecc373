import { expect, test } from 'vitest';

import { coordinatesTextSchema, formatCoordinates } from '../src/rules/coordinates';

test.each([
  ['51.1465, 0.875', 51.1465, 0.875],
  ['  -33.86,151.21\n', -33.86, 151.21],
  ['(48.85; -2.35)', 48.85, -2.35],
  ['0 0', 0, 0],
  ['', null, null],
])('reads %j as coordinates', (text, lat, lng) => {
  expect(coordinatesTextSchema.parse(text)).toEqual({ lat, lng });
});

test.each(['51.1465', '51,14', '51,1465, 0,875', '91, 0', '0, 181', 'Ashford'])(
  'refuses %j as coordinates',
  (text) => {
    expect(coordinatesTextSchema.safeParse(text).success).toBe(false);
  },
);

test('formatted coordinates near zero parse to the same values', () => {
  const coordinates = { lat: 51.477928, lng: -0.0000001 };

  expect(coordinatesTextSchema.parse(formatCoordinates(coordinates))).toEqual(coordinates);
});
