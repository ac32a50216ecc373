import type { Readable } from 'node:stream';

import { ALL_ENDPOINTS } from '@crewdocket/domain/api/contract';
import { API_BASE_PATH, type Endpoint, type EndpointOutput } from '@crewdocket/domain/api/endpoint';
import { parseInput } from '@crewdocket/domain/validation';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';

import { RequestQueues } from './requestQueues';
import { createResultSender } from './responses';
import { addWebSocketRoute } from './webSockets';
import { readBearerToken, type SessionClaims } from '../auth/accessTokens';
import { runAuthorized, type ProtectedEndpoint } from '../auth/authorize';
import type { Dependencies, RequestContext } from '../context';
import type { JsonStream, JsonText } from '../db/jsonText';
import type { TransactionMode } from '../db/transactionControl';
import { toDeliveryReceipt } from '../devices/deliveryEndpoints';
import { getWriteKind } from '../quota/writeKinds';

type PublicEndpoint = Endpoint & { access: 'public' };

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
 * read-only for a GET or a download.
 */
export interface TransactionRunner {
  <Result>(
    work: (context: RequestContext) => Promise<Result>,
    mode?: TransactionMode,
  ): Promise<Result>;
  /** The key under which the request waits in a `ConcurrencyLimiter`. */
  companyId: string;
}

function getDefaultMode({ method, download }: Endpoint): TransactionMode {
  return method === 'GET' || download ? 'read only' : 'read write';
}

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
  reply: FastifyReply,
): Call<Definition> {
  const { request } = reply;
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
  private readonly requestQueues = new RequestQueues();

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
    this.addProtectedRoute(endpoint, (runTransaction, reply) =>
      runTransaction(async (context) => {
        if (mode !== 'read only') {
          this.admitWrite(endpoint, context);
        }
        const call = parseCall(endpoint, reply);
        const result = await handler(context, call, runTransaction);
        return context.isDeliveryOnly ? toDeliveryReceipt(endpoint, call.params, result) : result;
      }, mode),
    );
  }

  /** For handlers that hash, render, stream or send mail, which must not hold a transaction. */
  handleInSteps<Definition extends ProtectedEndpoint>(
    endpoint: Definition,
    handler: (
      runTransaction: TransactionRunner,
      call: Call<Definition>,
    ) => HandlerResult<Definition>,
  ): void {
    this.addProtectedRoute(endpoint, async (runTransaction, reply) => {
      await runTransaction(async (context) => this.admitWrite(endpoint, context), 'read only');
      return handler(runTransaction, parseCall(endpoint, reply));
    });
  }

  handlePublic<Definition extends PublicEndpoint>(
    endpoint: Definition,
    handler: (call: Call<Definition>) => HandlerResult<Definition>,
  ): void {
    const sendResult = createResultSender(endpoint);
    this.addRoute(endpoint, async (reply) =>
      sendResult(reply, await handler(parseCall(endpoint, reply))),
    );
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

  private admitWrite(endpoint: Endpoint, context: RequestContext): void {
    if (getDefaultMode(endpoint) === 'read write') {
      const kind = getWriteKind(endpoint, context.actor.client);
      this.dependencies.storageMeter.admitWrite(context, kind);
    }
  }

  private addProtectedRoute(
    endpoint: ProtectedEndpoint,
    respond: (runTransaction: TransactionRunner, reply: FastifyReply) => Promise<unknown>,
  ): void {
    const { accessTokens, rateLimiter, getCurrentTime } = this.dependencies;
    const sendResult = createResultSender(endpoint);
    this.addRoute(endpoint, (reply) => {
      const token = readBearerToken(reply.request.headers);
      const claims = accessTokens.verifyToken(token, getCurrentTime(), 'api');
      const { companyId, sessionId } = claims;
      rateLimiter.countRequest(companyId, sessionId);
      return this.requestQueues.runRequest({ endpoint, companyId, reply }, async () => {
        const result = await respond(this.createTransactionRunner(endpoint, claims), reply);
        void sendResult(reply, result);
      });
    });
  }

  private createTransactionRunner(
    endpoint: ProtectedEndpoint,
    claims: SessionClaims,
  ): TransactionRunner {
    const runTransaction = <Result>(
      work: (context: RequestContext) => Promise<Result>,
      mode = getDefaultMode(endpoint),
    ) => runAuthorized(this.dependencies, claims, { endpoint, mode }, work);
    return Object.assign(runTransaction, { companyId: claims.companyId });
  }

  private addRoute(endpoint: Endpoint, handler: (reply: FastifyReply) => Promise<unknown>): void {
    this.app.route({
      method: endpoint.method,
      url: API_BASE_PATH + endpoint.path,
      exposeHeadRoute: false,
      compress: endpoint.download ? false : undefined,
      handler: async (_request, reply) => handler(reply.header('cache-control', 'no-store')),
    });
  }
}
