import { isPhoneQuery, removeDialPrefix } from '@crewdocket/domain/rules/phoneNumbers';
import { extractDigits, SUBSCRIBER_DIGIT_COUNT } from '@crewdocket/domain/rules/searchText';
import { or, type Column, type SQL } from 'drizzle-orm';

import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { phoneSearch } from '../db/schema/searchViews';
import { filterByIndexedSearch } from '../db/search';

/** For a phone number, removes the prefix that differs between its spellings, and adds `digits`. */
export async function parseSearchQuery(
  tx: Transaction,
  query = '',
): Promise<{ text: string; digits?: string }> {
  if (!isPhoneQuery(query)) {
    return { text: query };
  }
  const text = removeDialPrefix(query, (await getCompany(tx)).country);
  return { text, digits: extractDigits(text) };
}

/** Extends `filterByText` by the rows whose appointment has `query` as its phone number. */
export async function filterByTextOrPhone(
  tx: Transaction,
  { query, appointmentId }: { query: string | undefined; appointmentId: Column },
  filterByText: (text: string) => Promise<SQL | undefined>,
): Promise<SQL | undefined> {
  const { text, digits = '' } = await parseSearchQuery(tx, query);
  const matchesText = await filterByText(text);
  if (digits.length < SUBSCRIBER_DIGIT_COUNT) {
    return matchesText;
  }
  const rows = await tx
    .select({ id: phoneSearch.id })
    .from(phoneSearch)
    .where(filterByIndexedSearch(phoneSearch.searchText, digits));
  const appointmentIds = rows.map(({ id }) => id);
  return or(matchesText, filterByIds(appointmentId, appointmentIds));
}
