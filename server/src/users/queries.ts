import { createFieldError } from '@crewdocket/domain/errors';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import type { User } from '@crewdocket/domain/schemas/user';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { fetchPage, TEXT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { users } from '../db/schema/users';

type NewLogin = Pick<
  typeof users.$inferInsert,
  'username' | 'passwordHash' | 'role' | 'email' | 'emailConfirmedAt'
>;

export const IS_ACTIVE_USER = and(isNull(users.deactivatedAt), isNull(users.deletedAt));

const USER_COLUMNS = omit(getTableColumns(users), ['passwordHash', 'deletedAt']);

const BY_NAME: SortOrder<User> = {
  columns: [users.displayName, users.id],
  direction: 'asc',
  cursorSchema: TEXT_CURSOR,
  getCursor: (user) => [user.displayName, user.id],
};

export async function getUser(tx: Transaction, id: string): Promise<User> {
  const rows = await tx
    .select(USER_COLUMNS)
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)));
  return requireRow(rows);
}

export function listUsers(tx: Transaction, page: PageQuery): Promise<Page<User>> {
  const select = tx.select(USER_COLUMNS).from(users);
  return fetchPage(select, { where: isNull(users.deletedAt), order: BY_NAME, page });
}

/** Creates the account of `context.actor`: every user registers themselves. */
export async function createUser(context: WriteContext, login: NewLogin): Promise<User> {
  const { tx, companyId, actor, now } = context;
  const [user] = await tx
    .insert(users)
    .values({
      ...login,
      id: actor.userId,
      companyId,
      displayName: actor.displayName,
      createdAt: now.toISOString(),
    })
    .onConflictDoNothing()
    .returning(USER_COLUMNS);
  if (user === undefined) {
    throw createFieldError('username_taken', 'username');
  }
  await recordChange(context, { recordType: 'user', recordIds: [user.id], action: 'created' });
  return user;
}

export async function renameUser(
  context: WriteContext,
  id: string,
  displayName: string,
): Promise<User> {
  const user = await getUser(context.tx, id);
  await context.tx.update(users).set({ displayName }).where(eq(users.id, id));
  await recordChange(context, {
    recordType: 'user',
    recordIds: [id],
    action: 'edited',
    details: { fields: ['displayName'] },
    phoneAudience: [id],
  });
  return { ...user, displayName };
}
