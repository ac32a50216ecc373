import { buildEndpointUrl } from '@crewdocket/domain/api/endpoint';
import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

const RESPONSE_TIMEOUT_MS = 30_000;

function encodeBody({ rawBody, body, file }) {
  if (rawBody !== undefined) {
    return rawBody;
  }
  if (file !== undefined) {
    const form = new FormData();
    form.append('file', new Blob([file]));
    return form;
  }
  return body === undefined ? body : new Blob([JSON.stringify(body)], { type: 'application/json' });
}

/** Unlike the app's client, sends any input and returns any response. `input.rawBody` is a Blob. */
export async function sendRequest(server, { endpoint, input, accessToken }) {
  const response = await fetch(server.url + buildEndpointUrl(endpoint, input), {
    method: endpoint.method,
    headers: accessToken === undefined ? {} : { authorization: `Bearer ${accessToken}` },
    body: encodeBody(input),
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const error = response.ok ? undefined : JSON.parse(bytes.toString());
  return { status: response.status, bytes, error };
}

/** The path of every property and element nested in `value`. */
export function listPaths(value) {
  if (!isPlainObject(value) && !Array.isArray(value)) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** A copy of `sample` with each `[path, value]` of `replacements` set in its input. */
export function replaceInputValues(sample, replacements) {
  const input = cloneDeep(sample.input);
  for (const [path, value] of replacements) {
    set(input, path, value);
  }
  return { ...sample, input };
}
