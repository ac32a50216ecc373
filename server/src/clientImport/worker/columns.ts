import type { ImportField } from '@crewdocket/domain/schemas/clientImport';

import { detectContent, isMajority, sampleColumn } from './columnContent';
import { interpretHeader, type HeaderMeaning, type Role } from './headers';
import { TAGS_BY_WORD } from './headerVocabulary';
import type { TableRow } from './tableRows';

export const STREET_ROLES: Role[] = ['address', 'street'];
/** In the order in which they are written. */
export const LOCALITY_ROLES: Role[] = ['leadingPostcode', 'city', 'state', 'postcode', 'country'];
export const ADDRESS_ROLES: Role[] = [...STREET_ROLES, 'houseNumber', 'unit', ...LOCALITY_ROLES];

const ABBREVIATED_ROLES = new Map<string, Role>([
  ['st', 'state'],
  ['billing code', 'postcode'],
  ['shipping code', 'postcode'],
]);

export interface Column extends HeaderMeaning {
  index: number;
  header: string;
  /** A sample of the filled cells. */
  values: string[];
  content: ReturnType<typeof detectContent>;
}

export interface MappedColumn extends Column {
  field: ImportField;
}

export function hasRole({ role }: Pick<Column, 'role'>, roles: readonly Role[]): boolean {
  return role !== undefined && roles.includes(role);
}

/** A column that is just called "Nr." beside streets that have no numbers. */
function isHouseNumber({ words, index }: Column, columns: Column[]): boolean {
  const isBareStreet = (column: Column | undefined) =>
    column?.role === 'street' && !isMajority(column.values, (value) => /\d/.test(value));
  return (
    words.length === 1 &&
    words.every((word) => TAGS_BY_WORD.get(word) === 'number') &&
    [columns[index - 1], columns[index + 1]].some(isBareStreet)
  );
}

/** "ST" and "Shipping Code" are parts of an address only beside that address's city. */
function findAbbreviatedRole({ words, group }: Column, columns: Column[]): Role | undefined {
  const role = ABBREVIATED_ROLES.get(words.join(' '));
  const groupRoles = columns.filter((other) => other.group === group).map((other) => other.role);
  return groupRoles.includes('city') && !groupRoles.includes(role) ? role : undefined;
}

function correctRole(column: Column, columns: Column[]): Column {
  const abbreviatedRole = findAbbreviatedRole(column, columns);
  if (abbreviatedRole !== undefined) {
    return { ...column, role: abbreviatedRole };
  }
  if (column.role === 'address' && column.content === 'email') {
    return { ...column, role: 'email' };
  }
  return isHouseNumber(column, columns) ? { ...column, role: 'houseNumber' } : column;
}

/** Beside "City 2", "Street 2" is a second address and not a second line. */
function addAddressNumber(column: Column, columns: Column[]): Column {
  const number = column.words.find((word) => /\d/.test(word));
  const hasNumberedCity = columns.some(
    ({ role, group, words }) =>
      role === 'city' && group === column.group && words.at(-1) === number,
  );
  return hasNumberedCity && hasRole(column, ADDRESS_ROLES)
    ? { ...column, group: `${column.group} ${number}` }
    : column;
}

/** In "Billing street, City, Site street, City", each city belongs to the street before it. */
function findGroup(column: Column, columns: Column[]): string {
  if (column.group !== '' || !hasRole(column, ADDRESS_ROLES) || hasRole(column, STREET_ROLES)) {
    return column.group;
  }
  const streets = columns.filter((other) => hasRole(other, STREET_ROLES));
  const isRepeated = columns.slice(0, column.index).some(({ header }) => header === column.header);
  if (!isRepeated && streets.some(({ group }) => group === '')) {
    return '';
  }
  const street = streets.findLast(({ index }) => index < column.index) ?? streets[0];
  const hasOwnPart = columns.some(
    ({ group, role }) => group === street?.group && role === column.role,
  );
  return street === undefined || hasOwnPart ? '' : street.group;
}

/** Describes each column by its header, its values and its neighbours. */
export function describeColumns(headers: string[], rows: TableRow[]): Column[] {
  return headers
    .map((header, index): Column => {
      const values = sampleColumn(rows, index);
      return { ...interpretHeader(header), index, header, values, content: detectContent(values) };
    })
    .map((column, _index, columns) => addAddressNumber(correctRole(column, columns), columns))
    .map((column, _index, columns) => ({ ...column, group: findGroup(column, columns) }));
}
