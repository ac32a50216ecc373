import { appendPhone } from '@crewdocket/domain/rules/clientMerge';
import { coordinatesTextSchema } from '@crewdocket/domain/rules/coordinates';
import { clientFieldsSchema, type ClientDetails } from '@crewdocket/domain/schemas/client';
import type { ImportField, RowNote } from '@crewdocket/domain/schemas/clientImport';
import { z } from 'zod';

import type { MappedColumn } from './columns';
import { describeFooterRow } from './footerRows';
import { readRowValues } from './readRowValues';
import { shortenText, type TableRow } from './tableRows';

/** How a spreadsheet saves a long number whose last digits it has discarded. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const NO_COORDINATES = { lat: null, lng: null };

const { shape } = clientFieldsSchema;
const phoneSchema = shape.phone
  .regex(/\d/, 'It has no digits')
  .refine(
    (phone) => !SCIENTIFIC_NOTATION.test(phone),
    'The spreadsheet shortened this phone number. Format its column as text and retype it',
  );
const emailSchema = z.string().transform(extractFirstEmail).pipe(shape.email);

export interface ParsedRow extends TableRow {
  client: ClientDetails;
  /** Which of the row's addresses was taken. */
  addressField: ImportField;
  remarks: string[];
}

/** From "a@example.com; b@example.com", "Ann <a@example.com>" or "mailto:a@example.com". */
function extractFirstEmail(text: string): string {
  const [firstEntry = text] = text.split(/[,;:|/<>()\n]/).filter((entry) => entry.includes('@'));
  // What precedes a space is kept, so that "ann smith@example.com" is invalid and not shortened.
  return firstEntry.trim().replace(/(@\S+)\s.*/, '$1');
}

export function createRowNote(rowNumber: number, name: string, reason: string): RowNote {
  return { rowNumber, name: shortenText(name), reason };
}

/** Only a bad name refuses a row. Any other bad value is left out, with a remark. */
export function parseRow(row: TableRow, columns: MappedColumn[]): ParsedRow | RowNote {
  const values = readRowValues(row.cells, columns);
  const name = shape.name.safeParse(values.name);
  const refusal = row.cells.slice(columns.length).some(Boolean)
    ? 'There are more values than columns. Put quotes around text with a separator'
    : (describeFooterRow(row) ?? name.error?.issues[0]?.message);
  if (refusal !== undefined) {
    return createRowNote(row.rowNumber, values.name, refusal);
  }

  const remarks: string[] = [];
  function parseFirstValid<Value>(subject: string, schema: z.ZodType<Value>, texts: string[]) {
    for (const text of texts.filter(Boolean)) {
      const { data, error } = schema.safeParse(text);
      if (error === undefined) {
        return data;
      }
      remarks.push(`Left out the ${subject} “${shortenText(text)}”. ${error.issues[0]?.message}`);
    }
    return undefined;
  }

  const coordinates = parseFirstValid('coordinates', coordinatesTextSchema, [values.coordinates]);
  const phones = values.phones.flatMap(
    (text) => parseFirstValid('phone number', phoneSchema, [text]) ?? [],
  );
  const phoneTexts = [phones.reduce(appendPhone, ''), ...phones];
  const client = {
    name: values.name,
    phone: parseFirstValid('further numbers in', shape.phone, phoneTexts) ?? '',
    email: parseFirstValid('e-mail address', emailSchema, values.emails) ?? '',
    address: parseFirstValid('address', shape.address, [values.address]) ?? '',
    accessNotes: parseFirstValid('notes', shape.accessNotes, [values.accessNotes]) ?? '',
    // Programs export 0, 0 for a site that they could not locate.
    ...(coordinates?.lat || coordinates?.lng ? coordinates : NO_COORDINATES),
  };
  return { client, addressField: values.addressField, remarks, ...row };
}
