import { randomUUID } from 'node:crypto';

import { hubApi } from '@crewdocket/domain/api/hub';

import type { Dependencies } from '../context';
import { ChangeListener } from './changeListener';
import { Hub } from './hub';
import { HubSocket } from './hubSocket';
import type { Router } from '../http/router';

/** Sessions and licences also end by the clock, which sends no notification. */
const VERIFY_INTERVAL_MS = 15_000;

function createHub(router: Router, dependencies: Dependencies): Hub {
  const hub = new Hub(dependencies);
  const listener = new ChangeListener(dependencies, {
    onNotification: (notification) => hub.publish(notification),
    onReconnect: () => hub.resyncAllSubscribers(),
  });
  let verifyTimer: NodeJS.Timeout | undefined;

  router.onReady(() => {
    verifyTimer = setInterval(() => void hub.verifyAllSubscribers(), VERIFY_INTERVAL_MS);
    return listener.start();
  });
  router.onClose(() => {
    clearInterval(verifyTimer);
    return listener.stop();
  });
  return hub;
}

export function registerHubRoutes(router: Router, dependencies: Dependencies): void {
  const hub = createHub(router, dependencies);

  // Stateless, so the socket may open on a different process. The protocol requires the two ids.
  router.handle(
    hubApi.negotiate,
    async ({ companyId, actor: { sessionId }, now }) => ({
      negotiateVersion: 1,
      connectionId: randomUUID(),
      connectionToken: randomUUID(),
      accessToken: dependencies.accessTokens.signToken({ companyId, sessionId }, now, 'hub'),
      availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
    }),
    'read only',
  );

  router.handleWebSocket(hubApi.connect, (socket, claims) =>
    hub.addSocket(new HubSocket(socket), claims),
  );
}
