import { createApiError } from '@crewdocket/domain/errors';
import {
  UNCONFIRMED_INVITER_MESSAGE,
  type Invitation,
} from '@crewdocket/domain/schemas/invitation';

import { createInvitation } from './queries';
import type { Caller } from '../accounts/caller';
import { getConfirmedEmail } from '../accounts/email';
import { computeSha256, generateSecret } from '../auth/secrets';
import { getCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import { buildInvitationMessage } from '../mail/accountMessages';
import { deliverMail } from '../mail/deliverMail';
import { consumeAttempt } from '../throttling/counters';
import { buildInvitationThrottles } from '../throttling/mailRules';
import { getUser } from '../users/queries';

export async function sendInvitation(
  dependencies: Dependencies,
  { runTransaction, ipAddress }: Caller,
  email: string,
): Promise<Invitation> {
  const { config, mailer } = dependencies;
  const { senderEmail, ...names } = await runTransaction(async ({ tx, actor }) => ({
    senderEmail: getConfirmedEmail(await getUser(tx, actor.userId)),
    inviterName: actor.displayName,
    companyName: (await getCompany(tx)).name,
  }));
  if (senderEmail === null) {
    throw createApiError('forbidden', { message: UNCONFIRMED_INVITER_MESSAGE });
  }
  const mail = { companyId: runTransaction.companyId, senderEmail, recipient: email };
  await consumeAttempt(dependencies, buildInvitationThrottles(mail, ipAddress));

  const code = generateSecret();
  const link = new URL(`/console/invitation?code=${code}`, config.PUBLIC_URL).href;

  // Mailed before it is stored, so that a failure leaves an earlier invitation valid.
  await deliverMail(mailer, buildInvitationMessage(email, { ...names, senderEmail, link }));
  return runTransaction((context) =>
    createInvitation(context, { email, codeHash: computeSha256(code) }),
  );
}
