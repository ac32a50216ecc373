import type { FastifyReply } from 'fastify';

/** RFC 8187 reserves four characters that `encodeURIComponent` leaves as they are. */
function encodeFileName(fileName: string): string {
  return encodeURIComponent(fileName).replaceAll(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

export function setAttachmentName(reply: FastifyReply, fileName: string): void {
  reply.header('content-disposition', `attachment; filename*=UTF-8''${encodeFileName(fileName)}`);
}
