import { createApiError } from '@crewdocket/domain/errors';
import { getUnixTime } from 'date-fns/getUnixTime';
import { createSigner, createVerifier } from 'fast-jwt';

/** Browsers put the hub token in a URL, where a proxy may log it, so it is short-lived. */
const LIFETIME_SECONDS = { api: 15 * 60, hub: 30 };
const BEARER_PREFIX = /^Bearer /i;

type TokenAudience = keyof typeof LIFETIME_SECONDS;

/** A token only names its session. Rights are read from the database on every request. */
export interface SessionClaims {
  companyId: string;
  sessionId: string;
}

interface TokenPayload extends SessionClaims {
  aud: TokenAudience;
  exp: number;
}

// fast-jwt is synchronous, so token checks never queue behind password hashing or image decoding
// in Node's thread pool.
export class AccessTokens {
  private readonly signPayload: (payload: TokenPayload) => string;
  private readonly verifySignature: (token: string) => TokenPayload;

  constructor(secret: string) {
    this.signPayload = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
    // `exp` is compared with the injected clock in `verifyToken`.
    this.verifySignature = createVerifier({
      key: secret,
      algorithms: ['HS256'],
      ignoreExpiration: true,
    });
  }

  signToken(
    { companyId, sessionId }: SessionClaims,
    now: Date,
    audience: TokenAudience = 'api',
  ): string {
    const exp = getUnixTime(now) + LIFETIME_SECONDS[audience];
    return this.signPayload({ companyId, sessionId, aud: audience, exp });
  }

  /** Returns the claims of `token`, or throws `unauthenticated`. */
  verifyToken(token: unknown, now: Date, audience: TokenAudience): SessionClaims {
    const payload = typeof token === 'string' ? this.readPayload(token) : undefined;
    if (payload?.aud !== audience || payload.exp <= getUnixTime(now)) {
      throw createApiError('unauthenticated');
    }
    return payload;
  }

  private readPayload(token: string): TokenPayload | undefined {
    try {
      return this.verifySignature(token);
    } catch {
      return undefined;
    }
  }
}

export function readBearerToken(headers: { authorization?: string }): string | undefined {
  return headers.authorization?.replace(BEARER_PREFIX, '');
}
