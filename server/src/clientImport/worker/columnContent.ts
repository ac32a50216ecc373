import { extractDigits, hasOnlyPhoneCharacters } from '@crewdocket/domain/rules/searchText';

import type { TableRow } from './tableRows';

const SAMPLE_VALUE_COUNT = 100;
const SAMPLE_VALUE_LENGTH = 200;

/** Dates, decimals, IP addresses, ZIP+4 codes and plain ids, which phone numbers resemble. */
const OTHER_NUMBER =
  /^(\d{4}[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./]\d{4}|-?\d+\.\d+|(\d+\.){3}\d+|\d{5}-\d{4}|[1-9]\d*|000\d*)$/;
/** "12 Elm St" or "Hauptstraße 4, 24103 Kiel". */
const STREET_AND_NUMBER = /^\d{1,5}[a-z]?,? \p{L}+\.? \p{L}|\p{L}{3}\.? \d{1,4}[a-z]?, *\d{4,5} /iu;

/** The first values of the column at `index`. Empty if the whole column is. */
export function sampleColumn(rows: TableRow[], index: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    if (cells[index]) {
      values.push(cells[index].slice(0, SAMPLE_VALUE_LENGTH));
    }
    if (values.length === SAMPLE_VALUE_COUNT) {
      break;
    }
  }
  return values;
}

export function isMajority(values: string[], predicate: (value: string) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function isPhoneLike(value: string): boolean {
  const digitCount = extractDigits(value).length;
  return (
    digitCount >= 8 &&
    digitCount <= 15 &&
    hasOnlyPhoneCharacters(value) &&
    !OTHER_NUMBER.test(value)
  );
}

/** What most of `values` are, whatever their column is called. */
export function detectContent(values: string[]): 'email' | 'phone' | 'address' | undefined {
  if (isMajority(values, (value) => /\w@[\w-]+\.\w/.test(value))) {
    return 'email';
  }
  if (isMajority(values, isPhoneLike)) {
    return 'phone';
  }
  return isMajority(values, (value) => STREET_AND_NUMBER.test(value)) ? 'address' : undefined;
}

/** False for customer numbers such as "1001" and "C-17", flags, and contact details. */
export function holdsNames(values: string[]): boolean {
  const isOtherValue = (value: string) => /^(\S*\d\S*|\P{L}*|true|false|yes|no)$|@/iu.test(value);
  return values.length > 0 && !isMajority(values, isOtherValue);
}
