import { hasErrorCode } from '@crewdocket/domain/errors';
import {
  UNCONFIRMED_INVITER_MESSAGE,
  type Invitation,
} from '@crewdocket/domain/schemas/invitation';

import { completeInvitation, createInvitation, discardInvitation } from './queries';
import type { Caller } from '../accounts/caller';
import type { Dependencies } from '../context';
import { deliverMail } from '../mail/deliverMail';
import { assertCanSendMail } from '../mail/senders';
import { consumeAttempt } from '../throttling/counters';
import { buildMailNetworkThrottle } from '../throttling/mailRules';

/** Makes the first attempt itself, so that the manager learns at once of a mistyped address. */
export async function sendInvitation(
  dependencies: Dependencies,
  { runTransaction, ipAddress }: Caller,
  email: string,
): Promise<Invitation> {
  await runTransaction((context) => assertCanSendMail(context, UNCONFIRMED_INVITER_MESSAGE));
  await consumeAttempt(dependencies, [buildMailNetworkThrottle(ipAddress)]);
  const { invitation, mail } = await runTransaction((context) => createInvitation(context, email));

  const { outcome, error } = await deliverMail(dependencies, mail);
  if (hasErrorCode(error, 'mail_refused', 'too_many_attempts')) {
    await runTransaction((context) => discardInvitation(context, invitation.id));
    throw error;
  }
  await runTransaction((context) => completeInvitation(context, invitation));
  return { ...invitation, mailStatus: outcome.status, mailError: outcome.error };
}
