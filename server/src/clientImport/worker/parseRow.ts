import { coordinatesTextSchema } from '@crewdocket/domain/rules/coordinates';
import { clientFieldsSchema, type ClientDetails } from '@crewdocket/domain/schemas/client';
import type { ImportField, RefusedRow } from '@crewdocket/domain/schemas/clientImport';
import truncate from 'es-toolkit/compat/truncate';

import type { TableRow } from './readTable';

/** How a spreadsheet saves a long number whose last digits it has discarded. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
/** '0123 and ="0123" are the two ways to make a spreadsheet keep a leading zero or plus sign. */
const TEXT_MARKERS = /^'|^="|"$/g;

/** A total or a line of dashes, as found below an exported list. */
const FOOTER_TEXT = /^((grand |sub)?totals?:?|[^\p{Letter}\p{Number}]+)$/iu;

const rowSchema = clientFieldsSchema.omit({ lat: true, lng: true }).extend({
  phone: clientFieldsSchema.shape.phone.refine(
    (phone) => !SCIENTIFIC_NOTATION.test(phone),
    'The spreadsheet shortened this phone number. Format its column as text and retype it',
  ),
  coordinates: coordinatesTextSchema,
});

export function shortenText(text: string): string {
  return truncate(text, { length: 60, omission: '…' });
}

/** Joins the columns of addresses and notes. Any other field takes its first value. */
function mergeColumns(cells: string[], fields: ImportField[]): Record<string, string> {
  const listValues = (field: ImportField) =>
    cells.filter((cell, index) => fields[index] === field && cell !== '');
  const getValue = (field: ImportField) => (listValues(field)[0] ?? '').replace(/\s+/g, ' ');
  const degrees = [getValue('lat'), getValue('lng')].map((value) => value.replace(',', '.'));

  return {
    name: getValue('name') || `${getValue('firstName')} ${getValue('lastName')}`.trim(),
    phone: getValue('phone').replace(TEXT_MARKERS, ''),
    email: getValue('email'),
    address: listValues('address').join('\n').replace(/,?\n+/g, ', ').replace(/\s+/g, ' '),
    coordinates: (getValue('coordinates') || degrees.join(' ').trim()).replaceAll('−', '-'),
    accessNotes: listValues('accessNotes').join('\n'),
  };
}

export function parseRow(
  { rowNumber, cells }: TableRow,
  fields: ImportField[],
): ClientDetails | RefusedRow {
  const values = mergeColumns(cells, fields);
  const refuseRow = (reason: string) => ({
    rowNumber,
    name: shortenText(values.name ?? ''),
    reason,
  });

  if (cells.slice(fields.length).some(Boolean)) {
    return refuseRow('There are more values than columns. Put quotes around text with a separator');
  }
  if (FOOTER_TEXT.test(Object.values(values).join(''))) {
    return refuseRow('This looks like a total or a separator, not a client');
  }
  const result = rowSchema.safeParse(values);
  if (!result.success) {
    const reasons = result.error.issues.map(({ path, message }) => {
      const value = values[String(path[0])];
      return value ? `${message} (found “${shortenText(value)}”)` : message;
    });
    return refuseRow(reasons.join('. '));
  }
  const { coordinates, ...textFields } = result.data;
  return { ...textFields, ...coordinates };
}
