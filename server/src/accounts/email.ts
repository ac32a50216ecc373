import { createApiError, createFieldError } from '@crewdocket/domain/errors';
import type { User } from '@crewdocket/domain/schemas/user';

import type { Dependencies, WriteContext } from '../context';
import type { Caller } from './caller';
import { issueCode, redeemCode, revokeCode, revokeCodes } from './codes';
import { buildConfirmationMessage } from '../mail/accountMessages';
import type { MailMessage } from '../mail/mailer';
import { throttleFailures, throttleSuccesses } from '../throttling/counters';
import { buildConfirmationThrottles } from '../throttling/mailRules';
import { buildNetworkThrottle } from '../throttling/rules';
import { getUser, lockUser, recordUserChange, updateUser } from '../users/queries';

export function getConfirmedEmail({ email, emailConfirmedAt }: User): string | null {
  return emailConfirmedAt === null ? null : email;
}

function getUnconfirmedEmail(user: User): string {
  const email = user.emailConfirmedAt === null ? user.email : user.pendingEmail;
  if (email === null) {
    throw createApiError('conflict', { message: 'Your e-mail address is already confirmed.' });
  }
  return email;
}

async function setUnconfirmedEmail(
  context: WriteContext,
  user: User,
  { field, email }: { field: 'email' | 'pendingEmail'; email: string | null },
): Promise<void> {
  if (user[field] !== email) {
    await updateUser(context.tx, user.id, { [field]: email });
    await revokeCode(context.tx, { userId: user.id, purpose: 'confirm_email' });
    await recordUserChange(context, user.id, 'edited', { fields: [field] });
  }
}

/** A confirmed address stays in use until `email` is confirmed. */
export async function changeEmail(context: WriteContext, email: string): Promise<void> {
  const user = await lockUser(context.tx, context.actor.userId);
  await setUnconfirmedEmail(
    context,
    user,
    user.emailConfirmedAt === null
      ? { field: 'email', email }
      : { field: 'pendingEmail', email: email === user.email ? null : email },
  );
}

export async function cancelEmailChange(context: WriteContext): Promise<void> {
  const user = await lockUser(context.tx, context.actor.userId);
  await setUnconfirmedEmail(context, user, { field: 'pendingEmail', email: null });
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
  const mail = { companyId: user.companyId, recipient: getUnconfirmedEmail(user) };
  await throttleSuccesses(dependencies, buildConfirmationThrottles(mail, ipAddress), async () => {
    const message = await runTransaction((context) =>
      issueConfirmationMessage(context, config.TOKEN_SECRET),
    );
    await mailer.sendMail(message);
  });
}

async function redeemConfirmationCode(
  context: WriteContext,
  secret: string,
  code: string,
): Promise<boolean> {
  const { tx, actor, now } = context;
  const { id: userId, email, pendingEmail } = await lockUser(tx, actor.userId);
  const isValid = await redeemCode(context, secret, { userId, purpose: 'confirm_email', code });
  if (isValid) {
    await updateUser(tx, userId, {
      email: pendingEmail ?? email,
      pendingEmail: null,
      emailConfirmedAt: now.toISOString(),
    });
    // Any other code went to the previous address.
    await revokeCodes(tx, userId);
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
