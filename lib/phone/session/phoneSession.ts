import { authApi } from '@crewdocket/domain/api/auth';
import type {
  Account,
  Credentials,
  JoinRequest,
  SessionGrant,
} from '@crewdocket/domain/schemas/session';
import { createStore } from 'zustand/vanilla';

import type { PhoneServices } from '@/services/phone/phoneServices';

import { openEngine, type Engine } from '../engine';
import { createPhoneApi, type PhoneApi } from './phoneApi';
import { createSessionStorage, extractTokens, type StoredTokens } from './sessionStorage';
import { adoptLostAccount, expireSignedOutWork, recordSignOut } from './signedOutUsers';
import type { EngineState } from '../engineContext';
import { createErrorLogger } from '../errorLog';
import { hasPendingEntries } from '../outbox/outbox';
import { isRecoveryChecked } from '../recovery/lostWork';
import { clearSyncedData, eraseAcknowledgedWork, eraseUserData } from '../storage/cleanup';
import { refreshDevice, resolveAccess } from '../sync/deviceGate';
import { createTaskQueue } from '../taskQueue';

interface SignedInState {
  status: 'signedIn';
  initialAccount: Account;
  api: PhoneApi;
  engine: Engine;
}

/** A sign-out that the user did not ask for. */
export interface ForcedSignOut {
  userId: string;
  reason: 'revoked' | 'retired' | 'retiredWithUnsentWork';
}

type PhoneSessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; forcedSignOut?: ForcedSignOut }
  | SignedInState;

function createPhoneSession(services: PhoneServices) {
  const { backend, notifications, backgroundTask } = services;
  const sessionStorage = createSessionStorage(services);
  const store = createStore<PhoneSessionState>(() => ({ status: 'loading' }));
  const setState = (state: PhoneSessionState) => store.setState(state, true);
  const enqueueTransition = createTaskQueue();
  const logFailure = createErrorLogger(services, 'Change the session');
  let latestUserId: string | undefined;

  async function openSession(account: Account, tokens: StoredTokens): Promise<SignedInState> {
    function forceSignOut(reason: ForcedSignOut['reason']): void {
      const signOut = { userId: account.user.id, reason };
      enqueueTransition(() => endSessionOf(api, signOut)).catch(logFailure);
    }

    function signOutOnceDelivered(state: EngineState): void {
      const isRetired = resolveAccess(state, services.clock.getTime()) === 'retired';
      if (isRetired && isRecoveryChecked(state) && !hasPendingEntries(state)) {
        const isAllSent =
          state.actions.length === 0 && state.reports.every(({ status }) => status === 'submitted');
        forceSignOut(isAllSent ? 'retired' : 'retiredWithUnsentWork');
      }
    }

    const api: PhoneApi = createPhoneApi(services, tokens, () => forceSignOut('revoked'));
    const engine = await openEngine(services, account.user.id, api);
    engine.store.subscribe(signOutOnceDelivered);
    latestUserId = account.user.id;
    return { status: 'signedIn', initialAccount: account, api, engine };
  }

  /** Removes the account entry last, so that the next launch finishes an interrupted run. */
  async function clearSessionData(account: Account): Promise<void> {
    await Promise.all([
      clearSyncedData(services, account.user.id).then(() => recordSignOut(services, account)),
      notifications.clearAll(),
      backgroundTask.unregister(),
    ]);
    await sessionStorage.removeAccount();
  }

  async function readSession(): Promise<PhoneSessionState> {
    const account = await sessionStorage.readAccount();
    await expireSignedOutWork(services, account?.user.id).catch(logFailure);
    if (account !== undefined) {
      const tokens = await sessionStorage.readTokens();
      if (tokens?.userId === account.user.id) {
        return openSession(account, tokens);
      }
      await clearSessionData(account).catch(logFailure);
    }
    return { status: 'signedOut' };
  }

  async function restoreSession(): Promise<void> {
    const { status } = store.getState();
    if (status === 'loading' || status === 'unreadable') {
      // A read error, such as a keychain that is still locked, is not a sign-out.
      setState((await readSession().catch(logFailure)) ?? { status: 'unreadable' });
    }
  }

  async function startSession(grant: SessionGrant): Promise<void> {
    // A slow join can finish after the user has signed in from the other form.
    await endSession();
    const account = { user: grant.user, company: grant.company };
    await adoptLostAccount(services, account);
    const tokens = extractTokens(grant);
    await sessionStorage.writeTokens(tokens);
    await sessionStorage.writeAccount(account);
    const state = await openSession(account, tokens);
    // Every sync repeats a registration that fails here.
    await refreshDevice(state.engine).catch(logFailure);
    setState(state);
  }

  async function endSession(forcedSignOut?: ForcedSignOut): Promise<void> {
    const state = store.getState();
    if (state.status !== 'signedIn') {
      return;
    }
    // Unless the server was just seen to hold it, the phone may have the last copy of sent work.
    const engineState = state.engine.store.getState();
    const isSentWorkSafe = engineState.connection === 'online' && isRecoveryChecked(engineState);
    await state.api.discardTokens();
    await state.engine.close();
    // Signing out must work offline. Without its tokens, the server's session is unusable.
    state.api.revokeSession().catch(logFailure);
    if (forcedSignOut === undefined && isSentWorkSafe) {
      await eraseAcknowledgedWork(services, state.engine.userId).catch(logFailure);
    }
    await clearSessionData(state.initialAccount).catch(logFailure);
    setState({ status: 'signedOut', forcedSignOut });
  }

  async function endSessionOf(api: PhoneApi, signOut: ForcedSignOut): Promise<void> {
    const state = store.getState();
    // A late 401 for an earlier session must not end the current one.
    if (state.status === 'signedIn' && state.api === api) {
      await endSession(signOut);
    }
  }

  async function eraseAccount(): Promise<void> {
    // A 401 for the deleted account may have ended the session already.
    await endSession();
    setState({ status: 'signedOut' });
    if (latestUserId !== undefined) {
      await eraseUserData(services, latestUserId);
    }
  }

  return {
    store,
    restoreSession: () => enqueueTransition(restoreSession),
    async joinCompany(body: JoinRequest): Promise<void> {
      const grant = await backend.request(authApi.join, { body });
      await enqueueTransition(() => startSession(grant));
    },
    async signIn(credentials: Credentials): Promise<void> {
      const { installationId } = await services.installation.getRegistration();
      const body = { ...credentials, installationId };
      const grant = await backend.request(authApi.login, { body });
      await enqueueTransition(() => startSession(grant));
    },
    /** Keeps the user's drafts and outbox for their next sign-in. */
    signOut: () => enqueueTransition(() => endSession()),
    /** Signs out and also removes unsent work. For an account that the server has deleted. */
    eraseAccount: () => enqueueTransition(eraseAccount),
  };
}

const sessionsByServices = new WeakMap<PhoneServices, ReturnType<typeof createPhoneSession>>();

/** One session per process, so that the screens and the background task share one sender. */
export function getPhoneSession(services: PhoneServices) {
  const session = sessionsByServices.get(services) ?? createPhoneSession(services);
  sessionsByServices.set(services, session);
  return session;
}
