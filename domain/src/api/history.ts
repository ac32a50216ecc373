import type { Endpoint } from './endpoint';

export const historyApi = {} as const satisfies Record<string, Endpoint>;
