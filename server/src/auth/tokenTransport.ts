// Phones carry the refresh token in JSON bodies. The console carries it in an HttpOnly cookie.
import { API_BASE_PATH } from '@crewdocket/domain/api/endpoint';
import { SESSION_HINT_COOKIE, type SessionGrant } from '@crewdocket/domain/schemas/session';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Dependencies } from '../context';
import { revokeSession } from './refresh';
import { REFRESH_TOKEN_DAYS, type IssuedSession } from './sessions';

const COOKIE_NAME = 'crewdocket_refresh';
const COOKIE_PATH = `${API_BASE_PATH}/auth`;

export function sendSessionGrant(
  { accessTokens, config, getCurrentTime }: Dependencies,
  reply: FastifyReply,
  { session, account, refreshToken }: IssuedSession,
): SessionGrant {
  const claims = { companyId: session.companyId, sessionId: session.id };
  const accessToken = accessTokens.signToken(claims, getCurrentTime());
  if (session.client === 'phone') {
    return { ...account, accessToken, refreshToken };
  }
  const cookieOptions = {
    secure: config.PUBLIC_URL.startsWith('https:'),
    maxAge: REFRESH_TOKEN_DAYS.console * secondsInDay,
  };
  reply.setCookie(COOKIE_NAME, refreshToken, {
    ...cookieOptions,
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
  });
  reply.setCookie(SESSION_HINT_COOKIE, '1', { ...cookieOptions, path: '/', sameSite: 'lax' });
  return { ...account, accessToken };
}

/** A browser holds one cookie, so nobody could sign out of the session whose cookie is replaced. */
export async function sendNewSessionGrant(
  dependencies: Dependencies,
  reply: FastifyReply,
  issued: IssuedSession,
): Promise<SessionGrant> {
  const replacedToken = reply.request.cookies[COOKIE_NAME];
  if (issued.session.client === 'console' && replacedToken !== undefined) {
    await revokeSession(dependencies, replacedToken);
  }
  return sendSessionGrant(dependencies, reply, issued);
}

/** Returns an empty string, which matches no session, when the request carries no token. */
export function readRefreshToken(
  request: FastifyRequest,
  body?: { refreshToken?: string } | null,
): string {
  return body?.refreshToken ?? request.cookies[COOKIE_NAME] ?? '';
}

export function clearSessionCookies(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, { path: COOKIE_PATH });
  reply.clearCookie(SESSION_HINT_COOKIE, { path: '/' });
}
