// Replacements for `TestPhone.sendRequest`.
import { createApiError } from '@crewdocket/domain/errors';

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

/** The server processes the request, but the phone gets no response. */
export async function dropResponse(url, init) {
  await (await fetch(url, init)).arrayBuffer();
  return dropRequest();
}

export function respondWithError(code, details) {
  const error = createApiError(code, details);
  return async () => Response.json(error.toBody(), { status: error.status });
}

/** Uses `sendRequest` where "METHOD /path" matches `pattern`, and the real network elsewhere. */
export function interceptRequests(pattern, sendRequest) {
  return (url, init) => {
    const isMatch = pattern.test(`${init.method} ${new URL(url).pathname}`);
    return isMatch ? sendRequest(url, init) : fetch(url, init);
  };
}

export const CREATION_REQUEST = /^POST \/api\/me\/appointments$/;
export const REPORT_REQUEST = /^POST \/api\/reports$/;
export const PHOTO_REQUEST = /^POST .*\/photos$/;
export const DIGEST_REQUEST = /\/sync\/digests$/;
export const RECORDS_REQUEST = /\/sync\/\w+\/records$/;
export const REFRESH_REQUEST = /\/auth\/refresh$/;
