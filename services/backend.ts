import type { Endpoint, EndpointInput, EndpointResponse } from '@crewdocket/domain/api/endpoint';

export interface RequestOptions {
  signal?: AbortSignal;
  /** Overrides the default limit on the whole exchange. */
  timeoutMs?: number;
  /** Called with each chunk of a downloaded file as it arrives. */
  onChunk?: (chunk: Uint8Array) => void;
}

/**
 * Calls one endpoint of the contract. Rejects with an ApiError when the Crewdocket server
 * responded with an error, and with a ConnectionError in every other case.
 */
export interface Backend {
  request<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    options?: RequestOptions & { accessToken?: string },
  ): Promise<EndpointResponse<Definition>>;
}

/**
 * No valid response from the Crewdocket server: no network, a timeout, or a response from a proxy
 * or captive portal. The server may or may not have processed the request.
 */
export class ConnectionError extends Error {
  constructor(endpoint: Endpoint, cause: unknown) {
    super(`No valid response to ${endpoint.method} ${endpoint.path}`, { cause });
    this.name = 'ConnectionError';
  }
}
