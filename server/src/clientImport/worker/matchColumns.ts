import { ADDRESS_FIELDS, type ImportField } from '@crewdocket/domain/schemas/clientImport';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { holdsNames } from './columnContent';
import { ADDRESS_ROLES, hasRole, STREET_ROLES, type Column } from './columns';
import { NAME_RANKS, type Role } from './headers';

/** A mailing list or survey that has such a column estimates coordinates and region from it. */
const VISITOR_IP_HEADER = /^(optin|confirm|signup|subscribe|last|user)?ip(address|opt|signup)?$/;

/** The first of `alternatives` that has any value, or else the first. */
function preferFilled(...alternatives: [Column[], ...Column[][]]): Column[] {
  const isFilled = (columns: Column[]) => columns.some(({ values }) => values.length > 0);
  return alternatives.find(isFilled) ?? alternatives[0];
}

function filterCertain(columns: Column[], role: Role): Column[] {
  return columns.filter((column) => column.role === role && column.isCertain);
}

function findContactColumns(columns: Column[], role: 'phone' | 'email'): Column[] {
  const withContent = columns.filter(({ content }) => content === role);
  // A fax, VAT or account number looks like a phone number, so its header must not rule that out.
  const isUnspecific = (column: Column) =>
    hasRole(column, ['name']) || (column.role === undefined && !column.isExcluded);
  return preferFilled(
    filterCertain(columns, role),
    withContent.filter((column) => column.role === role),
    withContent.filter(isUnspecific).slice(0, 1),
  );
}

/** "Billing first name" counts only in a file that has no plainer name. */
function findNamePart(columns: Column[], role: 'firstName' | 'lastName'): Column[] {
  const hasCertainName = columns.some(
    (column) => column.isCertain && hasRole(column, ['name', 'firstName', 'lastName']),
  );
  const qualifiedParts = columns.filter(
    (column) => column.role === role && column.words.some((word) => word.endsWith('name')),
  );
  return hasCertainName ? filterCertain(columns, role) : qualifiedParts.slice(0, 1);
}

function findNameColumns(columns: Column[]) {
  const firstName = findNamePart(columns, 'firstName');
  // Beside a first name, "Name" or "Nom" can hold the last name.
  const bareNames = columns.filter(({ words }) => /^(name|nom)$/.test(words.join(' ')));
  const lastName = preferFilled(
    findNamePart(columns, 'lastName'),
    firstName.length > 0 ? bareNames : [],
  );
  const hasPersonName = firstName.length + lastName.length > 0;

  const certainNames = filterCertain(columns, 'name').filter(
    (column) =>
      !lastName.includes(column) && !(hasPersonName && column.nameRank === NAME_RANKS.contact),
  );
  const withNames = columns.filter(({ values }) => holdsNames(values));
  const likelyNames = certainNames.filter((column) => withNames.includes(column));
  if (hasPersonName) {
    return { name: likelyNames, firstName, lastName };
  }
  const isContactList = columns.some(({ content }) => content !== undefined);
  const isUnknown = ({ role, content, isExcluded }: Column) => !role && !content && !isExcluded;
  const name = preferFilled(
    likelyNames,
    withNames.filter((column) => hasRole(column, ['name', 'firstName'])).slice(0, 1),
    certainNames,
    isContactList ? withNames.filter(isUnknown).slice(0, 1) : [],
  );
  return { name: name.length > 0 ? name : certainNames, firstName, lastName };
}

/** One list of columns for each address in a row, the likeliest place of work first. */
function groupAddresses(columns: Column[]): Column[][] {
  const groups = Object.values(groupBy(columns, ({ group }) => `group ${group}`))
    .filter((group) => group.some((column) => !hasRole(column, ['unit', 'state', 'country'])))
    // Some exports give the state by name and again by code.
    .map((group) => uniqBy(group, ({ role, index }) => (role === 'state' ? role : index)));
  const findStreet = (group: Column[]) => group.find((column) => hasRole(column, STREET_ROLES));
  return sortBy(groups, [
    (group) => Number(group.every(({ values }) => values.length === 0)),
    (group) => findStreet(group)?.groupRank ?? Infinity,
  ]);
}

function findAddressGroups(columns: Column[]): Column[][] {
  const streets = columns.filter((column) => hasRole(column, STREET_ROLES));
  const chosenStreets = preferFilled(
    streets.filter(({ isCertain, group }) => isCertain || group.startsWith('site')),
    streets,
  );
  const parts = columns.filter(
    (column) =>
      hasRole(column, ADDRESS_ROLES) &&
      (column.isCertain || chosenStreets.some(({ group }) => group === column.group)),
  );
  const [firstGroup = [], ...otherGroups] = groupAddresses(parts);
  const unnamedStreets = columns.filter(({ role, content }) => !role && content === 'address');
  const addedStreets = streets.length === 0 ? unnamedStreets.slice(0, 1) : [];
  return [[...addedStreets, ...firstGroup], ...otherGroups];
}

function removeEstimatedColumns(columns: Column[]): Column[] {
  const hasVisitorIp = columns.some(({ words }) => VISITOR_IP_HEADER.test(words.join('')));
  const namesSite = ({ group, words }: Column) => group !== '' && !words.includes('location');
  const isEstimate = (column: Column) =>
    (hasRole(column, ['coordinates', 'lat', 'lng']) || column.words.join() === 'region') &&
    !namesSite(column);
  return hasVisitorIp ? columns.filter((column) => !isEstimate(column)) : columns;
}

/** Chooses the field of each column. */
export function matchColumns(allColumns: Column[]): ImportField[] {
  const columns = removeEstimatedColumns(allColumns);
  const addressGroups = findAddressGroups(columns);
  const { name, firstName, lastName } = findNameColumns(columns);
  const matches: (readonly [ImportField, Column[]])[] = [
    ['name', name],
    ['firstName', firstName],
    ['lastName', lastName],
    ['phone', findContactColumns(columns, 'phone')],
    ['email', findContactColumns(columns, 'email')],
    ...ADDRESS_FIELDS.map((field, index) => [field, addressGroups[index] ?? []] as const),
    ['coordinates', filterCertain(columns, 'coordinates')],
    ['lat', filterCertain(columns, 'lat')],
    ['lng', filterCertain(columns, 'lng')],
    // Phones show these, so notes that may be private need the user's choice.
    [
      'accessNotes',
      filterCertain(columns, 'accessNotes').filter(({ group }) => group !== 'billing'),
    ],
  ];
  return allColumns.map(
    (column) => matches.find(([, matched]) => matched.includes(column))?.[0] ?? 'ignored',
  );
}
