import { Readable } from 'node:stream';

import type { Endpoint } from '@crewdocket/domain/api/endpoint';
import { idParamsSchema } from '@crewdocket/domain/schemas/primitives';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { JsonStream, JsonText } from '../db/jsonText';
import type { Creation } from '../db/rows';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

/** Sets status 201 for a new record and 200 for a repeated request, and returns the record. */
export function respondToCreation<Record>(reply: FastifyReply, creation: Creation<Record>): Record {
  reply.code(creation.isNew ? 201 : 200);
  return creation.record;
}

/** The id in `params` alone, sent in place of a record that the caller may no longer read. */
export function createReceipt(params: unknown): JsonText<never> {
  return new JsonText(JSON.stringify(idParamsSchema.parse(params)));
}

/** Returns the function that sends a handler's result in the form that `endpoint` declares. */
export function createResultSender({ download, response }: Endpoint) {
  const responseSchema = response && z.compile(response);

  return function sendResult(reply: FastifyReply, result: unknown): FastifyReply {
    if (download) {
      return reply.type(download.contentType).send(result);
    }
    if (result instanceof JsonText) {
      return reply.type(JSON_CONTENT_TYPE).send(result.text);
    }
    if (result instanceof JsonStream) {
      const body = Readable.from(result.chunks, { objectMode: false });
      return reply.type(JSON_CONTENT_TYPE).send(body);
    }
    if (responseSchema) {
      // Parsing strips every property that the contract does not declare.
      return reply.send(responseSchema.parse(result));
    }
    return reply.code(204).send();
  };
}
