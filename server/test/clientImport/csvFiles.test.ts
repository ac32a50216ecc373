import { readBatch } from '@crewdocket/server/clientImport/clientBatch';
import { describe, expect, test } from 'vitest';

import { parseText } from './parseFile';

const CAFE = {
  name: 'Café Lumière',
  phone: '01632 960809',
  address: '9 Bank Street, Ashford, Kent',
};
const SEMICOLON_FILE = `Name;Phone;Address\r\n${Object.values(CAFE).join(';')}\r\n`;

describe('file formats', () => {
  test.each(['utf8', 'utf16', 'utf16-le', 'windows-1252'])('%s is decoded', async (savedAs) => {
    expect((await parseText(SEMICOLON_FILE, { savedAs })).sample).toMatchObject([CAFE]);
  });

  test.each(['utf8', 'windows-1252'])(
    '%s is detected after a long ASCII start',
    async (savedAs) => {
      const asciiRows = `Oak Farm;${'Ring the bell twice. '.repeat(100)}\n`.repeat(200);

      const { batches } = await parseText(`Name;Notes\n${asciiRows}${CAFE.name};`, { savedAs });

      expect(readBatch(batches.at(-1)).at(-1).name).toBe(CAFE.name);
    },
  );

  test.each([
    ['commas', `Name,Phone,Address\n${CAFE.name},${CAFE.phone},"${CAFE.address}"`],
    ['tabs', SEMICOLON_FILE.replaceAll(';', '\t')],
    ['a byte order mark', `\uFEFF${SEMICOLON_FILE}`],
    ['a title row', `Client list, spring\n\n${SEMICOLON_FILE}`],
    ["Excel's separator line", `sep=;\n${SEMICOLON_FILE}`],
    ['empty rows', SEMICOLON_FILE.replaceAll('\r\n', '\r\n\r\n;;\r\n')],
    ['a repeated header', `${SEMICOLON_FILE}Name;Phone;Address`],
    ['a date alone in the last row', `${SEMICOLON_FILE}09.01.2027`],
    ['carriage returns alone', SEMICOLON_FILE.replaceAll('\n', '')],
  ])('a file with %s is read', async (_description, text) => {
    expect(await parseText(text)).toMatchObject({ sample: [CAFE], refusedRows: [] });
  });

  test.each([
    ['no rows', '\n,,\n', 'This file is empty.'],
    [
      'binary content',
      'PK\u0003\u0004\u0014\0\0\0\b\0[Content_Types].xml',
      'This is not a CSV file',
    ],
    ['vCards', 'BEGIN:VCARD\nFN:Oak Farm\nEND:VCARD', 'This is a vCard file. In Google Contacts'],
    ['an unclosed quote', 'Name,Phone\nOak Farm,1\n"Elm Court,2\nAbbey Inn,3', 'Row 3 has a stray'],
    ['too many rows', `Name\n${'Oak Farm\n'.repeat(50_001)}`, 'limit of 50,000 rows'],
    ['too many columns', 'Name,'.repeat(201), 'limit of 200 columns'],
  ])('a file with %s is refused whole', async (_description, text, message) => {
    await expect(parseText(text)).rejects.toThrow(message);
  });
});

describe('columns', () => {
  test('headers match in any order, case and supported language', async () => {
    const { columns } = await parseText(
      'E-MAIL,Customer no.,Téléphone,Customer name,Mobile number',
    );

    expect(columns.map(({ field }) => field)).toEqual([
      'email',
      'ignored',
      'phone',
      'name',
      'phone',
    ]);
  });

  test('a name and an address that span several columns are joined', async () => {
    const { sample } = await parseText('Name;Vorname;Straße;Ort\nWeiss;Tom;Ring 4;Kiel');

    expect(sample).toMatchObject([{ name: 'Tom Weiss', address: 'Ring 4, Kiel' }]);
  });

  test('chosen fields replace the matched ones', async () => {
    const { sample } = await parseText('Name,Farm\nTom,Oak Farm', {
      fields: ['accessNotes', 'name'],
    });

    expect(sample).toMatchObject([{ name: 'Oak Farm', accessNotes: 'Tom' }]);
  });

  test('a value that is also a column name does not make its row the header', async () => {
    const { sample } = await parseText('Oak Farm,Private\nElm Court,Business', {
      fields: ['name'],
    });

    expect(sample).toMatchObject([{ name: 'Oak Farm' }, { name: 'Elm Court' }]);
  });

  test('a file without a header keeps its first row', async () => {
    const { sample } = await parseText('Oak Farm,0123\nElm Court,0456', {
      fields: ['name', 'phone'],
    });

    expect(sample).toMatchObject([{ name: 'Oak Farm' }, { name: 'Elm Court' }]);
  });
});

