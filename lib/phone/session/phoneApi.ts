import { authApi } from '@crewdocket/domain/api/auth';
import { hasErrorCode } from '@crewdocket/domain/errors';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { noop } from 'es-toolkit/function/noop';

import { createSessionApi, type Api } from '@/lib/sessionApi';
import type { PhoneServices } from '@/services/phone/phoneServices';

import {
  createSessionStorage,
  extractTokens,
  tokenGrantSchema,
  type StoredTokens,
} from './sessionStorage';
import { createErrorLogger } from '../errorLog';
import { createTaskQueue } from '../taskQueue';

/** An exchange this long means that the system suspended the app, so its token may be expired. */
const SUSPENSION_MINUTES = 5;

const REFRESH_TOKENS = { ...authApi.refresh, response: tokenGrantSchema };

export interface PhoneApi extends Api {
  /** Removes the tokens from the phone and rejects every later request. */
  discardTokens(): Promise<void>;
  /** Ends the session on the server. */
  revokeSession(): Promise<void>;
}

export function createPhoneApi(
  services: PhoneServices,
  tokens: StoredTokens,
  onSessionEnded: () => void,
): PhoneApi {
  const { backend, clock } = services;
  const sessionStorage = createSessionStorage(services);
  const enqueueTokenTask = createTaskQueue();
  let { refreshToken } = tokens;
  let isDiscarded = false;

  function assertSignedIn(): void {
    if (isDiscarded) {
      throw new Error(`The session of user ${tokens.userId} has ended`);
    }
  }

  function wasSuspendedSince(startedAt: Date): boolean {
    return differenceInMinutes(clock.getTime(), startedAt) >= SUSPENSION_MINUTES;
  }

  async function saveTokens(newTokens: StoredTokens): Promise<void> {
    assertSignedIn();
    await sessionStorage.writeTokens(newTokens);
    refreshToken = newTokens.refreshToken;
  }

  async function refreshAccessToken(): Promise<string> {
    const startedAt = clock.getTime();
    const grant = await backend.request(REFRESH_TOKENS, { body: { refreshToken } });
    // Using a successor invalidates the stored refresh token, so an unsaved one is never used.
    await enqueueTokenTask(() => saveTokens(extractTokens(grant))).catch(
      createErrorLogger(services, 'Save the tokens'),
    );
    assertSignedIn();
    return wasSuspendedSince(startedAt) ? refreshAccessToken() : grant.accessToken;
  }

  const { accessToken } = tokens;
  const api = createSessionApi({ backend, accessToken, refreshAccessToken, onSessionEnded: noop });

  return {
    async request(endpoint, input, options) {
      assertSignedIn();
      const startedAt = clock.getTime();
      try {
        return await api.request(endpoint, input, options);
      } catch (error) {
        if (hasErrorCode(error, 'unauthenticated') && !wasSuspendedSince(startedAt)) {
          onSessionEnded();
        }
        throw error;
      }
    },
    discardTokens: () =>
      enqueueTokenTask(async () => {
        await sessionStorage.removeTokens();
        isDiscarded = true;
      }),
    revokeSession: () => backend.request(authApi.logout, { body: { refreshToken } }),
  };
}
