import { createApiError } from '@crewdocket/domain/errors';
import { getUnixTime } from 'date-fns/getUnixTime';
import { createSigner, createVerifier } from 'fast-jwt';

const LIFETIME_SECONDS = 15 * 60;
const BEARER_PREFIX = /^Bearer /i;

/** A token only names its session. Rights are read from the database on every request. */
export interface SessionClaims {
  companyId: string;
  sessionId: string;
}

interface TokenPayload extends SessionClaims {
  exp: number;
}

// fast-jwt is synchronous, so token checks never queue behind password hashing or image decoding
// in Node's thread pool.
export class AccessTokens {
  private readonly signPayload: (payload: TokenPayload) => string;
  private readonly verifySignature: (token: string) => TokenPayload;

  constructor(secret: string) {
    this.signPayload = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
    // `exp` is compared with the injected clock in `verifyHeader`.
    this.verifySignature = createVerifier({
      key: secret,
      algorithms: ['HS256'],
      ignoreExpiration: true,
    });
  }

  signToken({ companyId, sessionId }: SessionClaims, now: Date): string {
    return this.signPayload({ companyId, sessionId, exp: getUnixTime(now) + LIFETIME_SECONDS });
  }

  /** Returns the claims of an Authorization header, or throws `unauthenticated`. */
  verifyHeader(authorizationHeader: string | undefined, now: Date): SessionClaims {
    const payload = this.readPayload(authorizationHeader?.replace(BEARER_PREFIX, '') ?? '');
    if (payload === undefined || payload.exp <= getUnixTime(now)) {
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
