import ipaddr from 'ipaddr.js';
import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';
import { toMailError, type SmtpError } from './smtpErrors';

const TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 10_000,
  greetingTimeout: 30_000,
  // As RFC 5321 asks. A client that gives up sooner sends a delivered message again.
  socketTimeout: 600_000,
};

function isLoopbackUrl(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? ipaddr.process(host).range() === 'loopback' : host === 'localhost';
}

function throwMailError(error: SmtpError): never {
  throw toMailError(error);
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  // A local relay may offer STARTTLS, but no public certificate names a loopback address.
  const tlsOptions = isLoopbackUrl(smtpUrl)
    ? { tls: { rejectUnauthorized: false } }
    : { requireTLS: true };
  const options = { ...TIMEOUTS_MS, ...tlsOptions, url: smtpUrl };
  const transport = createTransport(options, { from: senderAddress });
  return {
    async sendMail(message) {
      await transport.sendMail(message).catch(throwMailError);
    },
    async verifyConnection() {
      await transport.verify().catch(throwMailError);
    },
  };
}
