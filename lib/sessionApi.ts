import type { Endpoint, EndpointInput, EndpointResponse } from '@crewdocket/domain/api/endpoint';
import { hasErrorCode } from '@crewdocket/domain/errors';

import type { Backend, RequestOptions } from '@/services/backend';

/** The backend as one signed-in user. */
export interface Api {
  request<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    options?: RequestOptions,
  ): Promise<EndpointResponse<Definition>>;
}

interface SessionApiOptions {
  backend: Backend;
  accessToken: string;
  /** Calls the refresh endpoint, stores what it must, and resolves with the new access token. */
  refreshAccessToken: () => Promise<string>;
  /** Called only for the server's own 401 to the refresh or to the retry that follows it. */
  onSessionEnded: () => void;
}

export function createSessionApi(session: SessionApiOptions): Api {
  let accessToken = session.accessToken;
  let pendingRefresh: Promise<void> | undefined;

  async function runRefresh(): Promise<void> {
    try {
      accessToken = await session.refreshAccessToken();
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function sendWithRefresh<Result>(send: () => Promise<Result>): Promise<Result> {
    const sentToken = accessToken;
    try {
      return await send();
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    // Concurrent 401s share one refresh. A 401 for an already replaced token needs none.
    if (sentToken === accessToken) {
      pendingRefresh ??= runRefresh();
    }
    await pendingRefresh;
    return send();
  }

  return {
    async request(endpoint, input, options) {
      try {
        return await sendWithRefresh(() =>
          session.backend.request(endpoint, input, { ...options, accessToken }),
        );
      } catch (error) {
        if (hasErrorCode(error, 'unauthenticated')) {
          session.onSessionEnded();
        }
        throw error;
      }
    },
  };
}
