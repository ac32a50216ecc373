import { API_BASE_PATH, type Endpoint } from '@crewdocket/domain/api/endpoint';
import { hubApi } from '@crewdocket/domain/api/hub';
import { createApiError } from '@crewdocket/domain/errors';
import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { readBearerToken, type SessionClaims } from '../auth/accessTokens';
import type { Dependencies } from '../context';

const HUB_URL = API_BASE_PATH + hubApi.connect.path;
const CLAIMS_DECORATOR = 'hubClaims';
const GOING_AWAY_CLOSE_CODE = 1001;

// Clients send only a handshake and pings. `closeTimeout` bounds the wait for a peer's close frame.
const SOCKET_OPTIONS = { maxPayload: 4096, closeTimeout: 2000 };

export async function registerWebSockets(app: FastifyInstance): Promise<void> {
  app.decorateRequest(CLAIMS_DECORATOR, null);
  await app.register(fastifyWebsocket, {
    options: SOCKET_OPTIONS,
    // A protocol violation is the client's error, so it is not logged.
    errorHandler: (_error, socket) => socket.terminate(),
    preClose(done) {
      for (const socket of app.websocketServer.clients) {
        socket.close(GOING_AWAY_CLOSE_CODE);
      }
      app.websocketServer.close(() => done());
    },
  });
  // The plugin would accept an upgrade on any route, and log its URL.
  app.addHook('onRequest', (request, _reply, done) => {
    const isMisdirected = request.ws && request.routeOptions.url !== HUB_URL;
    const message = 'Only the hub accepts an Upgrade header.';
    done(isMisdirected ? createApiError('malformed_request', { message }) : undefined);
  });
}

export function addWebSocketRoute(
  app: FastifyInstance,
  { accessTokens, getCurrentTime }: Dependencies,
  endpoint: Endpoint,
  handleSocket: (socket: WebSocket, claims: SessionClaims) => void,
): void {
  app.route<{ Querystring: { access_token?: unknown } }>({
    method: endpoint.method,
    url: API_BASE_PATH + endpoint.path,
    exposeHeadRoute: false,
    preHandler: async (request) => {
      // Browsers cannot set headers on a WebSocket.
      const token = request.query.access_token ?? readBearerToken(request.headers);
      const claims = accessTokens.verifyToken(token, getCurrentTime(), 'hub');
      request.setDecorator(CLAIMS_DECORATOR, claims);
    },
    handler: () => {
      throw createApiError('invalid_input', { message: 'Open this address as a WebSocket.' });
    },
    wsHandler: (socket, request) => handleSocket(socket, request.getDecorator(CLAIMS_DECORATOR)),
  });
}
