import { eq, sql } from 'drizzle-orm';

import { buildInvitationMessage } from './accountMessages';
import { getSender } from './senders';
import { computeSha256, generateSecret } from '../auth/secrets';
import { getCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import { invitations } from '../db/schema/codes';
import type { MailRow } from '../db/schema/mails';
import { getInvitationExpiry } from '../invitations/queries';
import { throttleSuccesses } from '../throttling/counters';
import { buildInvitationThrottles } from '../throttling/mailRules';

/** Only its hash is stored, so each attempt has a new code, which replaces the previous one. */
async function issueLink(
  { config, database, getCurrentTime }: Dependencies,
  { companyId, invitationId }: MailRow,
): Promise<string> {
  const code = generateSecret();
  await database.runInCompany(companyId, (tx) =>
    tx
      .update(invitations)
      .set({ codeHash: computeSha256(code), expiresAt: getInvitationExpiry(getCurrentTime()) })
      .where(eq(invitations.id, sql`${invitationId}`)),
  );
  return new URL(`/console/invitation?code=${code}`, config.PUBLIC_URL).href;
}

export async function sendInvitationMail(dependencies: Dependencies, mail: MailRow): Promise<void> {
  const { database, mailer } = dependencies;
  const { companyId, recipient } = mail;
  const [sender, company] = await database.runInCompany(companyId, (tx) =>
    Promise.all([getSender(tx, mail.senderId), getCompany(tx)]),
  );
  const names = { inviterName: sender.name, senderEmail: sender.email, companyName: company.name };
  const throttles = buildInvitationThrottles({ companyId, recipient, senderEmail: sender.email });

  await throttleSuccesses(dependencies, throttles, async () => {
    const link = await issueLink(dependencies, mail);
    await mailer.sendMail(buildInvitationMessage(recipient, { ...names, link }));
  });
}
