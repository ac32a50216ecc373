import { File, UploadType } from 'expo-file-system';

import type { HttpRequest } from '../httpBackend';

/**
 * Uploads natively: through a background session on iOS, and on a thread of its own on Android.
 * The system applies its own timeouts. A JavaScript timer would end the upload of a suspended app.
 */
export async function uploadWithSystem(
  url: string,
  { method, headers, signal }: HttpRequest,
  file: Blob,
): Promise<Response> {
  if (!(file instanceof File) || method !== 'POST') {
    throw new Error(`The system uploads only a stored file by POST, but got a ${method} to ${url}`);
  }
  const { body, status } = await file.upload(url, {
    headers,
    signal,
    httpMethod: method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    sessionType: 'background',
  });
  return new Response(body, { status });
}
