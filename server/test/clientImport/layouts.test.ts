import { describe, expect, test } from 'vitest';

import { parseText } from './parseFile';

const OAK_FARM = {
  name: 'Oak Farm',
  phone: '01632 960342',
  email: 'oak@example.com',
  address: '12 Elm St',
};
const { phone, email } = OAK_FARM;
const OAK_FARM_ROW = Object.values(OAK_FARM).join(',');

async function readClients(...lines) {
  return (await parseText(lines.join('\n'))).sample;
}

describe.each([
  ['as exported', (header) => header],
  ['in lowercase', (header) => header.toLowerCase()],
  ['in uppercase', (header) => header.toUpperCase()],
])('with its header %s', (_description, convertCase) => {
  test.each([
    'Organization Name,Phone 1 - Value,E-mail 1 - Value,Address 1 - Formatted',
    '*ContactName,PhoneNumber,EmailAddress,POAddressLine1',
    'Customer,Phone Numbers,Email,Billing Address',
    'Display Name,Main Phone #s,E-mails,Service Street 1',
    'Co./Last Name,Home Number,EmailID,Addr 1 - Line 1',
    'Kundenname,Telefonnummer,E-Mail-Adresse,Lieferanschrift',
    'Nom,Tél. mobile,Adresse de messagerie,Rue (bureau)',
  ])('%s gives all four fields, even where the values do not tell', async (header) => {
    const [client] = await readClients(convertCase(header), OAK_FARM_ROW, 'Elm Court,n/a,n/a,Kent');

    expect(client).toMatchObject(OAK_FARM);
  });

  test.each([
    ['Asiakas,Puhelin,Sähköposti,Osoite', OAK_FARM_ROW],
    ['Customer #,Customer Name,Phone,Email,Address', `1001,${OAK_FARM_ROW}`],
    ['Contact,Company,Phone,Email,Address', `Ann Bell,${OAK_FARM_ROW}`],
    ['Customer,Name,Phone,Email,Address', `C-17,${OAK_FARM_ROW}`],
    [
      "Assistant's Name,Company,Fax,Phone 1 - Label,Phone 1 - Value,E-mail Type,E-mail,Web Address,Street",
      `Ann,Oak Farm,01632 960000,Work,${phone},SMTP,${email},oak.example,12 Elm St`,
    ],
  ])('%s gives all four fields', async (header, row) => {
    expect(await readClients(convertCase(header), row)).toMatchObject([OAK_FARM]);
  });
});

test('a file without a header is matched by what its columns hold', async () => {
  expect(await readClients(OAK_FARM_ROW)).toMatchObject([OAK_FARM]);
});

test.each([
  ['Business Street,Home Street', '12 Elm St,9 Dock Rd', '12 Elm St'],
  ['Home Address,Home Street,Home City', '"12 Elm St\nSalem",12 Elm St,Salem', '12 Elm St, Salem'],
  ['Address,City', '"12 Elm St, Salem",Salem', '12 Elm St, Salem'],
  ['Address,City', '"Flat 2, 12 Salem Road",Salem', 'Flat 2, 12 Salem Road, Salem'],
  ['Billing Address,Shipping Address', 'PO Box 4,12 Elm St', '12 Elm St'],
  ['POAddressLine1,POCity,SAAddressLine1,SACity', 'Box 4,York,12 Elm St,Salem', '12 Elm St, Salem'],
  ['Billing Street,City,Site Street,City', 'Box 4,York,12 Elm St,Salem', '12 Elm St, Salem'],
  ['Address 1 - Street,Address 2 - Street', '12 Elm St,9 Dock Rd', '12 Elm St'],
  ['Straße 1,Ort 1,Straße 2,Ort 2', 'Ring 4,Kiel,Markt 5,Bonn', 'Ring 4, Kiel'],
  ['SAPostalCode,SACity,SAAddressLine1', '97301,Salem,12 Elm St', '12 Elm St, Salem, 97301'],
  ['Address 1,Address 2', 'Flat 2,12 Elm St', 'Flat 2, 12 Elm St'],
  ['Ship to 1,Ship to 2,Ship Via', 'Oak Farm,12 Elm St,Courier', '12 Elm St'],
  ['Straße,Hausnummer,PLZ,Ort', 'Ring,4,24103,Kiel', 'Ring 4, 24103 Kiel'],
  ['Ort,Straße,Nr.', 'Kiel,Ring,4', 'Ring 4, Kiel'],
  ['Street,City,State,ZIP', '12 Elm St,Salem,OR,97301', '12 Elm St, Salem, OR 97301'],
  ['Street,City,ST,ZIP', '12 Elm St,Salem,OR,97301', '12 Elm St, Salem, OR 97301'],
  [
    'Shipping Address,Shipping City,Shipping Code',
    '1 Elm St,Salem,97301',
    '1 Elm St, Salem, 97301',
  ],
  ['Straatnaam,Huisnr,Plaats', 'Kerkstraat,4,Gouda', 'Kerkstraat 4, Gouda'],
  ['Address,OPTIN_IP,REGION', '12 Elm St,192.0.2.1,LND', '12 Elm St'],
  ['City,State', 'Salem,OR', 'Salem, OR'],
  ['State', 'Active', ''],
])('the address columns %s with %j give "%s"', async (headers, cells, address) => {
  expect(await readClients(`Name,${headers}`, `Oak Farm,${cells}`)).toMatchObject([{ address }]);
});

