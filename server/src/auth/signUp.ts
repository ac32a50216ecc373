import { randomUUID } from 'node:crypto';

import { createApiError } from '@crewdocket/domain/errors';
import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import type { CompanySignUp } from '@crewdocket/domain/schemas/company';
import { buildDefaultTemplate } from '@crewdocket/domain/starterTemplates/defaultTemplate';
import { attemptAsync } from 'es-toolkit';

import { issueConfirmationMessage } from '../accounts/email';
import { createCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import { hasAnyCompany } from './lookups';
import { registerOnce } from './registration';
import { createUserIdentity, runAsUser } from './runAsUser';
import { hashPassword } from './secrets';
import { openSession, type IssuedSession } from './sessions';
import { assertUsernameAvailable } from './usernames';
import { createNamedTemplate } from '../templates/namedTemplates';
import { consumeAttempt, refundOnFailure } from '../throttling/counters';
import { buildConfirmationThrottles } from '../throttling/mailRules';
import { buildSignUpThrottle } from '../throttling/rules';
import { createUser } from '../users/queries';

export async function isSignUpOpen({ config, database }: Dependencies): Promise<boolean> {
  return config.SIGN_UP === 'open' || !(await hasAnyCompany(database));
}

async function admitSignUp(dependencies: Dependencies, ipAddress: string): Promise<void> {
  if (!(await isSignUpOpen(dependencies))) {
    throw createApiError('forbidden', { message: 'This server does not accept new companies.' });
  }
  await consumeAttempt(dependencies, [buildSignUpThrottle(dependencies.config, ipAddress)]);
}

/** The first company is taken to be the operator's own, and has no quota. */
async function getNewCompanyQuota({ config, database }: Dependencies): Promise<number | null> {
  return (await hasAnyCompany(database)) ? config.STORAGE_QUOTA_GB.bytes : null;
}

async function createCompanyWithManager(
  dependencies: Dependencies,
  input: CompanySignUp,
  ipAddress: string,
): Promise<IssuedSession> {
  const { backgroundTasks, config, mailer } = dependencies;
  const { name, sector, timeZone, documentLanguage = 'en', username, email } = input;
  await assertUsernameAvailable(dependencies, username, ipAddress);
  await admitSignUp(dependencies, ipAddress);
  const storageQuotaBytes = await getNewCompanyQuota(dependencies);
  const passwordHash = await hashPassword(input.password);
  const manager = createUserIdentity(randomUUID(), input);

  const { session, message } = await runAsUser(dependencies, manager, async (context) => {
    await createCompany(context, { name, sector, timeZone, documentLanguage, storageQuotaBytes });
    await createUser(context, { username, passwordHash, email, role: 'manager' });
    await createNamedTemplate(context, buildDefaultTemplate(TRANSLATORS[documentLanguage]));
    return {
      session: await openSession(dependencies, context, 'console'),
      message: await issueConfirmationMessage(context, config.TOKEN_SECRET),
    };
  });

  // Sign-up succeeds without the mail, because the manager can request another code.
  const throttles = buildConfirmationThrottles({ ...manager, recipient: email }, ipAddress);
  const [throttleError] = await attemptAsync(() => consumeAttempt(dependencies, throttles));
  if (throttleError === null) {
    backgroundTasks.startTask(() =>
      refundOnFailure(dependencies, throttles, () => mailer.sendMail(message)),
    );
  }
  return session;
}

export function signUpCompany(
  dependencies: Dependencies,
  input: CompanySignUp,
  ipAddress: string,
): Promise<IssuedSession> {
  return registerOnce(dependencies, {
    credentials: input,
    ipAddress,
    client: 'console',
    createAccount: () => createCompanyWithManager(dependencies, input, ipAddress),
    isRepeatFor: ({ role, companyName }) => role === 'manager' && companyName === input.name,
  });
}
