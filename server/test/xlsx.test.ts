import { buffer } from 'node:stream/consumers';

import readXlsxFile from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { generateXlsx, type XlsxCell, type XlsxSheet } from '../src/exports/xlsx';

async function readBack(sheets: XlsxSheet[]) {
  return readXlsxFile(await buffer(generateXlsx(sheets)));
}

test.each<[XlsxCell, unknown]>([
  [12.5, 12.5],
  [true, true],
  ['007', '007'],
  ['=SUM(A1:A9)', '=SUM(A1:A9)'],
  ['Zoë <b> & 李', 'Zoë <b> & 李'],
  [{ dateTime: '2027-03-01' }, new Date('2027-03-01T00:00Z')],
  [{ dateTime: '2027-03-01 18:00' }, new Date('2027-03-01T18:00Z')],
])('the cell %j keeps its type and value', async (cell, expected) => {
  const [sheet] = await readBack([{ name: 'Data', columns: [{ title: 'Value' }], rows: [[cell]] }]);

  expect(sheet?.data).toEqual([['Value'], [expected]]);
});

test('text is cut at the 32,767 characters that a cell holds', async () => {
  const rows = [['x'.repeat(40_000)]];

  const [sheet] = await readBack([{ name: 'Data', columns: [{ title: 'Value' }], rows }]);

  expect(sheet?.data[1]).toEqual([`${'x'.repeat(32_766)}…`]);
});

test('sheet names are made valid and unique', async () => {
  const names = ['Parts: used/left', 'Rooms', 'rooms', 'x'.repeat(40)];

  const sheets = await readBack(
    names.map((name) => ({ name, columns: [{ title: 'A' }], rows: [] })),
  );

  expect(sheets.map(({ sheet }) => sheet)).toEqual([
    'Parts  used left',
    'Rooms',
    'rooms (2)',
    'x'.repeat(31),
  ]);
});

test('a failing row source fails the stream', async () => {
  function* generateRows() {
    yield [1];
    throw new Error('Connection lost');
  }
  const stream = generateXlsx([{ name: 'Data', columns: [{ title: 'A' }], rows: generateRows() }]);

  await expect(buffer(stream)).rejects.toThrow('Connection lost');
});
