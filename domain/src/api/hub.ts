import { z } from 'zod';

import type { Endpoint } from './endpoint';

/** The hub event that tells a client to refetch everything, because events were lost. */
export const RESYNC_EVENT = 'resync';

export const hubApi = {
  negotiate: {
    method: 'POST',
    path: '/hub/negotiate',
    access: 'member',
    summary: 'SignalR negotiation: get a 30-second token that opens the hub and nothing else',
    response: z.object({
      negotiateVersion: z.int(),
      connectionId: z.string(),
      connectionToken: z.string(),
      accessToken: z.string(),
      availableTransports: z.array(
        z.object({ transport: z.string(), transferFormats: z.array(z.string()) }),
      ),
    }),
  },
  connect: {
    method: 'GET',
    path: '/hub',
    access: 'member',
    summary: 'Open the SignalR WebSocket with the token from the negotiation',
    isWebSocket: true,
  },
} as const satisfies Record<string, Endpoint>;
