import type { Endpoint } from './endpoint';

export const dashboardApi = {} as const satisfies Record<string, Endpoint>;
