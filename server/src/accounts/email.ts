import { createApiError, createFieldError } from '@crewdocket/domain/errors';
import type { User } from '@crewdocket/domain/schemas/user';

import type { Dependencies, WriteContext } from '../context';
import type { Caller } from './caller';
import { issueCode, redeemCode, revokeCodes } from './codes';
import { buildConfirmationMessage } from '../mail/accountMessages';
import { deliverMail } from '../mail/deliverMail';
import type { MailMessage } from '../mail/mailer';
import { consumeAttempt, throttleFailures } from '../throttling/counters';
import { buildMailThrottles, buildNetworkThrottle } from '../throttling/rules';
import { getUser, lockUser, recordUserChange, updateUser } from '../users/queries';

function getUnconfirmedEmail({ email, emailConfirmedAt }: User): string {
  if (email === null || emailConfirmedAt !== null) {
    throw createApiError('conflict', { message: 'Your e-mail address is already confirmed.' });
  }
  return email;
}

export async function changeEmail(context: WriteContext, email: string): Promise<void> {
  const { tx, actor } = context;
  const user = await lockUser(tx, actor.userId);
  if (user.email === email) {
    return;
  }
  await updateUser(tx, user.id, { email, emailConfirmedAt: null });
  await revokeCodes(tx, user.id);
  await recordUserChange(context, user.id, 'edited', { fields: ['email'] });
}

/** Stores a new confirmation code for the actor, and returns the message that carries it. */
export async function issueConfirmationMessage(
  context: WriteContext,
  secret: string,
): Promise<MailMessage> {
  // Without the lock, a code mailed to one address could confirm another that is set meanwhile.
  const user = await lockUser(context.tx, context.actor.userId);
  const code = await issueCode(context, secret, { userId: user.id, purpose: 'confirm_email' });
  return buildConfirmationMessage(getUnconfirmedEmail(user), code);
}

export async function sendEmailCode(
  dependencies: Dependencies,
  { runTransaction, ipAddress }: Caller,
): Promise<void> {
  const { config, mailer } = dependencies;
  const user = await runTransaction(({ tx, actor }) => getUser(tx, actor.userId));
  await consumeAttempt(dependencies, buildMailThrottles(getUnconfirmedEmail(user), ipAddress));
  const message = await runTransaction((context) =>
    issueConfirmationMessage(context, config.TOKEN_SECRET),
  );
  await deliverMail(mailer, message);
}

async function redeemConfirmationCode(
  context: WriteContext,
  secret: string,
  code: string,
): Promise<boolean> {
  const { tx, actor, now } = context;
  const { id: userId } = await lockUser(tx, actor.userId);
  const isValid = await redeemCode(context, secret, { userId, purpose: 'confirm_email', code });
  if (isValid) {
    await updateUser(tx, userId, { emailConfirmedAt: now.toISOString() });
    await recordUserChange(context, userId, 'email_confirmed');
  }
  return isValid;
}

export async function confirmEmail(
  dependencies: Dependencies,
  { runTransaction, ipAddress }: Caller,
  code: string,
): Promise<void> {
  const secret = dependencies.config.TOKEN_SECRET;
  const isValid = await throttleFailures(dependencies, [buildNetworkThrottle(ipAddress)], () =>
    runTransaction((context) => redeemConfirmationCode(context, secret, code)),
  );
  if (!isValid) {
    throw createFieldError('invalid_code', 'code');
  }
}
