import type { Endpoint } from './endpoint';

export const seriesApi = {} as const satisfies Record<string, Endpoint>;
