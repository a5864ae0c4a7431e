import { classSessionSchema } from '../schemas/classes';
import { bulkResultSchema, createPageSchema, idParamsSchema } from '../schemas/common';
import {
  listedRequestSchema,
  requestListQuerySchema,
  requestTotalSchema,
  requestTotalsQuerySchema,
  unconfirmedCountsSchema,
  unconfirmedListQuerySchema,
} from '../schemas/resource-queue';
import {
  createRequestBodySchema,
  requestTransitionBodySchema,
  requestTransitionsBodySchema,
  resourceCheckBodySchema,
  resourceChecksBodySchema,
} from '../schemas/resources';
import type { RouteTable } from './route';

export const resourceRoutes = {
  confirmResources: {
    method: 'PUT',
    path: '/api/classes/:id/resource-check',
    access: 'member',
    summary: "Record a class's resource check and request its missing items",
    params: idParamsSchema,
    body: resourceCheckBodySchema,
  },
  confirmResourceChecks: {
    method: 'POST',
    path: '/api/resource-checks',
    access: 'member',
    summary: 'Record the resource checks of several classes, each independently',
    body: resourceChecksBodySchema,
    response: bulkResultSchema,
  },
  createResourceRequest: {
    method: 'POST',
    path: '/api/classes/:id/resource-requests',
    access: 'member',
    summary: 'Request an item without changing the resource check',
    params: idParamsSchema,
    body: createRequestBodySchema,
  },
  withdrawResourceRequest: {
    method: 'DELETE',
    path: '/api/resource-requests/:id',
    access: 'member',
    summary: 'Delete an Open request that the caller made',
    params: idParamsSchema,
  },
  listResourceRequests: {
    method: 'GET',
    path: '/api/resource-requests',
    access: 'member',
    summary: 'List the requests of the classes that the caller can view, by neededBy',
    query: requestListQuerySchema,
    response: createPageSchema(listedRequestSchema),
  },
  listResourceTotals: {
    method: 'GET',
    path: '/api/resource-totals',
    access: 'admin',
    summary: 'Total the Open and Acknowledged requests with neededFrom <= neededBy < neededTo by item',
    query: requestTotalsQuerySchema,
    response: createPageSchema(requestTotalSchema),
  },
  transitionResourceRequest: {
    method: 'POST',
    path: '/api/resource-requests/:id/transition',
    access: 'admin',
    summary: 'Acknowledge, provision or decline a request',
    params: idParamsSchema,
    body: requestTransitionBodySchema,
  },
  transitionResourceRequests: {
    method: 'POST',
    path: '/api/resource-request-transitions',
    access: 'admin',
    summary: 'Acknowledge, provision or decline several requests, each independently',
    body: requestTransitionsBodySchema,
    response: bulkResultSchema,
  },
  getUnconfirmedCounts: {
    method: 'GET',
    path: '/api/unconfirmed-counts',
    access: 'admin',
    summary: 'Count the classes that show "Resources unconfirmed"',
    response: unconfirmedCountsSchema,
  },
  listUnconfirmedClasses: {
    method: 'GET',
    path: '/api/unconfirmed-classes',
    access: 'admin',
    summary: 'List the classes that show "Resources unconfirmed", nearest in time first',
    query: unconfirmedListQuerySchema,
    response: createPageSchema(classSessionSchema),
  },
} as const satisfies RouteTable;
