import { createFieldError } from '@crewdocket/domain/errors';
import type { ChangeAction, ChangeDetails } from '@crewdocket/domain/schemas/change';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import type { User } from '@crewdocket/domain/schemas/user';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { fetchPage, TEXT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { users } from '../db/schema/users';

type NewLogin = Pick<
  typeof users.$inferInsert,
  'username' | 'passwordHash' | 'role' | 'email' | 'emailConfirmedAt' | 'invitationCodeHash'
>;

export const IS_ACTIVE_USER = and(isNull(users.deactivatedAt), isNull(users.deletedAt));

const USER_COLUMNS = omit(getTableColumns(users), [
  'passwordHash',
  'invitationCodeHash',
  'deletedAt',
]);

const BY_NAME: SortOrder<User> = {
  columns: [users.displayName, users.id],
  direction: 'asc',
  cursorSchema: TEXT_CURSOR,
  getCursor: (user) => [user.displayName, user.id],
};

function selectUser(tx: Transaction, id: string) {
  return tx
    .select(USER_COLUMNS)
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)));
}

export async function getUser(tx: Transaction, id: string): Promise<User> {
  return requireRow(await selectUser(tx, id));
}

export async function lockUser(tx: Transaction, id: string): Promise<User> {
  return requireRow(await selectUser(tx, id).for('no key update'));
}

export async function updateUser(
  tx: Transaction,
  id: string,
  update: Partial<typeof users.$inferSelect>,
): Promise<User> {
  const rows = await tx
    .update(users)
    .set(update)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .returning(USER_COLUMNS);
  return requireRow(rows);
}

export function recordUserChange(
  context: WriteContext,
  id: string,
  action: ChangeAction,
  details?: ChangeDetails,
): Promise<void> {
  return recordChange(context, {
    recordType: 'user',
    recordIds: [id],
    action,
    details,
    phoneAudience: [id],
  });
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
  await recordUserChange(context, user.id, 'created');
  return user;
}

export async function editUser(
  context: WriteContext,
  id: string,
  edits: Partial<Pick<User, 'displayName' | 'phone'>>,
): Promise<User> {
  const user = await lockUser(context.tx, id);
  const fields = listEditedFields(user, edits);
  if (fields.length === 0) {
    return user;
  }
  await recordUserChange(context, id, 'edited', { fields });
  return updateUser(context.tx, id, edits);
}
