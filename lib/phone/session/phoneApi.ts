import { authApi } from '@crewdocket/domain/api/auth';
import { noop } from 'es-toolkit/function/noop';

import { createSessionApi, type Api } from '@/lib/sessionApi';
import type { Backend } from '@/services/backend';

import { extractTokens, type SessionStorage, type StoredTokens } from './sessionStorage';
import { createTaskQueue } from '../taskQueue';

interface PhoneApiOptions {
  backend: Backend;
  sessionStorage: SessionStorage;
  tokens: StoredTokens;
  onSessionEnded: () => void;
}

export interface PhoneApi extends Api {
  /** Removes the tokens from the phone and rejects every later request. */
  discardTokens(): Promise<void>;
  /** Ends the session on the server. */
  revokeSession(): Promise<void>;
}

export function createPhoneApi({
  backend,
  sessionStorage,
  tokens,
  onSessionEnded,
}: PhoneApiOptions): PhoneApi {
  const enqueueTokenTask = createTaskQueue();
  let { refreshToken } = tokens;
  let isDiscarded = false;

  function assertSignedIn(): void {
    if (isDiscarded) {
      throw new Error(`The session of user ${tokens.userId} has ended`);
    }
  }

  async function saveTokens(newTokens: StoredTokens): Promise<void> {
    assertSignedIn();
    await sessionStorage.writeTokens(newTokens);
    refreshToken = newTokens.refreshToken;
  }

  async function refreshAccessToken(): Promise<string> {
    const grant = await backend.request(authApi.refresh, { body: { refreshToken } });
    // Using a successor invalidates the stored refresh token, so an unsaved one is never used.
    await enqueueTokenTask(() => saveTokens(extractTokens(grant))).catch(noop);
    assertSignedIn();
    return grant.accessToken;
  }

  const { accessToken } = tokens;
  const api = createSessionApi({ backend, accessToken, refreshAccessToken, onSessionEnded });

  return {
    async request(endpoint, input, options) {
      assertSignedIn();
      return api.request(endpoint, input, options);
    },
    discardTokens: () =>
      enqueueTokenTask(async () => {
        await sessionStorage.removeTokens();
        isDiscarded = true;
      }),
    revokeSession: () => backend.request(authApi.logout, { body: { refreshToken } }),
  };
}
