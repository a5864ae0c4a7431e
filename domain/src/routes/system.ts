import type { RouteDefinition, RouteTable } from './route';

export const systemRoutes = {
  checkHealth: {
    method: 'GET',
    path: '/healthz',
    access: 'public',
    summary: 'Check the database and the file storage',
  },
} as const satisfies RouteTable;

/** Not in the route table: it has a WebSocket instead of a response. */
export const eventsRoute = {
  method: 'GET',
  path: '/api/events',
  access: 'user',
  summary: 'Open a WebSocket of live events',
} as const satisfies RouteDefinition;
