import { minutesInDay } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';

import type { ServerConfig } from '../config';
import type { Throttle } from './counters';

const FAILURE_WINDOW = { windowMinutes: 15, message: 'Too many attempts.' };
export const DAILY_WINDOW = { windowMinutes: minutesInDay };

const IPV6_PREFIX_GROUP_COUNT = 4;

/** An IPv6 subscriber controls a whole /64 prefix, so the prefix counts as one address. */
export function getNetwork(ipAddress: string): string {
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

export function buildSignUpThrottle(config: ServerConfig, ipAddress: string): Throttle {
  return {
    ...DAILY_WINDOW,
    name: 'sign_up',
    subject: getNetwork(ipAddress),
    maxAttempts: config.DAILY_SIGN_UPS_PER_ADDRESS,
    message: 'Too many companies were created from this network.',
  };
}
