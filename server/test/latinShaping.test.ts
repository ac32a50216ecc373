import { createRequire } from 'node:module';

import { addLatinShaping } from '@crewdocket/server/pdf/worker/latinShaping';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const font = openSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'));

function describeRun({ glyphs, positions, advanceWidth }) {
  return {
    glyphIds: glyphs.map(({ id }) => id),
    advances: positions.map(({ xAdvance }) => xAdvance),
    advanceWidth,
  };
}

test.each(['AVATAR Tyre Works', 'Café “Lumière”, Łódź', 'office 3x4 -> €12.50'])(
  '"%s" is laid out as fontkit lays it out',
  (text) => {
    const expectedRun = font.layout(text, { calt: false });

    expect(describeRun(addLatinShaping(font).layout(text))).toEqual(describeRun(expectedRun));
  },
);
