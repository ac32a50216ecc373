import { createHash, createHmac, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

import { ConcurrencyLimiter } from '../concurrencyLimiter';

/**
 * For hashing that a caller can repeat at will. Argon2 shares Node's four-thread pool with the
 * compression of everyone's responses.
 */
export const passwordQueue = new ConcurrencyLimiter({
  keyConcurrency: 2,
  concurrency: 2,
  maxWaitingCount: 200,
  fullQueueMessage: 'Too many people are signing in right now.',
});

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

/** For guessable values, which a plain hash in a leaked backup would not protect. */
export function computeKeyedHash(secret: string, parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}

/** Argon2id with the library's defaults. NFKC makes accented input match across keyboards. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

const getDummyHash = once(() => hashPassword(generateSecret()));

/** Takes equally long when `passwordHash` is undefined, so timing does not reveal usernames. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await getDummyHash()), password.normalize('NFKC'));
}