describe('rows', () => {
  test.each([
    ['007123', '007123'],
    ['+441632960809', '+441632960809'],
    ["'+44 1632", '+44 1632'],
    ['="01632"', '01632'],
  ])('the phone number %s is read as %s', async (cell, phone) => {
    expect((await parseText(`Name,Phone\nOak Farm,${cell}`)).sample).toMatchObject([{ phone }]);
  });

  test.each([
    ['a@example.com; b@example.com'],
    ['a@example.com ::: b@example.com'],
    ['Ann Bell <a@example.com>'],
  ])('the first address of "%s" is taken', async (cell) => {
    const { sample } = await parseText(`Name,Email\nOak Farm,${cell}`);

    expect(sample).toMatchObject([{ email: 'a@example.com' }]);
  });

  test.each([
    ['Oak Farm,,n/a,,', 'Left out the e-mail address “n/a”. Enter a valid e-mail address'],
    ['Oak Farm,,ann bell@example.com,,', 'Enter a valid e-mail address'],
    ['Oak Farm,4.41633E+11,,,', 'The spreadsheet shortened this phone number'],
    ['Oak Farm,,,51.15,', 'Enter latitude and longitude'],
    ['Oak Farm,,,91,0', 'Latitude runs from -90 to 90'],
  ])('"%s" is imported without its bad value, and with a remark', async (line, reason) => {
    const result = await parseText(`Name,Phone,Email,Lat,Lng\n${line}`);

    expect(result).toMatchObject({
      sample: [{ name: 'Oak Farm', phone: '', email: '', lat: null, lng: null }],
      remarks: [{ rowNumber: 2, reason: expect.stringContaining(reason) }],
    });
  });

  test.each(['May 21', 'Studio 2000', '1901', 'Total Energies'])(
    '"%s" alone is a client',
    async (name) => {
      expect((await parseText(`Name,Phone\n${name},`)).sample).toMatchObject([{ name }]);
    },
  );

  test.each(['-0,87', '(0.87)', '0.87-', '0.87° W', '-8.7E-01'])(
    'a longitude may be written %s',
    async (cell) => {
      const { sample } = await parseText(`Name;Lat;Lng\nOak Farm;51,15;${cell}`);

      expect(sample).toMatchObject([{ lat: 51.15, lng: -0.87 }]);
    },
  );

  test.each([
    [',0123,,,', 'Enter a name'],
    ['09/01/2027,,,,', 'the date of the export'],
    ['"Saturday, Jan 09, 2027 01:04:47 PM GMT+0"', 'the date of the export'],
    ['Total,25,,,', 'a total or a separator'],
    ['Total,,,,', 'a total or a separator'],
    ['-----,,,,', 'a total or a separator'],
    ['Oak Farm,,,,,surplus', 'There are more values than columns'],
  ])('"%s" is refused with its row number and reason', async (line, reason) => {
    const result = await parseText(`Name,Phone,Email,Lat,Lng\n\n${line}\nElm Court,,,,`);

    expect(result.refusedRows).toMatchObject([
      { rowNumber: 3, reason: expect.stringContaining(reason) },
    ]);
    expect(result.sample).toMatchObject([{ name: 'Elm Court' }]);
  });
});

test.each(['unknown', 'constructor'])('the encoding "%s" is refused', async (encoding) => {
  await expect(parseText(SEMICOLON_FILE, { encoding })).rejects.toThrow('This is not a CSV file');
});
