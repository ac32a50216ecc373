import { once } from 'node:events';

import { hubApi } from '@crewdocket/domain/api/hub';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { createSignalRHub } from '@/services/implementations/signalRHub';

export const HANDSHAKE_FRAME = '{"protocol":"json","version":1}\u001e';

/** Connects the app's hub client for the current test, and records what it reports. */
export function subscribeToHub(server, client) {
  const recorded = { events: [], connectionStates: [], resyncCount: 0 };
  return new Promise((resolve) => {
    const subscription = createSignalRHub(server.url).subscribe(client, {
      onEvent: (event) => recorded.events.push(event),
      onConnectionChange: (isConnected) => recorded.connectionStates.push(isConnected),
      onResync() {
        recorded.resyncCount += 1;
        resolve(recorded);
      },
    });
    onTestFinished(subscription.close);
  });
}

export async function requestHubToken(client) {
  const { accessToken } = await client.request(hubApi.negotiate, {});
  return accessToken;
}

/** Opens the hub's WebSocket as a browser does, without speaking SignalR on it. */
export async function openRawSocket(server, token, options = {}) {
  const socket = new WebSocket(`${server.url}/api/hub?access_token=${token}`, options);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return socket;
}

/** Returns the server's handshake response. */
export async function sendHandshake(socket, frame = HANDSHAKE_FRAME) {
  socket.send(frame);
  const [response] = await once(socket, 'message');
  return JSON.parse(response.toString().slice(0, -1));
}
