import type { RouteTable } from './route';

export const fileRoutes = {} as const satisfies RouteTable;
