import { invitationsApi } from '@crewdocket/domain/api/invitations';

import type { Dependencies } from '../context';
import { acceptInvitation, getInvitationByCode } from './accept';
import { listInvitations, revokeInvitation } from './queries';
import { sendInvitation } from './send';
import { sendNewSessionGrant } from '../auth/tokenTransport';
import type { Router } from '../http/router';

export function registerInvitationRoutes(router: Router, dependencies: Dependencies): void {
  router.handle(invitationsApi.list, (context, { query }) => listInvitations(context, query));

  router.handleInSteps(invitationsApi.create, (runTransaction, { body, request, reply }) => {
    reply.code(201);
    return sendInvitation(dependencies, { runTransaction, ipAddress: request.ip }, body.email);
  });

  router.handle(invitationsApi.revoke, (context, { params }) =>
    revokeInvitation(context, params.id),
  );

  router.handlePublic(invitationsApi.preview, ({ body, request }) =>
    getInvitationByCode(dependencies, body.code, request.ip),
  );

  router.handlePublic(invitationsApi.accept, async ({ body, request, reply }) => {
    const issued = await acceptInvitation(dependencies, body, request.ip);
    return sendNewSessionGrant(dependencies, reply.code(201), issued);
  });
}
