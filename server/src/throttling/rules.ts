import ipaddr from 'ipaddr.js';

import type { Throttle } from './counters';

const FAILURE_WINDOW = { windowMinutes: 15, message: 'Too many attempts.' };
const MAIL_WINDOW = { windowMinutes: 60, message: 'Too many e-mails were requested.' };

const IPV6_PREFIX_GROUP_COUNT = 4;

/** An IPv6 subscriber controls a whole /64 prefix, so the prefix counts as one address. */
function getNetwork(ipAddress: string): string {
  // A trusted proxy can forward a value that is not an IP address.
  const address = ipaddr.isValid(ipAddress) ? ipaddr.process(ipAddress) : ipAddress;
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : address.toString();
}

/** Wrong passwords, wrong codes and taken usernames. The maximum allows for an office's typos. */
export function buildNetworkThrottle(ipAddress: string): Throttle {
  return { ...FAILURE_WINDOW, name: 'network', subject: getNetwork(ipAddress), maxAttempts: 100 };
}

/** One network is stopped well before the account is, so it cannot lock the owner out. */
export function buildPasswordThrottles(accountKey: string, ipAddress: string): Throttle[] {
  const accountOnNetwork = `${getNetwork(ipAddress)} ${accountKey}`;
  return [
    { ...FAILURE_WINDOW, name: 'account_on_network', subject: accountOnNetwork, maxAttempts: 10 },
    { ...FAILURE_WINDOW, name: 'account', subject: accountKey, maxAttempts: 30 },
    buildNetworkThrottle(ipAddress),
  ];
}

function buildMailNetworkThrottle(ipAddress: string): Throttle {
  return { ...MAIL_WINDOW, name: 'mail_network', subject: getNetwork(ipAddress), maxAttempts: 300 };
}

export function buildMailThrottles(recipient: string, ipAddress: string): Throttle[] {
  return [
    { ...MAIL_WINDOW, name: 'mail_recipient', subject: recipient.toLowerCase(), maxAttempts: 5 },
    buildMailNetworkThrottle(ipAddress),
  ];
}

/** Counted by username whether or not it exists, so that a refusal reveals nothing. */
export function buildResetCodeThrottles(username: string, ipAddress: string): Throttle[] {
  return [
    { ...MAIL_WINDOW, name: 'reset_code', subject: username.toLowerCase(), maxAttempts: 5 },
    buildMailNetworkThrottle(ipAddress),
  ];
}

export function buildEmployeeCodeThrottle(managerId: string): Throttle {
  return { ...MAIL_WINDOW, name: 'employee_reset_code', subject: managerId, maxAttempts: 30 };
}