test('a billing name serves where the file has no other', async () => {
  const clients = await readClients('billing_first_name,billing_last_name,city', 'Ann,Bell,York');

  expect(clients).toMatchObject([{ name: 'Ann Bell' }]);
});

test.each([
  ['Home Phone,Mobile Phone', `${phone},07700 900411`, `${phone}, 07700 900411`],
  ['Phone,Primary Phone', `${phone},+44 1632 960342`, phone],
  ['Phone,Mobile', `n/a,${phone}`, phone],
  ['Phone,Phoned', `${phone},2027-03-01`, phone],
])('the columns %s with %s give the phone "%s"', async (headers, cells, expected) => {
  const [client] = await readClients(`Name,${headers}`, `Oak Farm,${cells}`);

  expect(client.phone).toBe(expected);
});

test('a row without the preferred address takes its next one', async () => {
  const clients = await readClients(
    'Name,Billing Street,Service Street,Service Country',
    'Oak Farm,Box 4,12 Elm St,',
    'Elm Court,9 Dock Rd,,Canada',
  );

  expect(clients).toMatchObject([{ address: '12 Elm St' }, { address: '9 Dock Rd' }]);
});

test.each([
  ['LATITUDE,LONGITUDE', '51.1,0.9', 51.1],
  ['OPTIN_IP,LATITUDE,LONGITUDE', '192.0.2.1,51.1,0.9', null],
  ['OPTIN_IP,LATITUDE,LONGITUDE,Site Lat,Site Lng', '192.0.2.1,48.8,2.3,51.1,0.9', 51.1],
  [
    'BillingStreet,BillingLatitude,BillingLongitude,ShippingStreet',
    'Box 4,48.8,2.3,12 Elm St',
    null,
  ],
  ['Lat,Lng', '0,0', null],
])('the columns %s with %s give the latitude %s', async (headers, cells, lat) => {
  expect(await readClients(`Name,${headers}`, `Oak Farm,${cells}`)).toMatchObject([{ lat }]);
});

describe('rows with the same name', () => {
  test.each([
    ['Service Street 1', '12 Elm St', '9 Dock Rd'],
    ['Address,Wing', '12 Elm St,North', '12 Elm St,South'],
    ['Phone', '01632 960342', '01632 960343'],
    ['Lat,Lng', '51.1,0.9', '51.2,0.9'],
  ])('stay apart when they differ in %s', async (headers, first, second) => {
    const clients = await readClients(
      `Display Name,${headers}`,
      `Oak Farm,${first}`,
      `Oak Farm,${second}`,
    );

    expect(clients).toHaveLength(2);
  });

  test('get a remark that names the ignored column in which they differ', async () => {
    const { remarks } = await parseText('Name,Wing\nOak Farm,North\nOak Farm,South');

    expect(remarks).toMatchObject([{ rowNumber: 3, reason: expect.stringContaining('“Wing”') }]);
  });

  test('and address keep both phone numbers', async () => {
    const clients = await readClients(
      'Name,Address,Phone',
      `Oak Farm,12 Elm St,${phone}`,
      'Oak Farm,12 Elm St,07700 900411',
    );

    expect(clients).toMatchObject([{ phone: `${phone}, 07700 900411` }]);
  });

  test('and phone number become one client with the details of both', async () => {
    const result = await parseText(
      `Name,Phone,Address\nOak Farm,${phone},\nOAK FARM,+44 1632 960342,12 Elm St`,
    );

    expect(result).toMatchObject({
      sample: [{ name: 'Oak Farm', phone, address: '12 Elm St' }],
      duplicates: [{ rowNumber: 3, reason: 'Repeats row 2' }],
    });
  });
});
