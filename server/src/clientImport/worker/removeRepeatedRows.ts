import { fillMissingDetails, mergeClientDetails } from '@crewdocket/domain/rules/clientMerge';
import { normalizeWords } from '@crewdocket/domain/rules/searchText';
import { clientFieldsSchema, type ClientDetails } from '@crewdocket/domain/schemas/client';
import type { ImportField, RowNote } from '@crewdocket/domain/schemas/clientImport';

import type { MappedColumn } from './columns';
import { createRowNote, type ParsedRow } from './parseRow';
import { shortenText } from './tableRows';
import { appendToList } from '../appendToList';
import { isSameClient, normalizeContactDetails, type ContactDetails } from '../contactDetails';

/** A difference in any other column keeps two rows apart, also when that column is ignored. */
const COMPARED_FIELDS: ImportField[] = ['phone', 'email', 'accessNotes'];

interface Entry {
  row: ParsedRow;
  details: ContactDetails;
  /** By column index, the cells that `details` does not cover. */
  otherCells: string[];
}

/** Finds an earlier entry for the same client without comparing every pair. */
class EntryIndex {
  private readonly entriesByKey = new Map<string, Entry>();

  constructor(private readonly getScope: (entry: Entry) => string) {}

  private listKeys(entry: Entry): string[] {
    const { address, phones, email } = entry.details;
    const values = [address, ...phones, email].filter(Boolean);
    return [...values, ''].map((value) => `${this.getScope(entry)}\n${value}`);
  }

  findMatch(entry: Entry): Entry | undefined {
    return this.listKeys(entry)
      .map((key) => this.entriesByKey.get(key))
      .find((earlier) => earlier !== undefined && isSameClient(earlier.details, entry.details));
  }

  addEntry(entry: Entry): void {
    for (const key of this.listKeys(entry)) {
      this.entriesByKey.set(key, this.entriesByKey.get(key) ?? entry);
    }
  }
}

function describeDifference(earlier: Entry, later: Entry, columns: MappedColumn[]): string {
  const index = later.otherCells.findIndex((cell, column) => cell !== earlier.otherCells[column]);
  const header = shortenText(columns[index]?.header || `Column ${index + 1}`);
  return `Looks like row ${earlier.row.rowNumber}, but “${header}” differs, so it is kept apart`;
}

/** Keeps the phone numbers and notes of both, if together they fit their fields. */
function combineDetails(first: ClientDetails, second: ClientDetails): ClientDetails {
  const { data } = clientFieldsSchema.safeParse(mergeClientDetails(first, second));
  return data ?? fillMissingDetails(first, second);
}

/** Folds each row that repeats an earlier one into that row, whose `client` gains what it lacked. */
export function removeRepeatedRows(rows: ParsedRow[], columns: MappedColumn[], country: string) {
  const duplicates = new Map<ParsedRow, RowNote>();

  function createEntry(row: ParsedRow): Entry {
    const otherCells = columns.map(({ field, index }) =>
      field === row.addressField || COMPARED_FIELDS.includes(field)
        ? ''
        : normalizeWords(row.cells[index] ?? ''),
    );
    return { row, otherCells, details: normalizeContactDetails(row.client, country) };
  }

  function foldNamesakes(namesakes: ParsedRow[]): void {
    const equalEntries = new EntryIndex(({ otherCells }) => otherCells.join('\n'));
    const similarEntries = new EntryIndex(() => '');

    for (const entry of namesakes.map(createEntry)) {
      const { row } = entry;
      const original = equalEntries.findMatch(entry);
      if (original === undefined) {
        const similar = similarEntries.findMatch(entry);
        row.remarks.push(...(similar ? [describeDifference(similar, entry, columns)] : []));
      } else {
        original.row.client = combineDetails(original.row.client, row.client);
        original.details = normalizeContactDetails(original.row.client, country);
        const reason = `Repeats row ${original.row.rowNumber}`;
        duplicates.set(row, createRowNote(row.rowNumber, row.client.name, reason));
      }
      equalEntries.addEntry(original ?? entry);
      similarEntries.addEntry(original ?? entry);
    }
  }

  const rowsByName = new Map<string, ParsedRow[]>();
  for (const row of rows) {
    appendToList(rowsByName, normalizeWords(row.client.name), row);
  }
  for (const namesakes of rowsByName.values()) {
    if (namesakes.length > 1) {
      foldNamesakes(namesakes);
    }
  }
  return { rows: rows.filter((row) => !duplicates.has(row)), duplicates: [...duplicates.values()] };
}
