import type { RouteTable } from './route';

export const planRoutes = {} as const satisfies RouteTable;
