import type { RouteTable } from './route';

export const exportRoutes = {} as const satisfies RouteTable;
