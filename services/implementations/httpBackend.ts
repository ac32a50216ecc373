import {
  buildEndpointUrl,
  type Endpoint,
  type EndpointResponse,
  type UrlInput,
} from '@crewdocket/domain/api/endpoint';
import { ApiError, errorBodySchema } from '@crewdocket/domain/errors';

import { ConnectionError, type Backend, type RequestOptions } from '../backend';

const JSON_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 180_000;

interface RequestInput extends UrlInput {
  body?: unknown;
  file?: Blob;
}

function buildRequestInit({ body, file }: RequestInput, accessToken?: string): RequestInit {
  const headers: Record<string, string> = accessToken
    ? { authorization: `Bearer ${accessToken}` }
    : {};
  if (file !== undefined) {
    const form = new FormData();
    form.append('file', file);
    return { headers, body: form };
  }
  if (body !== undefined) {
    return {
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
  }
  return { headers };
}

/** On Android, Expo's fetch reports a body that was cut off as complete. */
async function readCompleteBlob(response: Response): Promise<Blob> {
  const blob = await response.blob();
  const declaredSize = Number(response.headers.get('content-length'));
  if (!response.headers.has('content-encoding') && blob.size < declaredSize) {
    throw new Error(`Received ${blob.size} of ${declaredSize} bytes`);
  }
  return blob;
}

function readDownload(response: Response, { onChunk }: RequestOptions): Promise<Blob> {
  if (onChunk === undefined) {
    return readCompleteBlob(response);
  }
  const chunkObserver = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      onChunk(chunk);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(chunkObserver), response).blob();
}

/** Validates strictly, because a captive portal answers any request with status 200. */
async function parseResponse(
  endpoint: Endpoint,
  response: Response,
  options: RequestOptions,
): Promise<unknown> {
  if (!response.ok) {
    throw new ApiError(response.status, errorBodySchema.parse(await response.json()));
  }
  if (endpoint.response) {
    return endpoint.response.parse(await response.json());
  }
  const contentType = response.headers.get('content-type') ?? '';
  if (endpoint.download && contentType.startsWith(endpoint.download.contentType)) {
    return readDownload(response, options);
  }
  if (response.status !== 204) {
    throw new Error(
      `Unexpected response: status ${response.status}, content type "${contentType}"`,
    );
  }
  return undefined;
}

/** `serverUrl` is an origin without a trailing slash, or empty for the page's own origin. */
export function createHttpBackend(
  serverUrl: string,
  sendRequest: (url: string, init: RequestInit) => Promise<Response> = fetch,
): Backend {
  return {
    async request(endpoint, input, options = {}) {
      const isFileTransfer = endpoint.upload !== undefined || endpoint.download !== undefined;
      const timeoutMs = options.timeoutMs ?? (isFileTransfer ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS);
      const url = serverUrl + buildEndpointUrl(endpoint, input as RequestInput);

      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      options.signal?.addEventListener('abort', abortRequest);
      try {
        const response = await sendRequest(url, {
          ...buildRequestInit(input as RequestInput, options.accessToken),
          method: endpoint.method,
          credentials: 'include',
          signal: controller.signal,
        });
        return (await parseResponse(endpoint, response, options)) as EndpointResponse<
          typeof endpoint
        >;
      } catch (error) {
        throw error instanceof ApiError ? error : new ConnectionError(endpoint, error);
      } finally {
        clearTimeout(timer);
        options.signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
