import type { RouteTable } from './route';

export const evidenceRoutes = {} as const satisfies RouteTable;
