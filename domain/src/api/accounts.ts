import type { Endpoint } from './endpoint';

export const accountsApi = {} as const satisfies Record<string, Endpoint>;
