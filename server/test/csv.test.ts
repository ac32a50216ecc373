import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { generateCsv } from '@crewdocket/server/exports/csv';
import { expect, test } from 'vitest';

async function writeCsv(row, locale = 'en-GB') {
  return (await buffer(generateCsv({ header: ['Title'], rows: [row], locale }))).toString();
}

async function writeRow(row, locale) {
  return (await writeCsv(row, locale)).split('\r\n')[1];
}

test('the file is UTF-8 with a byte order mark and CRLF', async () => {
  expect(await writeCsv(['Café'])).toBe('\uFEFFTitle\r\nCafé\r\n');
});

test.each([
  ['en-GB', '-1234.5,2'],
  ['de-DE', '-1234,5;2'],
])('numbers in %s are written as %s', async (locale, expected) => {
  expect(await writeRow([-1234.5, 2], locale)).toBe(expected);
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', ' =1+1'])('"%s" is not a formula', async (text) => {
  expect(await writeRow([text])).toBe(`'${text.trim()}`);
});

test.each(['007', '+44 1632 960809', '3/4', '12E3', '1.50', '4000123412341234'])(
  '"%s" is marked as text by a leading tab',
  async (text) => {
    expect(await writeRow([text])).toBe(`"\t${text}"`);
  },
);

test.each([
  ['Sep 5', 'en-GB'],
  ['5 September 2027', 'en-GB'],
  ['9 am', 'en-GB'],
  ['9:30 P.M.', 'en-US'],
  ['£20', 'en-GB'],
  ['20 €', 'de-DE'],
  ['5. März', 'de-DE'],
  ['true', 'en-GB'],
  ['#N/A', 'en-GB'],
])('"%s" stays text in a spreadsheet in %s', async (text, locale) => {
  expect(await writeRow([text], locale)).toBe(`"\t${text}"`);
});

test.each(['4 Quay Road', '5 May Street', '10 m', 'May', '42'])(
  '"%s" is written as it is',
  async (text) => {
    expect(await writeRow([text])).toBe(text);
  },
);

test('a date cell is left for the spreadsheet to parse', async () => {
  expect(await writeRow([{ dateTime: '2027-03-10' }])).toBe('2027-03-10');
});

test('line breaks and quotes stay inside their cell', async () => {
  expect(await writeRow(['a\r\nb', '3/4"'])).toBe('"a\nb","3/4"""');
});

test('rows are read only as the stream is consumed', async () => {
  let readCount = 0;
  function* generateRows() {
    for (; readCount < 100_000; readCount += 1) {
      yield ['x'.repeat(100)];
    }
  }

  await Readable.from(generateCsv({ header: ['Title'], rows: generateRows(), locale: 'en' }))
    .take(3)
    .toArray();

  expect(readCount).toBeLessThan(5_000);
});
