import { authApi } from '@crewdocket/domain/api/auth';
import { hasErrorCode } from '@crewdocket/domain/errors';
import {
  SESSION_HINT_COOKIE,
  type Account,
  type SessionGrant,
} from '@crewdocket/domain/schemas/session';
import { createStore } from 'zustand/vanilla';

import { createSessionApi, type Api } from '@/lib/sessionApi';
import type { Backend } from '@/services/backend';

import { clearAllFormDrafts } from './formDrafts';
import { clearReturnPath, saveReturnPath } from './returnPath';

export type ConsoleSessionState =
  | { status: 'loading' }
  | { status: 'unreachable'; error: unknown }
  | { status: 'signedOut' }
  | { status: 'signedIn'; initialAccount: Account; api: Api };

/** The access token is kept in memory only. The refresh token is an HttpOnly cookie. */
export function createConsoleSession(backend: Backend) {
  const store = createStore<ConsoleSessionState>(() => ({ status: 'loading' }));
  const setState = (state: ConsoleSessionState) => store.setState(state, true);
  // The router shortens the address while the session loads, because no page is mounted then.
  const initialUrl = location.href;

  async function requestRefresh(): Promise<SessionGrant> {
    const sendRefresh = () => backend.request(authApi.refresh, { body: undefined });
    // Tabs share the cookie, so they rotate it in turn. Web Locks exist only in secure contexts.
    return isSecureContext
      ? navigator.locks.request('crewdocket_refresh', sendRefresh)
      : sendRefresh();
  }

  function requireSignIn(returnUrl: string): void {
    saveReturnPath(returnUrl);
    setState({ status: 'signedOut' });
  }

  function startSession({ accessToken, user, company }: SessionGrant): void {
    async function refreshAccessToken(): Promise<string> {
      const grant = await requestRefresh();
      if (grant.user.id !== user.id) {
        clearAllFormDrafts();
        location.reload();
        throw new Error('The refresh cookie belongs to a different user');
      }
      return grant.accessToken;
    }
    const api = createSessionApi({
      backend,
      accessToken,
      refreshAccessToken,
      onSessionEnded: () => requireSignIn(location.href),
    });
    setState({ status: 'signedIn', initialAccount: { user, company }, api });
  }

  async function restoreSession(): Promise<void> {
    if (!document.cookie.includes(`${SESSION_HINT_COOKIE}=`)) {
      requireSignIn(initialUrl);
      return;
    }
    setState({ status: 'loading' });
    try {
      startSession(await requestRefresh());
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        requireSignIn(initialUrl);
      } else {
        setState({ status: 'unreachable', error });
      }
    }
  }

  /** Rejects while the server is unreachable, because only the server can clear the cookie. */
  async function signOut(): Promise<void> {
    await backend.request(authApi.logout, { body: undefined });
    clearAllFormDrafts();
    clearReturnPath();
    setState({ status: 'signedOut' });
  }

  return { store, startSession, restoreSession, signOut };
}
