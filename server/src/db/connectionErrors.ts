import { isLostConnectionError } from './errors';

const REMEDIES_BY_SQLSTATE: Record<string, string> = {
  '28000':
    'Check the role in DATABASE_URL, and that pg_hba.conf admits it from this host. If it demands encryption, add sslmode=verify-full.',
  '28P01': 'Correct the password in DATABASE_URL. Percent-encode its special characters.',
  '3D000': 'Create the database, or correct its name in DATABASE_URL.',
  '53300': 'Raise max_connections, or run fewer server processes.',
};

/** The driver and OpenSSL describe these causes only in their messages. */
const REMEDIES_BY_MESSAGE: [pattern: RegExp, remedy: string][] = [
  [/altnames/, 'Use the host name of its certificate in DATABASE_URL.'],
  [
    /certificate/,
    "Its TLS certificate is not trusted. Download your provider's current CA certificate, and add sslmode=verify-full&sslrootcert=/path/to/ca.pem to DATABASE_URL.",
  ],
  [/does not support SSL/, 'Turn on TLS in PostgreSQL, or remove sslmode from DATABASE_URL.'],
  [/password must be a/, 'Add the password to DATABASE_URL.'],
];

/** What the operator should do about `error`, which a connection attempt threw. */
export function getConnectionRemedy(error: NodeJS.ErrnoException): string {
  if (isLostConnectionError(error)) {
    return 'Start it, or set DATABASE_URL to its address as shown in .env.example.';
  }
  return (
    REMEDIES_BY_SQLSTATE[error.code ?? ''] ??
    REMEDIES_BY_MESSAGE.find(([pattern]) => pattern.test(error.message))?.[1] ??
    "Check DATABASE_URL and PostgreSQL's log."
  );
}
