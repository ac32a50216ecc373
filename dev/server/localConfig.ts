import { generateSecret } from '@crewdocket/server/auth/secrets';
import { parseConfig, type ServerConfig } from '@crewdocket/server/config';

/** Tests and the benchmark sign up many companies from one address, and run at full speed. */
export const RAISED_LIMITS = {
  DAILY_SIGN_UPS_PER_ADDRESS: '1000000',
  COMPANY_REQUESTS_PER_MINUTE: '10000000',
  STORAGE_QUOTA_GB: 'none',
};

/** Settings for a development or test server on a free loopback port. */
export function createLocalConfig(databaseUrl: string): ServerConfig {
  return parseConfig({
    ...RAISED_LIMITS,
    DATABASE_URL: databaseUrl,
    // After a restart clients refresh their access tokens, so nobody is signed out.
    TOKEN_SECRET: generateSecret(),
    PUBLIC_URL: 'http://localhost',
    // Never contacted, because a local server is given its mailer.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'no-reply@localhost',
    PORT: '0',
    LOG_LEVEL: 'error',
  });
}
