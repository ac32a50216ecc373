import { buffer } from 'node:stream/consumers';

import { generateXlsx } from '@crewdocket/server/exports/xlsx';
import ExcelJS from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { parseBytes } from './parseFile';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const CLIENT_ROWS = [
  ['Name', 'Phone', 'Street', 'ZIP', 'Lat', 'Lng'],
  ['Café Lumière', '01632 960809', '9 Bank Street', 97301, 51.15, -0.87],
];

function createWorkbook(rowsBySheet: Record<string, (string | number)[][]>) {
  const sheets = Object.entries(rowsBySheet).map(([name, [titles, ...rows]]) => ({
    name,
    columns: titles.map((title) => ({ title: String(title) })),
    rows,
  }));
  return buffer(generateXlsx(sheets));
}

async function createWorkbookWithCell(column, rowNumber) {
  const parts = unzipSync(await createWorkbook({ Clients: CLIENT_ROWS }));
  const row = `<row r="${rowNumber}"><c r="${column}${rowNumber}"><v>1</v></c></row>`;
  const sheet = strFromU8(parts[SHEET_PATH]).replace('</sheetData>', `${row}$&`);
  return zipSync({ ...parts, [SHEET_PATH]: strToU8(sheet) });
}

test('text and number cells are read', async () => {
  const { sample } = await parseBytes(await createWorkbook({ Clients: CLIENT_ROWS }));

  expect(sample).toMatchObject([
    { name: 'Café Lumière', phone: '01632 960809', address: '9 Bank Street, 97301', lng: -0.87 },
  ]);
});

test.each([
  ['00000', 2134, '02134'],
  ['0#" "##" "##" "##" "##', 163296034, '01 63 29 60 34'],
  ['\\+0', 441632960342, '+441632960342'],
  ['#,##0.000', 5035550123, '5035550123'],
])('with the format %s, the number %i is read as %s', async (numFmt, value, expected) => {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Clients');
  sheet.addRows([
    ['Name', 'Phone'],
    ['Café Lumière', value],
  ]);
  sheet.getCell('B2').numFmt = numFmt;

  const { sample } = await parseBytes(Buffer.from(await workbook.xlsx.writeBuffer()));

  expect(sample).toMatchObject([{ name: 'Café Lumière', phone: expected }]);
});

test('the sheet with the clients is found behind a cover sheet', async () => {
  const workbook = await createWorkbook({ Cover: [['Spring list']], Clients: CLIENT_ROWS });

  expect(await parseBytes(workbook)).toMatchObject({
    sheet: 'Clients',
    sheets: ['Cover', 'Clients'],
  });
});

test('a chosen sheet replaces the detected one', async () => {
  const workbook = await createWorkbook({ Clients: CLIENT_ROWS, Farms: [['Name'], ['Oak Farm']] });

  const { sample } = await parseBytes(workbook, { sheet: 'Farms' });

  expect(sample).toMatchObject([{ name: 'Oak Farm' }]);
});

test.each([
  ['XFD', 1_048_576, 'limit of 200 columns'],
  ['GR', 1_048_576, 'This workbook is too large'],
])('a cell at %s%i is refused before the sheet is padded', async (column, rowNumber, message) => {
  await expect(parseBytes(await createWorkbookWithCell(column, rowNumber))).rejects.toThrow(
    message,
  );
});

test('a workbook that declares more than 100 MB unpacked is refused', async () => {
  const archive = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(1000) }));
  const sizeOffset = archive.lastIndexOf('PK\u0001\u0002') + 24;
  archive.writeUInt32LE(100_000_001, sizeOffset);

  await expect(parseBytes(archive)).rejects.toThrow('This workbook is too large');
});

test.each([
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['another kind of archive', zipSync({ 'content.xml': strToU8('<document/>') })],
])('%s is refused with how to convert it', async (_description, bytes) => {
  await expect(parseBytes(bytes)).rejects.toThrow('save it as an Excel Workbook (.xlsx)');
});
