import type { Endpoint } from './endpoint';

export const clientsApi = {} as const satisfies Record<string, Endpoint>;
