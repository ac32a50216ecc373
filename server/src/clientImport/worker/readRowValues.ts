import { ADDRESS_FIELDS, type ImportField } from '@crewdocket/domain/schemas/clientImport';
import { minBy } from 'es-toolkit/array/minBy';

import { hasRole, LOCALITY_ROLES, type MappedColumn } from './columns';
import { joinAddress } from './joinAddress';

/** '0123 and ="0123" are the two ways to make a spreadsheet keep a leading zero or plus sign. */
const MARKED_TEXT = /^'(?=[-+(\d])|^="(.*)"$/;
/** What people and spreadsheets write in place of a missing value. */
const PLACEHOLDER = /^(#?n\/a|null|none|unknown|[-–—?]+)$/i;
/** Google Contacts puts this between several values of one kind. */
const VALUE_SEPARATOR = ' ::: ';

interface Cell {
  column: MappedColumn;
  text: string;
}

function collapseSpaces(text = ''): string {
  return text.replace(/\s+/g, ' ');
}

function filterByField(cells: Cell[], field: ImportField): Cell[] {
  return cells.filter(({ column }) => column.field === field);
}

function readName(cells: Cell[]): string {
  const name = minBy(filterByField(cells, 'name'), ({ column }) => column.nameRank)?.text;
  const firstName = filterByField(cells, 'firstName')[0]?.text ?? '';
  const lastName = filterByField(cells, 'lastName')[0]?.text ?? '';
  const personName = lastName.startsWith(`${firstName} `) ? lastName : `${firstName} ${lastName}`;
  return collapseSpaces(name ?? personName).trim();
}

/** The cells of the first address that has a street, or else more than a state and country. */
function chooseAddress(cells: Cell[], name: string): Cell[] {
  // Accounting programs repeat the name as the first line.
  const addresses = ADDRESS_FIELDS.map((field) =>
    filterByField(cells, field).filter(({ text }) => text !== name || /\d/.test(text)),
  );
  return (
    addresses.find((address) => address.some(({ column }) => !hasRole(column, LOCALITY_ROLES))) ??
    addresses.find((address) => address.some(({ column }) => column.role !== 'country')) ??
    []
  );
}

/** Undoes a number format, such as "0,7", "(0.7)", "0.7-", "0.7° W" or "7E-1". */
function normalizeDegrees(text: string): string {
  const plainText = text
    .normalize('NFKC')
    .replace(',', '.')
    .replace(/^\((.+)\)$|^([\d.]+)[° ]*[-SW]$/, '-$1$2')
    .replace(/(?<=\d)[° ]*[NE]?$/, '');
  return /^-?[\d.]+e[-+]?\d+$/i.test(plainText) ? Number(plainText).toFixed(10) : plainText;
}

/** Leaves out the coordinates of the row's other addresses. */
function readCoordinates(cells: Cell[], otherGroups: string[]): string {
  const ownCells = cells.filter(({ column }) => !otherGroups.includes(column.group));
  const getText = (field: ImportField) => filterByField(ownCells, field)[0]?.text ?? '';
  const degrees = [getText('lat'), getText('lng')].filter(Boolean).map(normalizeDegrees);
  return (getText('coordinates') || degrees.join(' ')).replaceAll('−', '-');
}

/** Combines the cells of a row by field. Nothing is validated yet. */
export function readRowValues(texts: string[], columns: MappedColumn[]) {
  const filledCells = columns
    .filter(({ index }) => texts[index])
    .map((column) => ({ column, text: (texts[column.index] ?? '').replace(MARKED_TEXT, '$1') }));
  const cells = filledCells.filter(({ text }) => !PLACEHOLDER.test(text));
  const listTexts = (field: ImportField) =>
    filterByField(filledCells, field).map(({ text }) => text);

  const name = readName(cells);
  const addressCells = chooseAddress(cells, name);
  const addressField = addressCells[0]?.column.field ?? 'address';
  const otherGroups = columns
    .filter(
      ({ field }) => field !== addressField && ADDRESS_FIELDS.some((other) => other === field),
    )
    .map(({ group }) => group)
    .filter(Boolean);
  const addressParts = addressCells.map(({ column, text }) => ({
    role: column.role,
    text: text.split(VALUE_SEPARATOR)[0] ?? '',
  }));

  return {
    name,
    addressField,
    address: joinAddress(addressParts),
    phones: listTexts('phone').map((text) =>
      collapseSpaces(text.replaceAll(VALUE_SEPARATOR, '\n').replace(/\n+/g, ', ')),
    ),
    emails: listTexts('email'),
    coordinates: readCoordinates(cells, otherGroups),
    accessNotes: filterByField(cells, 'accessNotes')
      .map(({ text }) => text)
      .join('\n'),
  };
}
