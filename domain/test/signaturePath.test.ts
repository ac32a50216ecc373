import { chunk } from 'es-toolkit/array/chunk';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  buildSignaturePath,
  getSignatureViewport,
  resizeSignature,
} from '../src/rules/signaturePath';

test('each stroke is a separate subpath', () => {
  const strokes = [
    [1, 2, 3, 4],
    [5, 6, 7, 8],
  ];
  expect(buildSignaturePath({ strokes })).toBe('M1 2L1 2 3 4M5 6L5 6 7 8');
});

test('a stroke of one point has a segment, so that it is drawn as a dot', () => {
  expect(buildSignaturePath({ strokes: [[5, 6]] })).toBe('M5 6L5 6');
});

test('the viewport crops a tall canvas to the strokes', () => {
  const signature = { width: 360, height: 700, strokes: [[50, 300, 300, 450]] };
  expect(getSignatureViewport(signature).viewBox).toBe('40 290 270 170');
});

test('resizing keeps the proportions of the strokes', () => {
  const signature = { width: 800, height: 300, strokes: [[0, 0, 800, 200]] };
  expect(resizeSignature(signature, 400, 700).strokes).toEqual([[0, 300, 400, 400]]);
});

test('resizing keeps every point, inside the new canvas', () => {
  const point = fc.tuple(fc.nat(1000), fc.nat(1000));
  const stroke = fc.array(point, { minLength: 1 }).map((points) => points.flat());
  const edge = fc.integer({ min: 100, max: 999 });

  const property = fc.property(fc.array(stroke), edge, edge, (strokes, width, height) => {
    const resized = resizeSignature({ width: 1000, height: 1000, strokes }, width, height);
    const visiblePoints = chunk(resized.strokes.flat(), 2).filter(
      ([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height,
    );
    expect(visiblePoints).toHaveLength(strokes.flat().length / 2);
  });
  fc.assert(property, { seed: 1 });
});
