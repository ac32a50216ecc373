import { authApi } from '@crewdocket/domain/api/auth';

import type { Dependencies } from '../context';
import { logIn } from './login';
import { refreshSession, revokeSession } from './refresh';
import { joinCompany, signUpCompany } from './registration';
import { getAccount } from './sessions';
import { clearRefreshCookie, readRefreshToken, sendSessionGrant } from './tokenTransport';
import type { Router } from '../http/router';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  router.handlePublic(authApi.signUp, async ({ body, reply }) => {
    const issued = await signUpCompany(dependencies, body);
    return sendSessionGrant(dependencies, reply.code(201), issued);
  });

  router.handlePublic(authApi.join, async ({ body, reply }) => {
    const issued = await joinCompany(dependencies, body);
    return sendSessionGrant(dependencies, reply.code(201), issued);
  });

  router.handlePublic(authApi.login, async ({ body, reply }) => {
    const issued = await logIn(dependencies, body);
    return sendSessionGrant(dependencies, reply, issued);
  });

  router.handlePublic(authApi.refresh, async ({ body, request, reply }) => {
    const issued = await refreshSession(dependencies, readRefreshToken(request, body));
    return sendSessionGrant(dependencies, reply, issued);
  });

  router.handlePublic(authApi.logout, async ({ body, request, reply }) => {
    await revokeSession(dependencies, readRefreshToken(request, body));
    if (body?.refreshToken === undefined) {
      clearRefreshCookie(reply);
    }
  });

  router.handle(authApi.getAccount, ({ tx, actor }) => getAccount(tx, actor));
}
