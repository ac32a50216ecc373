import { randomUUID } from 'node:crypto';

import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { createApiError, createFieldError } from '@crewdocket/domain/errors';
import {
  computeRenewedExpiry,
  LICENCE_PERIOD_MONTHS,
} from '@crewdocket/domain/rules/licenceExpiry';
import { addMinutes } from 'date-fns/addMinutes';

import { insertRecord, insertUser, requireRecord } from './state';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const LICENCE_PRICE_CENTS = 4900;

function getAccount(state, session) {
  const joinCode = session.client === 'console' ? state.company.joinCode : undefined;
  return { user: session.user, company: { ...state.company, joinCode } };
}

/** Unlike the real server, this keeps one refresh token for the life of the session. */
function issueGrant(state, session) {
  const accessToken = randomUUID();
  const expiresAt = addMinutes(state.getCurrentTime(), ACCESS_TOKEN_LIFETIME_MINUTES);
  session.expiryByAccessToken.set(accessToken, expiresAt);
  return { ...getAccount(state, session), accessToken, refreshToken: session.refreshToken };
}

function startSession(state, user, client) {
  const tokens = { refreshToken: randomUUID(), expiryByAccessToken: new Map() };
  const session = insertRecord(state, 'sessions', { user, client, device: null, ...tokens });
  return issueGrant(state, session);
}

function findUser(state, username) {
  return state.users.find((user) => user.username.toLowerCase() === username.toLowerCase());
}

function joinCompany({ state, body }) {
  if (body.companyCode !== state.company.joinCode) {
    throw createFieldError('invalid_join_code', 'companyCode');
  }
  const user = findUser(state, body.username) ?? insertUser(state, body);
  if (user.password !== body.password) {
    throw createFieldError('username_taken', 'username');
  }
  return startSession(state, user, 'phone');
}

function logIn({ state, body }) {
  const user = findUser(state, body.username);
  if (user?.password !== body.password) {
    throw createApiError('invalid_credentials');
  }
  return startSession(state, user, body.client);
}

function refreshSession({ state, body }) {
  const session = state.sessions.find(({ refreshToken }) => refreshToken === body.refreshToken);
  if (session === undefined) {
    throw createApiError('unauthenticated');
  }
  return issueGrant(state, session);
}

function logOut({ state, body }) {
  state.sessions = state.sessions.filter(({ refreshToken }) => refreshToken !== body.refreshToken);
}

function findDeletedAccounts({ state, body }) {
  const users = state.users.filter(({ id, deletedAt }) => deletedAt && body.userIds.includes(id));
  return { userIds: users.map(({ id }) => id) };
}

function registerDevice({ state, session, user, body }) {
  const knownDevice = state.devices.find(
    (device) => device.userId === user.id && device.installationId === body.installationId,
  );
  session.device =
    knownDevice ??
    insertRecord(state, 'devices', {
      name: '',
      ...body,
      userId: user.id,
      pushInterest: randomUUID(),
      status: 'pending',
      licenceExpiresAt: null,
      lastPaidAt: null,
      registeredAt: state.getTimestamp(),
      lastSeenAt: state.getTimestamp(),
    });
  return { ...session.device, serverTime: state.getTimestamp() };
}

function getCurrentDevice({ state, session }) {
  if (session.device === null) {
    throw createApiError('device_unregistered');
  }
  return { ...session.device, serverTime: state.getTimestamp() };
}

export function payLicences({ state, user, body: { paymentId, deviceIds } }) {
  const storedPayment = state.payments.find(({ id }) => id === paymentId);
  if (storedPayment !== undefined) {
    return storedPayment;
  }
  for (const device of deviceIds.map((id) => requireRecord(state.devices, id))) {
    device.licenceExpiresAt = computeRenewedExpiry(device.licenceExpiresAt, state.getCurrentTime());
    device.lastPaidAt = state.getTimestamp();
  }
  return insertRecord(state, 'payments', {
    id: paymentId,
    payerId: user?.id,
    deviceIds,
    amountCents: deviceIds.length * LICENCE_PRICE_CENTS,
    currency: 'EUR',
    paidAt: state.getTimestamp(),
    periodMonths: LICENCE_PERIOD_MONTHS,
  });
}

export const ACCOUNT_ROUTES = [
  { endpoint: accountsApi.findDeletedAccounts, handle: findDeletedAccounts },
  { endpoint: authApi.join, handle: joinCompany },
  { endpoint: authApi.login, handle: logIn },
  { endpoint: authApi.refresh, handle: refreshSession },
  { endpoint: authApi.logout, handle: logOut },
  { endpoint: authApi.getAccount, handle: ({ state, session }) => getAccount(state, session) },
  { endpoint: devicesApi.register, handle: registerDevice },
  { endpoint: devicesApi.getCurrent, handle: getCurrentDevice },
  { endpoint: licencesApi.pay, handle: payLicences },
];
