import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;
/** Below the 30 seconds after which most process supervisors send SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;

/** Makes `app.close()` wait for running requests, but not for idle keep-alive connections. */
export function registerConnectionDraining(app: FastifyInstance): void {
  let idleCheck: NodeJS.Timeout | undefined;
  let deadline: NodeJS.Timeout | undefined;

  app.addHook('preClose', async () => {
    idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(idleCheck);
    clearTimeout(deadline);
  });
}
