import type { Endpoint } from './endpoint';

export const exportsApi = {} as const satisfies Record<string, Endpoint>;
