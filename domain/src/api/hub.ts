import type { Endpoint } from './endpoint';

export const hubApi = {} as const satisfies Record<string, Endpoint>;
