import type { Invitation } from '@crewdocket/domain/schemas/invitation';

import { createInvitation } from './queries';
import type { Caller } from '../accounts/caller';
import { computeSha256, generateSecret } from '../auth/secrets';
import { getCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import { buildInvitationMessage } from '../mail/accountMessages';
import { deliverMail } from '../mail/deliverMail';
import { consumeAttempt } from '../throttling/counters';
import { buildMailThrottles } from '../throttling/rules';

export async function sendInvitation(
  dependencies: Dependencies,
  { runTransaction, ipAddress }: Caller,
  email: string,
): Promise<Invitation> {
  const { config, mailer } = dependencies;
  await consumeAttempt(dependencies, buildMailThrottles(email, ipAddress));
  const sender = await runTransaction(async ({ tx, actor }) => ({
    inviterName: actor.displayName,
    companyName: (await getCompany(tx)).name,
  }));
  const code = generateSecret();
  const link = new URL(`/console/invitation?code=${code}`, config.PUBLIC_URL).href;

  // Mailed before it is stored, so that a failure leaves an earlier invitation valid.
  await deliverMail(mailer, buildInvitationMessage(email, { ...sender, link }));
  return runTransaction((context) =>
    createInvitation(context, { email, codeHash: computeSha256(code) }),
  );
}
