import { and, eq, ne } from 'drizzle-orm';

import type { WriteContext } from '../context';
import { revokeCodes } from './codes';
import { sessions } from '../db/schema/sessions';
import { recordUserChange, updateUser } from '../users/queries';

interface PasswordReplacement {
  passwordHash: string;
  /** The only session that stays open. */
  keptSessionId?: string;
}

/** Sets the actor's password, and ends the sessions and codes that predate it. */
export async function replacePassword(
  context: WriteContext,
  { passwordHash, keptSessionId }: PasswordReplacement,
): Promise<void> {
  const { tx, actor } = context;
  const isOtherSession = keptSessionId === undefined ? undefined : ne(sessions.id, keptSessionId);
  await updateUser(tx, actor.userId, { passwordHash });
  await tx.delete(sessions).where(and(eq(sessions.userId, actor.userId), isOtherSession));
  await revokeCodes(tx, actor.userId);
  await recordUserChange(context, actor.userId, 'password_changed');
}
