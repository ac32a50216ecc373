import { randomInt } from 'node:crypto';

import { CODE_DIGIT_COUNT, CODE_LIFETIME_MINUTES } from '@crewdocket/domain/schemas/account';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, or, sql } from 'drizzle-orm';

import { computeKeyedHash } from '../auth/secrets';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { verificationCodes } from '../db/schema/codes';

const MAX_ATTEMPT_COUNT = 5;

type StoredCode = typeof verificationCodes.$inferSelect;
type CodeKey = Pick<StoredCode, 'userId' | 'purpose'>;

function filterByKey({ userId, purpose }: CodeKey) {
  return and(eq(verificationCodes.userId, userId), eq(verificationCodes.purpose, purpose));
}

/** Returns a new code, which replaces the user's previous one for `purpose`. */
export async function issueCode(
  { tx, companyId, actor, now }: WriteContext,
  secret: string,
  { userId, purpose }: CodeKey,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const state = {
    recipientId: actor.userId,
    codeHash: computeKeyedHash(secret, [purpose, userId, code]),
    attemptCount: 0,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
  };
  await tx
    .insert(verificationCodes)
    .values({ companyId, userId, purpose, ...state })
    .onConflictDoUpdate({
      target: [verificationCodes.companyId, verificationCodes.userId, verificationCodes.purpose],
      set: state,
    });
  return code;
}

/**
 * Counts one attempt, and deletes the stored code if `code` matches it. It returns false rather
 * than throwing, because the caller must commit the attempt.
 */
export async function redeemCode(
  { tx, now }: WriteContext,
  secret: string,
  { userId, purpose, code }: CodeKey & { code: string },
): Promise<boolean> {
  const { attemptCount, codeHash, expiresAt } = verificationCodes;
  const hasKey = filterByKey({ userId, purpose });
  const [stored] = await tx
    .update(verificationCodes)
    .set({ attemptCount: sql`${attemptCount} + 1` })
    .where(and(hasKey, lt(attemptCount, MAX_ATTEMPT_COUNT), gt(expiresAt, now.toISOString())))
    .returning({ codeHash });
  if (stored?.codeHash !== computeKeyedHash(secret, [purpose, userId, code])) {
    return false;
  }
  await revokeCode(tx, { userId, purpose });
  return true;
}

export async function revokeCode(tx: Transaction, key: CodeKey): Promise<void> {
  await tx.delete(verificationCodes).where(filterByKey(key));
}

/** Deletes the user's own codes and the employees' codes that were mailed to them. */
export async function revokeCodes(tx: Transaction, userId: string): Promise<void> {
  await tx
    .delete(verificationCodes)
    .where(or(eq(verificationCodes.userId, userId), eq(verificationCodes.recipientId, userId)));
}
