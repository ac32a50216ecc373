import type { RecoveryNotice } from '@crewdocket/domain/schemas/recovery';
import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { queueNotifications } from '../changes/notifications';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { recoveryNotices } from '../db/schema/recoveryNotices';
import { users } from '../db/schema/users';

type Counts = Partial<Omit<RecoveryNotice, 'personNames' | 'startedAt'>>;

function announceNotice({ tx, companyId }: WriteContext): void {
  queueNotifications(tx, companyId, { recordType: 'company', recordIds: [companyId] });
}

/** Adds the actor and `counts`. It locks the company's notice, so call it after other locks. */
export async function addToNotice(context: WriteContext, counts: Counts = {}): Promise<void> {
  const { tx, companyId, actor, now } = context;
  const userId = sql`${actor.userId}::uuid`;
  await tx
    .insert(recoveryNotices)
    .values({ ...counts, companyId, userIds: [actor.userId], startedAt: now.toISOString() })
    .onConflictDoUpdate({
      target: recoveryNotices.companyId,
      set: {
        ...mapValues(counts, (count, name) => sql`${recoveryNotices[name]} + ${count}`),
        userIds: sql`array_remove(${recoveryNotices.userIds}, ${userId}) || ${userId}`,
      },
    });
  announceNotice(context);
}

export async function findNotice(tx: Transaction): Promise<RecoveryNotice | null> {
  const [notice] = await tx.select().from(recoveryNotices);
  if (notice === undefined) {
    return null;
  }
  const people = await tx
    .select({ name: users.displayName })
    .from(users)
    .where(filterByIds(users.id, notice.userIds))
    .orderBy(users.displayName);
  return { ...notice, personNames: people.map(({ name }) => name) };
}

export async function dismissNotice(context: WriteContext): Promise<void> {
  await context.tx.delete(recoveryNotices);
  announceNotice(context);
}
