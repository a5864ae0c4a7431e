import type { RouteTable } from './route';

export const timetableRoutes = {} as const satisfies RouteTable;
