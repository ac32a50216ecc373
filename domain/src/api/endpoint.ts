import type { z } from 'zod';

export const API_BASE_PATH = '/api';

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The request header in which the phone app names its version. */
export const APP_VERSION_HEADER = 'crewdocket-app-version';

/**
 * Who may call an endpoint.
 * - `public`: anyone.
 * - `session`: any signed-in client, whatever the state of its device.
 * - `phone_session`: a phone, whatever the state of its device.
 * - `phone`: a phone with an active, licensed device.
 * - `manager_phone`: a `phone` whose user is a manager.
 * - `console`: a manager in the console.
 * - `member`: `phone` or `console`.
 */
export type Access =
  'public' | 'session' | 'phone_session' | 'phone' | 'manager_phone' | 'console' | 'member';

/** One API route. Server validation, the OpenAPI document and client types derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_BASE_PATH`, with `:name` placeholders for `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set when the request is multipart with one part named `file`. */
  upload?: { maxBytes: number };
  /** The JSON response. An endpoint with neither `response` nor `download` responds 204. */
  response?: z.ZodType;
  /** Set when the response is a file. */
  download?: { contentType: string };
  /** Set when the request is a WebSocket upgrade, authenticated with a hub token. */
  isWebSocket?: true;
  /** Set when the response waits for the mail server, which can take minutes. */
  waitsForMail?: true;
}

type InputPart<Definition, Part extends string> =
  Definition extends Record<Part, infer Schema extends z.ZodType>
    ? Record<Part, z.input<Schema>>
    : unknown;

type FilePart<Definition> = Definition extends { upload: object } ? { file: Blob } : unknown;

/** What a client passes to call an endpoint. */
export type EndpointInput<Definition extends Endpoint> = InputPart<Definition, 'params'> &
  InputPart<Definition, 'query'> &
  InputPart<Definition, 'body'> &
  FilePart<Definition>;

/** The parsed value of the schema named `Part`, or `Fallback` when the endpoint has none. */
export type EndpointOutput<Definition, Part extends string, Fallback = undefined> =
  Definition extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : Fallback;

export type EndpointResponse<Definition extends Endpoint> = Definition extends { download: object }
  ? Blob
  : EndpointOutput<Definition, 'response'>;

export interface UrlInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
}

/** Builds the server-relative URL of a call. Undefined `query` values are omitted. */
export function buildEndpointUrl(
  endpoint: Endpoint,
  { params = {}, query = {} }: UrlInput,
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${endpoint.path}`);
    }
    return encodeURIComponent(value);
  });

  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      searchParams.append(name, String(value));
    }
  }
  const queryString = searchParams.toString();
  return API_BASE_PATH + path + (queryString === '' ? '' : `?${queryString}`);
}
