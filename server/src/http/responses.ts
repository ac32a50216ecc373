import type { FastifyReply } from 'fastify';

import type { Creation } from '../db/rows';

/** Sets status 201 for a new record and 200 for a repeated request, and returns the record. */
export function respondToCreation<Record>(reply: FastifyReply, creation: Creation<Record>): Record {
  reply.code(creation.isNew ? 201 : 200);
  return creation.record;
}
