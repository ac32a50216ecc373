import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';

export const LICENCE_PERIOD_MONTHS = 12;

/** The console warns from this many days before a licence expires. */
export const LICENCE_WARNING_DAYS = 30;

/** The expiry after one payment, counted from the later of `now` and `currentExpiry`. */
export function computeRenewedExpiry(currentExpiry: string | null, now: Date): string {
  const periodStart = max([now, currentExpiry ?? now]);
  // UTC arithmetic gives the billing preview and the server the same result in any time zone.
  const periodEnd = addMonths(periodStart, LICENCE_PERIOD_MONTHS, { in: tz('UTC') });
  return new Date(periodEnd).toISOString();
}
