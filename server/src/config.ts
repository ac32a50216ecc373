import { BYTES_PER_GIGABYTE } from '@crewdocket/domain/rules/storageQuota';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';

import { StartupError } from './startupError';

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(value: string): boolean {
  return value.split(',').every((entry) => proxyAddressSchema.safeParse(entry.trim()).success);
}

export const quotaSchema = z
  .string()
  .regex(/^(none|\d{1,6}(\.\d+)?)$/, 'must be a number of gigabytes, or none')
  .transform((value) => ({
    bytes: value === 'none' ? null : Math.round(Number(value) * BYTES_PER_GIGABYTE),
  }));

const limitSchema = z.coerce.number('must be a positive integer').int().min(1);

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
  TOKEN_SECRET: z.string('must have at least 32 characters').min(32),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      error: 'must be the http(s) address that users open',
    })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be the sender address').includes('@'),
  LICENCE_PRICE_CENTS: z.coerce
    .number('must be an integer from 0 to 10000000')
    .int()
    .min(0)
    .max(10_000_000)
    .default(6000),
  LICENCE_CURRENCY: z
    .string('must be an ISO 4217 code')
    .regex(/^[A-Z]{3}$/)
    .default('EUR'),
  /** A closed server still accepts its first company. */
  SIGN_UP: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
  DAILY_SIGN_UPS_PER_ADDRESS: limitSchema.default(5),
  /** Given at sign-up to every company but the server's first. */
  STORAGE_QUOTA_GB: quotaSchema.prefault('10'),
  COMPANY_REQUESTS_PER_MINUTE: limitSchema.default(6000),
  DAILY_MAILS_PER_COMPANY: limitSchema.default(200),
  DAILY_MAILS_PER_RECIPIENT: limitSchema.default(50),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** The proxies whose X-Forwarded-For is trusted. */
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'must be comma-separated IP addresses or CIDR ranges')
    .default('127.0.0.1,::1'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
});

type ReleaseConfig = z.infer<typeof configSchema>;

/** The mail settings are used only by the entry point, to construct the mailer. */
export type ServerConfig = Omit<ReleaseConfig, 'SMTP_URL' | 'MAIL_FROM'>;

/** An empty variable counts as unset. The error names every invalid setting and none of the values. */
export function parseConfig(environment: Record<string, string | undefined>): ReleaseConfig {
  const result = configSchema.safeParse(omitBy(environment, (value) => value === ''));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `  ${path.join('.')}: ${message}`,
    );
    throw new StartupError(['Invalid settings:', ...problems].join('\n'));
  }
  return result.data;
}
