import { z } from 'zod';

import { StartupError } from './startupError';

const configSchema = z.object({
  DATABASE_URL: z.string('must be a postgres:// address').regex(/^postgres(ql)?:\/\//),
  TOKEN_SECRET: z.string('must have at least 32 characters').min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be the http(s) address that users open' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be the sender address').includes('@'),
  LICENCE_PRICE_CENTS: z.coerce.number().int().min(0).max(10_000_000).default(6000),
  LICENCE_CURRENCY: z
    .string('must be an ISO 4217 code')
    .regex(/^[A-Z]{3}$/)
    .default('EUR'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUST_PROXY: z.string().min(1).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

type ReleaseConfig = z.infer<typeof configSchema>;

/** The mail settings are used only by the entry point, to construct the mailer. */
export type ServerConfig = Omit<ReleaseConfig, 'SMTP_URL' | 'MAIL_FROM'>;

export function parseConfig(environment: NodeJS.ProcessEnv): ReleaseConfig {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `  ${path.join('.')}: ${message}`,
    );
    throw new StartupError(['Invalid settings:', ...problems].join('\n'));
  }
  return result.data;
}
