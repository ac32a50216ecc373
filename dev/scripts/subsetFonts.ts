// Regenerates assets/fonts. To use another Feather icon, add its name to iconNames.json and run
// `npm run fonts`.
import { readFile, writeFile } from 'node:fs/promises';

import featherGlyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { pickBy, range } from 'es-toolkit';
import subsetFont from 'subset-font';

import iconNames from './iconNames.json';

const FEATHER_URL = import.meta.resolve('@react-native-vector-icons/feather/fonts/Feather.ttf');
const INTER_URL = import.meta
  .resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');

/** The end of the Mathematical Operators block, the last one that Inter's Latin file draws from. */
const LATIN_CODE_POINT_LIMIT = 0x2300;

const TEXT_FONT_OPTIONS = {
  targetFormat: 'woff2',
  variationAxes: { wght: { min: 400, max: 700 } },
  keepFeatures: ['kern', 'tnum'],
} as const;

async function writeIconFont(): Promise<void> {
  const glyphs = pickBy(featherGlyphs, (_codePoint, name) => iconNames.includes(name));
  const source = await readFile(new URL(FEATHER_URL));
  const font = await subsetFont(source, String.fromCodePoint(...Object.values(glyphs)));
  await writeFile('assets/fonts/feather.ttf', font);
  await writeFile('assets/fonts/feather.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}

async function writeLatinTextFont(): Promise<void> {
  const source = await readFile(new URL(INTER_URL));
  const characters = String.fromCodePoint(...range(LATIN_CODE_POINT_LIMIT));
  const font = await subsetFont(source, characters, TEXT_FONT_OPTIONS);
  await writeFile('assets/fonts/inter-latin.woff2', font);
}

await writeIconFont();
await writeLatinTextFont();
