import { authApi } from '@crewdocket/domain/api/auth';

import type { Dependencies } from '../context';
import { joinCompany } from './join';
import { logIn } from './login';
import { refreshSession, revokeSession } from './refresh';
import { getAccount } from './sessions';
import { isSignUpOpen, signUpCompany } from './signUp';
import {
  clearSessionCookies,
  readRefreshToken,
  sendNewSessionGrant,
  sendSessionGrant,
} from './tokenTransport';
import type { Router } from '../http/router';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  router.handlePublic(authApi.getSignUpStatus, async () => ({
    isOpen: await isSignUpOpen(dependencies),
  }));

  router.handlePublic(authApi.signUp, async ({ body, request, reply }) => {
    const issued = await signUpCompany(dependencies, body, request.ip);
    return sendNewSessionGrant(dependencies, reply.code(201), issued);
  });

  router.handlePublic(authApi.join, async ({ body, request, reply }) => {
    const issued = await joinCompany(dependencies, body, request.ip);
    return sendNewSessionGrant(dependencies, reply.code(201), issued);
  });

  router.handlePublic(authApi.login, async ({ body, request, reply }) => {
    const issued = await logIn(dependencies, body, request.ip);
    return sendNewSessionGrant(dependencies, reply, issued);
  });

  router.handlePublic(authApi.refresh, async ({ body, request, reply }) => {
    const issued = await refreshSession(dependencies, readRefreshToken(request, body));
    return sendSessionGrant(dependencies, reply, issued);
  });

  router.handlePublic(authApi.logout, async ({ body, request, reply }) => {
    await revokeSession(dependencies, readRefreshToken(request, body));
    if (body?.refreshToken === undefined) {
      clearSessionCookies(reply);
    }
  });

  router.handle(authApi.getAccount, ({ tx, actor }) => getAccount(tx, actor));
}
