import type { FastifyReply } from 'fastify';

/** `fileName` may hold any letters, digits, hyphens and dots (RFC 6266). */
export function setAttachmentName(reply: FastifyReply, fileName: string): void {
  reply.header(
    'content-disposition',
    `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
  );
}
