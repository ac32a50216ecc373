import { findPhoneNumbers } from '@crewdocket/domain/rules/phoneNumbers';
import { normalizeSearchText, SUBSCRIBER_DIGIT_COUNT } from '@crewdocket/domain/rules/searchText';
import {
  MATCH_REASONS,
  type ClientMatch,
  type ClientMatchQuery,
  type MatchReason,
} from '@crewdocket/domain/schemas/clientLinks';
import { and, desc, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';

import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { clients } from '../db/schema/clients';

const MATCH_COUNT = 5;
/** Above this, "Jon Smith" is like "John Smith", and "A Smith" is not yet like "J Smith". */
const MIN_SIMILARITY = 0.6;
const MIN_PREFILTER_WORD_LENGTH = 3;
/** Titles and legal forms, which one record of a client has and another lacks. */
const OPTIONAL_WORDS = `the and mr mrs ms miss dr herr frau mme ltd limited llc llp inc plc co corp
  gmbh ag kg sarl sas sa srl spa sl bv pty`.split(/\s+/);

/** The words that identify a client: "oak" and "farm" in "The Oak Farm Ltd." */
export function listNameWords(name: string): string[] {
  const words: string[] = normalizeSearchText(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.filter((word) => !OPTIONAL_WORDS.includes(word));
}

function filterByFragment(fragment: string): SQL {
  return sql`strpos(${clients.searchText} || ' ', ${fragment}) > 0`;
}

function filterByName(name: string): SQL | undefined {
  const words = listNameWords(name);
  const storedWords = sql`regexp_replace(
    ${clients.sortName}, ${String.raw`\m(${OPTIONAL_WORDS.join('|')})\M`}, '', 'g'
  )`;
  // Similarity is slow, so it is computed only for names that have one of the words.
  const hasAnyWord = or(
    ...words
      .filter(({ length }) => length >= MIN_PREFILTER_WORD_LENGTH)
      .map((word) => sql`strpos(${clients.sortName}, ${word}) > 0`),
  );
  const isSimilar = sql`similarity(${storedWords}, ${words.join(' ')}) > ${MIN_SIMILARITY}::real`;
  return or(
    eq(clients.sortName, normalizeSearchText(name)),
    hasAnyWord && sql`case when ${hasAnyWord} then ${isSimilar} else false end`,
  );
}

function filterByPhone(phone: string, country: string): SQL | undefined {
  const digitStrings = findPhoneNumbers(phone, country).map(({ nationalDigits }) => nationalDigits);
  const fullNumbers = digitStrings.filter(({ length }) => length >= SUBSCRIBER_DIGIT_COUNT);
  return or(...fullNumbers.map(filterByFragment));
}

/** A town alone is no evidence, so `address` needs a number. The stored one may continue. */
function filterByAddress(address: string): SQL | undefined {
  const text = normalizeSearchText(address);
  const hasNumberAndStreet = /\d/.test(text) && /\p{Letter}{3}/u.test(text);
  return hasNumberAndStreet
    ? or(filterByFragment(` ${text} `), filterByFragment(` ${text},`))
    : undefined;
}

/** The few clients that may be the one described, those with the most `reasons` first. */
export async function findLikelyMatches(
  tx: Transaction,
  { name = '', phone = '', email = '', address = '', excludedId }: ClientMatchQuery,
): Promise<ClientMatch[]> {
  const { country } = await getCompany(tx);
  const conditions: Record<MatchReason, SQL | undefined> = {
    name: filterByName(name),
    phone: filterByPhone(phone, country),
    email: email.includes('@') ? filterByFragment(` ${normalizeSearchText(email)} `) : undefined,
    address: filterByAddress(address),
  };
  const reasonCases = MATCH_REASONS.map(
    (reason) => sql`case when ${conditions[reason] ?? sql`false`} then ${reason} end`,
  );
  const reasons = sql<MatchReason[]>`array_remove(array[${sql.join(reasonCases, sql`, `)}], null)`;

  return tx
    .select({ client: clients, reasons })
    .from(clients)
    .where(
      and(
        isNull(clients.deletedAt),
        excludedId === undefined ? undefined : ne(clients.id, excludedId),
        or(...Object.values(conditions)),
      ),
    )
    .orderBy(
      desc(sql`cardinality(${reasons})`),
      desc(eq(clients.sortName, normalizeSearchText(name))),
      clients.sortName,
    )
    .limit(MATCH_COUNT);
}
