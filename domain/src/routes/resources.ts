import type { RouteTable } from './route';

export const resourceRoutes = {} as const satisfies RouteTable;
