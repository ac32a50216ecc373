import type { Endpoint } from './endpoint';

export const hoursApi = {} as const satisfies Record<string, Endpoint>;
