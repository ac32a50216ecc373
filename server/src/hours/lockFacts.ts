import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { compact } from 'es-toolkit';

import { selectClockFacts } from './facts';
import type { Transaction } from '../db/database';
import { acquireTransactionLock } from '../db/locks';
import { defineStatement } from '../db/statement';

/** Covers the entries on both sides of a travel gap, and the other taps within a corrected entry. */
const CONTEXT_DAYS = 1;

const listFactRows = defineStatement(selectClockFacts);

function listInstants(fact: ClockFact): string[] {
  switch (fact.type) {
    case 'travel_rule':
      return [];
    case 'correction':
      return compact([fact.stoppedAt, fact.replacedFrom]);
    default:
      return [fact.at];
  }
}

/** Locks the user's hours, and returns the facts that a change at `instants` can concern. */
export async function lockFacts(
  tx: Transaction,
  userId: string,
  instants: (string | Date)[],
): Promise<ClockFact[]> {
  const from = subDays(min(instants), CONTEXT_DAYS).toISOString();

  async function listFactsAround(lastInstant: Date): Promise<ClockFact[]> {
    const to = addDays(lastInstant, CONTEXT_DAYS).toISOString();
    return (await listFactRows(tx, { userId, from, to })).map(({ item }) => item);
  }

  await acquireTransactionLock(tx, { key: `hours:${userId}` });
  const facts = await listFactsAround(max(instants));

  // A run or correction that extends beyond the range can change too, so it needs its own context.
  const lastInstant = max([...instants, ...facts.flatMap(listInstants)]);
  return lastInstant < addDays(max(instants), CONTEXT_DAYS) ? facts : listFactsAround(lastInstant);
}
