// API clients for the demo seed and the tests.
import { randomUUID } from 'node:crypto';

import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import type { SessionGrant } from '@crewdocket/domain/schemas/session';

import { createSessionApi, type Api } from '@/lib/sessionApi';
import type { Backend } from '@/services/backend';
import { createHttpBackend } from '@/services/implementations/httpBackend';

export interface ApiClient extends Api, SessionGrant {}

/** Signs in with `requestGrant`. The client refreshes its tokens as a phone or browser does. */
export async function createApiClient(
  serverUrl: string,
  requestGrant: (backend: Backend) => Promise<SessionGrant>,
): Promise<ApiClient> {
  let cookie = '';
  const backend = createHttpBackend(serverUrl, { sendRequest });

  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    const headers = new Headers(init.headers);
    headers.set('cookie', cookie);
    const response = await fetch(url, { ...init, headers });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    return response;
  }

  async function refreshAccessToken(): Promise<string> {
    const body = { refreshToken: client.refreshToken };
    Object.assign(client, await backend.request(authApi.refresh, { body }));
    return client.accessToken;
  }

  const grant = await requestGrant(backend);
  const api = createSessionApi({
    backend,
    accessToken: grant.accessToken,
    refreshAccessToken,
    onSessionEnded: () => undefined,
  });
  const client: ApiClient = { ...grant, ...api };
  return client;
}

export function signInToConsole(
  serverUrl: string,
  credentials: { username: string; password: string },
): Promise<ApiClient> {
  return createApiClient(serverUrl, (backend) =>
    backend.request(authApi.login, { body: { ...credentials, client: 'console' } }),
  );
}

export async function approveAndPay(manager: Api, deviceId: string): Promise<void> {
  await manager.request(devicesApi.update, {
    params: { id: deviceId },
    body: { status: 'active' },
  });
  await manager.request(licencesApi.pay, {
    body: { paymentId: randomUUID(), deviceIds: [deviceId] },
  });
}
