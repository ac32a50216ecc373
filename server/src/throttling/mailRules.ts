import type { ServerConfig } from '../config';
import type { Throttle } from './counters';
import { DAILY_WINDOW, getNetwork } from './rules';

const HOURLY_WINDOW = { windowMinutes: 60, message: 'Too many e-mails were requested.' };
const DAILY_INVITATION_COUNT = 20;
const DAILY_CONFIRMATION_COUNT = 20;

interface MailSender {
  companyId: string;
  /** The confirmed address of the manager who sends the mail, if one does. */
  senderEmail?: string;
}

/** Addresses that differ only in case, in a "+tag" or, at Gmail, in dots reach one mailbox. */
function getMailbox(address: string): string {
  const [localPart = '', domain] = address.toLowerCase().split('@');
  return `${localPart.replace(/\+.*/, '').replaceAll('.', '')}@${domain}`;
}

/** Companies that were confirmed from one mailbox share that mailbox's counters. */
function listSenderKeys({ companyId, senderEmail }: MailSender): string[] {
  return senderEmail === undefined ? [companyId] : [companyId, getMailbox(senderEmail)];
}

export function buildMailNetworkThrottle(ipAddress: string): Throttle {
  const subject = getNetwork(ipAddress);
  return {
    ...HOURLY_WINDOW,
    name: 'mail_network',
    subject,
    maxAttempts: 300,
    countsFailures: true,
  };
}

/** For mail to an address that has not asked for it. */
function buildRecipientThrottle(recipient: string): Throttle {
  const subject = getMailbox(recipient);
  return { ...HOURLY_WINDOW, name: 'mail_recipient', subject, maxAttempts: 5 };
}

export function buildConfirmationThrottles(
  { companyId, recipient }: { companyId: string; recipient: string },
  ipAddress: string,
): Throttle[] {
  const companyThrottle = {
    ...DAILY_WINDOW,
    name: 'confirmation_mail',
    subject: companyId,
    maxAttempts: DAILY_CONFIRMATION_COUNT,
    message: HOURLY_WINDOW.message,
  };
  return [companyThrottle, buildRecipientThrottle(recipient), buildMailNetworkThrottle(ipAddress)];
}

export function buildInvitationThrottles(mail: MailSender & { recipient: string }): Throttle[] {
  const senderThrottles = listSenderKeys(mail).map((subject) => ({
    ...DAILY_WINDOW,
    name: 'invitation_mail',
    subject,
    maxAttempts: DAILY_INVITATION_COUNT,
    message: `A company can send ${DAILY_INVITATION_COUNT} invitations a day.`,
  }));
  return [...senderThrottles, buildRecipientThrottle(mail.recipient)];
}

/** The daily caps on what a company mails to its clients, in all and to one recipient. */
export function buildReportMailThrottles(
  { DAILY_MAILS_PER_COMPANY, DAILY_MAILS_PER_RECIPIENT }: ServerConfig,
  mail: MailSender & { recipient: string },
): Throttle[] {
  return listSenderKeys(mail).flatMap((senderKey) => [
    {
      ...DAILY_WINDOW,
      name: 'report_mail',
      subject: senderKey,
      maxAttempts: DAILY_MAILS_PER_COMPANY,
      message: `A company can mail ${DAILY_MAILS_PER_COMPANY} reports a day.`,
    },
    {
      ...DAILY_WINDOW,
      name: 'report_mail_recipient',
      subject: `${senderKey} ${getMailbox(mail.recipient)}`,
      maxAttempts: DAILY_MAILS_PER_RECIPIENT,
      message: `A company can mail ${DAILY_MAILS_PER_RECIPIENT} reports a day to one address.`,
    },
  ]);
}

/** Counted whether or not an account matches, so that a refusal reveals nothing. */
export function buildResetCodeThrottles(usernameOrEmail: string, ipAddress: string): Throttle[] {
  const subject = usernameOrEmail.toLowerCase();
  return [
    { ...HOURLY_WINDOW, name: 'reset_code', subject, maxAttempts: 5 },
    buildMailNetworkThrottle(ipAddress),
  ];
}

export function buildEmployeeCodeThrottle(managerId: string): Throttle {
  return { ...HOURLY_WINDOW, name: 'employee_reset_code', subject: managerId, maxAttempts: 30 };
}
