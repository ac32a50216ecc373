import { CODE_LIFETIME_MINUTES } from '@crewdocket/domain/schemas/account';
import { INVITATION_LIFETIME_DAYS } from '@crewdocket/domain/schemas/invitation';
import truncate from 'es-toolkit/compat/truncate';

import type { MailMessage } from './mailer';

/** Fits a real name, and leaves a stranger little room for a message of their own. */
const QUOTED_NAME = { length: 60 };

const CODE_VALIDITY = `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
const UNEXPECTED_MAIL_ADVICE = 'If you did not expect this e-mail, you can ignore it.';

interface ResetCodeDetails {
  username: string;
  code: string;
}

interface InvitationDetails {
  inviterName: string;
  senderEmail: string;
  companyName: string;
  link: string;
}

function buildMessage(to: string, subject: string, paragraphs: string[]): MailMessage {
  // Collapsing whitespace keeps a user's text from posing as a paragraph of ours.
  const text = paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
  return { to, subject, text };
}

export function buildConfirmationMessage(to: string, code: string): MailMessage {
  return buildMessage(to, 'Confirm your e-mail address for Crewdocket', [
    'Enter this code in the Crewdocket console to confirm your e-mail address:',
    code,
    `${CODE_VALIDITY} ${UNEXPECTED_MAIL_ADVICE}`,
  ]);
}

export function buildResetMessage(to: string, { username, code }: ResetCodeDetails): MailMessage {
  return buildMessage(to, 'Reset your Crewdocket password', [
    `Your username is ${username}. Enter this code to choose a new password:`,
    code,
    `${CODE_VALIDITY} ${UNEXPECTED_MAIL_ADVICE}`,
  ]);
}

export function buildEmployeeResetMessage(
  to: string,
  { username, code }: ResetCodeDetails,
): MailMessage {
  return buildMessage(to, `Crewdocket reset code for ${username}`, [
    `Give this code to your employee with the username ${username}:`,
    code,
    `They enter it in the phone app, under Sign in and "Forgot your password?". ${CODE_VALIDITY}`,
  ]);
}

export function buildInvitationMessage(
  to: string,
  { inviterName, senderEmail, companyName, link }: InvitationDetails,
): MailMessage {
  const inviter = `${truncate(inviterName, QUOTED_NAME)} (${senderEmail})`;
  return buildMessage(to, 'You are invited to manage a team on Crewdocket', [
    `${inviter} invites you to manage "${truncate(companyName, QUOTED_NAME)}" on Crewdocket. Create your account here:`,
    link,
    `The link works once, for ${INVITATION_LIFETIME_DAYS} days. ${UNEXPECTED_MAIL_ADVICE}`,
  ]);
}
