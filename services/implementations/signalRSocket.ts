import { buildEndpointUrl } from '@crewdocket/domain/api/endpoint';
import { hubApi, RESYNC_EVENT } from '@crewdocket/domain/api/hub';
import { hubPayloadSchema, RECORD_EVENTS } from '@crewdocket/domain/schemas/change';
import type { HubConnection } from '@microsoft/signalr';

import type { Backend } from '../backend';
import type { HubHandlers } from '../hub';

/** SignalR has no timeout on opening the WebSocket. */
const CONNECT_TIMEOUT_MS = 20_000;

interface SocketHandlers extends Pick<HubHandlers, 'onEvent' | 'onResync'> {
  onOpen: () => void;
  /** Called once, when the attempt fails or the open socket is lost. */
  onFailure: () => void;
}

async function createConnection(serverUrl: string, api: Backend): Promise<HubConnection> {
  // Negotiating through `api` shares its token refresh. The dynamic import keeps SignalR out of
  // the console's first load.
  const [{ accessToken }, { HttpTransportType, HubConnectionBuilder, LogLevel }] =
    await Promise.all([api.request(hubApi.negotiate, {}), import('@microsoft/signalr')]);

  return new HubConnectionBuilder()
    .withUrl(serverUrl + buildEndpointUrl(hubApi.connect, {}), {
      transport: HttpTransportType.WebSockets,
      skipNegotiation: true,
      accessTokenFactory: () => accessToken,
    })
    .configureLogging(LogLevel.None)
    .build();
}

function addEventHandlers(connection: HubConnection, { onEvent, onResync }: SocketHandlers): void {
  connection.on(RESYNC_EVENT, () => onResync());
  for (const name of RECORD_EVENTS) {
    connection.on(name, (payload: unknown) => {
      // A newer server may send record types that this version does not know.
      const result = hubPayloadSchema.safeParse(payload);
      if (result.success) {
        onEvent({ name, ...result.data });
      }
    });
  }
}

function stopConnection(connection: HubConnection): void {
  for (const name of [RESYNC_EVENT, ...RECORD_EVENTS]) {
    connection.off(name);
  }
  void connection.stop();
}

/** Makes one connection attempt. The returned function ends it without calling `onFailure`. */
export function openSignalRSocket(
  serverUrl: string,
  api: Backend,
  handlers: SocketHandlers,
): () => void {
  let isClosed = false;
  let connection: HubConnection | undefined;
  const watchdog = setTimeout(handleFailure, CONNECT_TIMEOUT_MS);

  function closeSocket(): void {
    isClosed = true;
    clearTimeout(watchdog);
    if (connection !== undefined) {
      stopConnection(connection);
    }
  }

  function handleFailure(): void {
    if (!isClosed) {
      closeSocket();
      handlers.onFailure();
    }
  }

  async function startConnection(): Promise<void> {
    connection = await createConnection(serverUrl, api);
    if (isClosed) {
      return;
    }
    addEventHandlers(connection, handlers);
    connection.onclose(handleFailure);
    await connection.start();
    if (!isClosed) {
      clearTimeout(watchdog);
      handlers.onOpen();
    }
  }

  startConnection().catch(handleFailure);
  return closeSocket;
}
