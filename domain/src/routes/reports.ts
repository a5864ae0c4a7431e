import type { RouteTable } from './route';

export const reportRoutes = {} as const satisfies RouteTable;
