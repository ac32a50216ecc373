import {
  APP_VERSION_HEADER,
  buildEndpointUrl,
  type Endpoint,
  type EndpointResponse,
  type UrlInput,
} from '@crewdocket/domain/api/endpoint';
import { ApiError, errorBodySchema } from '@crewdocket/domain/errors';
import { attempt } from 'es-toolkit/util/attempt';

import {
  ConnectionError,
  UnexpectedResponseError,
  type Backend,
  type RequestOptions,
} from '../backend';

const JSON_TIMEOUT_MS = 20_000;
const LONG_TIMEOUT_MS = 180_000;
const CAPTIVE_PORTAL_STATUS = 511;

interface RequestInput extends UrlInput {
  body?: unknown;
  file?: Blob;
}

export interface HttpRequest extends Pick<RequestOptions, 'signal' | 'onUploadProgress'> {
  method: Endpoint['method'];
  headers: Record<string, string>;
  credentials: 'include';
}

export interface HttpBackendOptions {
  /** Sent with every request, so that the server can refuse an app that is too old. */
  appVersion?: string;
  sendRequest?: (url: string, init: RequestInit) => Promise<Response>;
  /** Sends `file` as the multipart part "file", in place of `sendRequest` and its timeout. */
  sendFile?: (url: string, request: HttpRequest, file: Blob) => Promise<Response>;
}

function buildRequestInit(request: HttpRequest, { body, file }: RequestInput): RequestInit {
  if (file !== undefined) {
    const form = new FormData();
    form.append('file', file);
    return { ...request, body: form };
  }
  if (body !== undefined) {
    const headers = { ...request.headers, 'content-type': 'application/json' };
    return { ...request, headers, body: JSON.stringify(body) };
  }
  return request;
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

async function readError(endpoint: Endpoint, response: Response): Promise<Error> {
  const text = await response.text();
  const [, body] = attempt(() => errorBodySchema.parse(JSON.parse(text)));
  if (body !== null) {
    return new ApiError(response.status, body);
  }
  return response.status === CAPTIVE_PORTAL_STATUS
    ? new Error('The network requires authentication')
    : new UnexpectedResponseError(endpoint, response.status);
}

/** Validates strictly, because a captive portal answers any request with status 200. */
async function parseResponse(
  endpoint: Endpoint,
  response: Response,
  options: RequestOptions,
): Promise<unknown> {
  if (!response.ok) {
    throw await readError(endpoint, response);
  }
  if (endpoint.response) {
    const result = endpoint.response.safeParse(await response.json());
    if (!result.success) {
      throw new UnexpectedResponseError(endpoint, response.status);
    }
    return result.data;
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
  { appVersion, sendRequest = fetch, sendFile }: HttpBackendOptions = {},
): Backend {
  function sendInput(
    url: string,
    request: HttpRequest,
    input: RequestInput,
    signalWithTimeout: AbortSignal,
  ): Promise<Response> {
    return input.file !== undefined && sendFile !== undefined
      ? sendFile(url, request, input.file)
      : sendRequest(url, buildRequestInit({ ...request, signal: signalWithTimeout }, input));
  }

  return {
    async request(endpoint, input, options = {}) {
      const isSlow = Boolean(endpoint.upload ?? endpoint.download ?? endpoint.waitsForMail);
      const timeoutMs = options.timeoutMs ?? (isSlow ? LONG_TIMEOUT_MS : JSON_TIMEOUT_MS);
      const url = serverUrl + buildEndpointUrl(endpoint, input as RequestInput);

      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      options.signal?.addEventListener('abort', abortRequest);
      const request: HttpRequest = {
        method: endpoint.method,
        headers: {
          ...(appVersion && { [APP_VERSION_HEADER]: appVersion }),
          ...(options.accessToken && { authorization: `Bearer ${options.accessToken}` }),
        },
        credentials: 'include',
        signal: options.signal,
        onUploadProgress: options.onUploadProgress,
      };
      try {
        const response = await sendInput(url, request, input as RequestInput, controller.signal);
        return (await parseResponse(endpoint, response, options)) as EndpointResponse<
          typeof endpoint
        >;
      } catch (error) {
        const hasResponse = error instanceof ApiError || error instanceof UnexpectedResponseError;
        throw hasResponse ? error : new ConnectionError(endpoint, error);
      } finally {
        clearTimeout(timer);
        options.signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
