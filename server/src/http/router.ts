import { Readable } from 'node:stream';

import { ALL_ENDPOINTS } from '@crewdocket/domain/api/contract';
import {
  API_BASE_PATH,
  type Access,
  type Endpoint,
  type EndpointOutput,
} from '@crewdocket/domain/api/endpoint';
import { parseInput } from '@crewdocket/domain/validation';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';

import { addWebSocketRoute } from './webSockets';
import { readBearerToken, type SessionClaims } from '../auth/accessTokens';
import { runAuthorized } from '../auth/authorize';
import type { Dependencies, RequestContext } from '../context';
import { JsonStream, JsonText } from '../db/jsonText';
import type { TransactionMode } from '../db/transactionControl';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

type PublicEndpoint = Endpoint & { access: 'public' };
type ProtectedEndpoint = Endpoint & { access: Exclude<Access, 'public'> };

/** The validated input of one call, with the Fastify objects for headers and status. */
interface Call<Definition> {
  params: EndpointOutput<Definition, 'params'>;
  query: EndpointOutput<Definition, 'query'>;
  body: EndpointOutput<Definition, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type HandlerResult<Definition> = Promise<
  Definition extends { download: object }
    ? Buffer | Readable
    : | EndpointOutput<Definition, 'response', void>
      | JsonText<EndpointOutput<Definition, 'response', never>>
      | JsonStream
>;

/**
 * Runs `work` in a new transaction, after checking the caller's access again. `mode` defaults to
 * read-only for a GET endpoint.
 */
export type TransactionRunner = <Result>(
  work: (context: RequestContext) => Promise<Result>,
  mode?: TransactionMode,
) => Promise<Result>;

function assertInContract({ method, url }: RouteOptions): void {
  const isDeclared = ALL_ENDPOINTS.some(
    (endpoint) => endpoint.method === method && API_BASE_PATH + endpoint.path === url,
  );
  if (url.startsWith(API_BASE_PATH) && !isDeclared) {
    throw new Error(`Route ${String(method)} ${url} is missing from API_CONTRACT`);
  }
}

function parseCall<Definition extends Endpoint>(
  endpoint: Definition,
  request: FastifyRequest,
  reply: FastifyReply,
): Call<Definition> {
  return {
    params: endpoint.params && parseInput(endpoint.params, request.params),
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: endpoint.body && parseInput(endpoint.body, request.body),
    request,
    reply,
  } as Call<Definition>;
}

/** Binds handlers to the endpoints of the contract. Access is checked before input is validated. */
export class Router {
  constructor(
    private readonly app: FastifyInstance,
    private readonly dependencies: Dependencies,
  ) {
    app.addHook('onRoute', assertInContract);
  }

  /**
   * The default: `handler` runs in one transaction, whose writes commit before the response is
   * sent. `runTransaction` is only for a JsonStream, which is read after that.
   */
  handle<Definition extends ProtectedEndpoint>(
    endpoint: Definition,
    handler: (
      context: RequestContext,
      call: Call<Definition>,
      runTransaction: TransactionRunner,
    ) => HandlerResult<Definition>,
    mode?: TransactionMode,
  ): void {
    this.addRoute(endpoint, (request, reply) => {
      const runTransaction = this.createTransactionRunner(endpoint, request);
      return runTransaction(
        (context) => handler(context, parseCall(endpoint, request, reply), runTransaction),
        mode,
      );
    });
  }

  /** For handlers that hash, render, stream or send mail, which must not hold a transaction. */
  handleInSteps<Definition extends ProtectedEndpoint>(
    endpoint: Definition,
    handler: (
      runTransaction: TransactionRunner,
      call: Call<Definition>,
    ) => HandlerResult<Definition>,
  ): void {
    this.addRoute(endpoint, async (request, reply) => {
      const runTransaction = this.createTransactionRunner(endpoint, request);
      const call = await runTransaction(
        async () => parseCall(endpoint, request, reply),
        'read only',
      );
      return handler(runTransaction, call);
    });
  }

  handlePublic<Definition extends PublicEndpoint>(
    endpoint: Definition,
    handler: (call: Call<Definition>) => HandlerResult<Definition>,
  ): void {
    this.addRoute(endpoint, (request, reply) => handler(parseCall(endpoint, request, reply)));
  }

  /** Verifies only the hub token. `handler` must check the session for as long as it is open. */
  handleWebSocket(
    endpoint: ProtectedEndpoint & { isWebSocket: true },
    handler: (socket: WebSocket, claims: SessionClaims) => void,
  ): void {
    addWebSocketRoute(this.app, this.dependencies, endpoint, handler);
  }

  /** Runs `setUp` before the server accepts requests. */
  onReady(setUp: () => Promise<void>): void {
    this.app.addHook('onReady', setUp);
  }

  /** Runs `cleanUp` when the server closes, after the last request has finished. */
  onClose(cleanUp: () => Promise<void>): void {
    this.app.addHook('onClose', cleanUp);
  }

  private createTransactionRunner(
    { access, method }: ProtectedEndpoint,
    request: FastifyRequest,
  ): TransactionRunner {
    const { accessTokens, getCurrentTime } = this.dependencies;
    const claims = accessTokens.verifyToken(
      readBearerToken(request.headers),
      getCurrentTime(),
      'api',
    );
    const defaultMode = method === 'GET' ? 'read only' : 'read write';
    return (work, mode = defaultMode) =>
      runAuthorized(this.dependencies, claims, { access, mode }, work);
  }

  private addRoute(
    endpoint: Endpoint,
    respond: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
  ): void {
    const responseSchema = endpoint.response && z.compile(endpoint.response);
    this.app.route({
      method: endpoint.method,
      url: API_BASE_PATH + endpoint.path,
      exposeHeadRoute: false,
      compress: endpoint.download ? false : undefined,
      handler: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const result = await respond(request, reply);
        if (endpoint.download) {
          return reply.type(endpoint.download.contentType).send(result);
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
      },
    });
  }
}
