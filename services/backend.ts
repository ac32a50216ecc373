import type { Endpoint, EndpointInput, EndpointResponse } from '@crewdocket/domain/api/endpoint';

export interface RequestOptions {
  signal?: AbortSignal;
  /** Overrides the default limit on the whole exchange. */
  timeoutMs?: number;
  /** Called with each chunk of a downloaded file as it arrives. */
  onChunk?: (chunk: Uint8Array) => void;
  /** Called with the share of an upload that has been sent, from 0 to 1. Only in the console. */
  onUploadProgress?: (progress: number) => void;
}

/**
 * Calls one endpoint of the contract. Rejects with an ApiError when the Crewdocket server
 * responded with an error. After a ConnectionError or an UnexpectedResponseError, the server may or
 * may not have processed the request.
 */
export interface Backend {
  request<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    options?: RequestOptions & { accessToken?: string },
  ): Promise<EndpointResponse<Definition>>;
}

/** The network failed: no link, a timeout, a response that was cut off, or a captive portal. */
export class ConnectionError extends Error {
  constructor(endpoint: Endpoint, cause: unknown) {
    super(`No valid response to ${endpoint.method} ${endpoint.path}`, { cause });
    this.name = 'ConnectionError';
  }
}

/** A response outside the contract: a proxy's error, or JSON that this version cannot read. */
export class UnexpectedResponseError extends Error {
  readonly status: number;

  constructor(endpoint: Endpoint, status: number) {
    super(`Unexpected response to ${endpoint.method} ${endpoint.path} with status ${status}`);
    this.name = 'UnexpectedResponseError';
    this.status = status;
  }
}
