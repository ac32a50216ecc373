import type { HttpRequest } from './httpBackend';

/** As long as the server waits for a whole request. */
const TIMEOUT_MS = 300_000;

/** Uses XMLHttpRequest, because `fetch` reports no progress of an upload. */
export function uploadWithProgress(
  url: string,
  request: HttpRequest,
  file: Blob,
): Promise<Response> {
  const { method, headers, signal, onUploadProgress } = request;
  const form = new FormData();
  form.append('file', file);

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    xhr.timeout = TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = ({ loaded, total }) => onUploadProgress?.(loaded / total);
    xhr.onloadend = () => {
      if (xhr.status === 0) {
        reject(new Error('The upload failed, timed out or was aborted'));
      } else {
        resolve(new Response(xhr.responseText || null, { status: xhr.status }));
      }
    };
    signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}
