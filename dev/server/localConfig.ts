import { generateSecret } from '@crewdocket/server/auth/secrets';
import type { ServerConfig } from '@crewdocket/server/config';

/** Settings for a development or test server on a free loopback port. */
export function createLocalConfig(databaseUrl: string): ServerConfig {
  return {
    DATABASE_URL: databaseUrl,
    // After a restart clients refresh their access tokens, so nobody is signed out.
    TOKEN_SECRET: generateSecret(),
    PUBLIC_URL: 'http://localhost',
    LICENCE_PRICE_CENTS: 6000,
    LICENCE_CURRENCY: 'EUR',
    HOST: '127.0.0.1',
    PORT: 0,
    LOG_LEVEL: 'error',
  };
}
