import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { max } from 'date-fns/max';
import { desc } from 'drizzle-orm';

import { lockFacts } from './lockFacts';
import { storeEntries } from './storeEntries';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { travelRules } from '../db/schema/clockFacts';
import { users } from '../db/schema/users';

export async function getTravelRule(tx: Transaction) {
  const [rule] = await tx.select().from(travelRules).orderBy(desc(travelRules.startsAt)).limit(1);
  return { startsAt: rule?.startsAt, maxGapMinutes: rule?.maxGapMinutes ?? 0 };
}

/** Applies from the start of today, so that a day which may be paid already keeps its hours. */
export async function setTravelRule(context: WriteContext, maxGapMinutes: number): Promise<void> {
  const { tx, companyId, now } = context;
  const { timeZone } = await getCompany(tx);
  const dayStart = getDayRange(toCalendarDate(now, timeZone), timeZone).from;

  // Locked in id order, so that concurrent callers cannot deadlock.
  const factsByUser = new Map<string, ClockFact[]>();
  for (const { id } of await tx.select({ id: users.id }).from(users).orderBy(users.id)) {
    factsByUser.set(id, await lockFacts(tx, id, [dayStart, now]));
  }

  const previous = await getTravelRule(tx);
  // After a change of time zone, the rule to replace can start later than today does.
  const startsAt = max([dayStart, previous.startsAt ?? dayStart]).toISOString();
  const rows = await tx
    .insert(travelRules)
    .values({ companyId, startsAt, maxGapMinutes })
    .onConflictDoUpdate({
      target: [travelRules.companyId, travelRules.startsAt],
      set: { maxGapMinutes },
    })
    .returning();
  const rule: ClockFact = { ...requireRow(rows), type: 'travel_rule' };
  for (const [userId, before] of factsByUser) {
    const after = [...before.filter(({ id }) => id !== rule.id), rule];
    await storeEntries(context, userId, { before, after });
  }

  const field = 'travelGapMinutes';
  queueNotifications(tx, companyId, {
    recordType: 'time_entry',
    recordIds: [],
    phoneAudience: 'all',
  });
  await recordChange(context, {
    recordType: 'company',
    recordIds: [companyId],
    action: 'edited',
    details: {
      fields: [field],
      values: [{ field, from: previous.maxGapMinutes, to: maxGapMinutes }],
    },
  });
}
