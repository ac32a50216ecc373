import { createApiError, createInputError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import type { FastifyRequest } from 'fastify';

/** Reads the multipart part named `file` into memory. */
export async function readUploadedFile(
  request: FastifyRequest,
  { maxBytes }: { maxBytes: number },
): Promise<Buffer> {
  // The parser would wait for ever on a request whose client has already disconnected.
  if (request.socket.destroyed) {
    throw createApiError('malformed_request');
  }
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, parts: 1 } });
    if (part?.fieldname === 'file') {
      return await part.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const message = createMessage('error.fileTooLarge', { megabytes: maxBytes / 1_000_000 });
      throw createApiError('payload_too_large', { message });
    }
  }
  throw createInputError({ file: 'Send one complete file, as the multipart part "file"' });
}
