// A session is two entries: the tokens in secure storage and the account in ordinary storage.
// Both are required, because the iOS keychain outlives a reinstallation.
import {
  accountSchema,
  sessionGrantSchema,
  type Account,
} from '@crewdocket/domain/schemas/session';
import { z } from 'zod';

import type { PhoneServices } from '@/services/phone/phoneServices';

import { decodeEntry, encodeEntry } from '../storage/storageFormat';

const TOKENS_KEY = 'crewdocket.tokens';
const ACCOUNT_KEY = 'crewdocket.account';

const storedTokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type StoredTokens = z.infer<typeof storedTokensSchema>;

/** A grant without the account, whose values a newer server may have extended. */
export const tokenGrantSchema = sessionGrantSchema
  .pick({ accessToken: true, refreshToken: true })
  .extend({ user: z.object({ id: z.string() }) });
type TokenGrant = z.infer<typeof tokenGrantSchema>;

export function extractTokens({ user, accessToken, refreshToken }: TokenGrant): StoredTokens {
  return storedTokensSchema.parse({ userId: user.id, accessToken, refreshToken });
}

export function createSessionStorage({ storage, secureStorage }: PhoneServices) {
  return {
    async readTokens(): Promise<StoredTokens | undefined> {
      const entry = decodeEntry(await secureStorage.getItem(TOKENS_KEY));
      return storedTokensSchema.safeParse(entry).data;
    },
    writeTokens: (tokens: StoredTokens) => secureStorage.setItem(TOKENS_KEY, encodeEntry(tokens)),
    removeTokens: () => secureStorage.removeItem(TOKENS_KEY),

    async readAccount(): Promise<Account | undefined> {
      const entry = decodeEntry(await storage.getItem(ACCOUNT_KEY));
      return accountSchema.safeParse(entry).data;
    },
    writeAccount: (account: Account) => storage.setItem(ACCOUNT_KEY, encodeEntry(account)),
    removeAccount: () => storage.removeItem(ACCOUNT_KEY),
  };
}
