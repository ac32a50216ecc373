import { randomUUID } from 'node:crypto';

import {
  DEFAULT_TEMPLATE_FIELDS,
  DEFAULT_TEMPLATE_NAME,
} from '@crewdocket/domain/rules/defaultTemplate';
import type { CompanySignUp } from '@crewdocket/domain/schemas/company';
import { attemptAsync } from 'es-toolkit';

import { issueConfirmationMessage } from '../accounts/email';
import { createCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import { createUserIdentity, runAsUser } from './runAsUser';
import { hashPassword } from './secrets';
import { openSession, type IssuedSession } from './sessions';
import { assertUsernameAvailable } from './usernames';
import { createNamedTemplate } from '../templates/namedTemplates';
import { consumeAttempt } from '../throttling/counters';
import { buildMailThrottles } from '../throttling/rules';
import { createUser } from '../users/queries';

export async function signUpCompany(
  dependencies: Dependencies,
  input: CompanySignUp,
  ipAddress: string,
): Promise<IssuedSession> {
  const { backgroundTasks, config, mailer } = dependencies;
  const { name, sector, timeZone, username, email } = input;
  await assertUsernameAvailable(dependencies, username, ipAddress);
  const passwordHash = await hashPassword(input.password);
  const manager = createUserIdentity(randomUUID(), input);

  const { session, message } = await runAsUser(dependencies, manager, async (context) => {
    await createCompany(context, { name, sector, timeZone });
    const user = await createUser(context, { username, passwordHash, email, role: 'manager' });
    await createNamedTemplate(context, {
      name: DEFAULT_TEMPLATE_NAME,
      fields: DEFAULT_TEMPLATE_FIELDS,
    });
    return {
      session: await openSession(context.tx, user, 'console', context.now),
      message: await issueConfirmationMessage(context, config.TOKEN_SECRET),
    };
  });

  // Sign-up succeeds without the mail, because the manager can request another code.
  const [throttleError] = await attemptAsync(() =>
    consumeAttempt(dependencies, buildMailThrottles(email, ipAddress)),
  );
  if (throttleError === null) {
    backgroundTasks.startTask(() => mailer.sendMail(message));
  }
  return session;
}
