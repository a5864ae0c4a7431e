import { classDetailSchema } from '../schemas/class-detail';
import {
  classListQuerySchema,
  classSessionSchema,
  createClassBodySchema,
  suggestionsSchema,
} from '../schemas/classes';
import { createPageSchema, idParamsSchema } from '../schemas/common';
import { queueCountsSchema } from '../schemas/queues';
import type { RouteTable } from './route';

export const classRoutes = {
  createClasses: {
    method: 'POST',
    path: '/api/classes',
    access: 'admin',
    summary: 'Create a class or a weekly series',
    body: createClassBodySchema,
    response: createPageSchema(classSessionSchema),
  },
  listClasses: {
    method: 'GET',
    path: '/api/classes',
    access: 'member',
    summary: 'List classes with from <= startAt < to',
    query: classListQuerySchema,
    response: createPageSchema(classSessionSchema),
  },
  listClassDetails: {
    method: 'GET',
    path: '/api/class-details',
    access: 'member',
    summary: 'List classes with from <= startAt < to, each with its records',
    query: classListQuerySchema,
    response: createPageSchema(classDetailSchema),
  },
  getClass: {
    method: 'GET',
    path: '/api/classes/:id',
    access: 'member',
    summary: 'Get a class with its records',
    params: idParamsSchema,
    response: classDetailSchema,
  },
  getSuggestions: {
    method: 'GET',
    path: '/api/suggestions',
    access: 'member',
    summary: 'List the subjects, groups, rooms and resources in use',
    response: suggestionsSchema,
  },
  getQueueCounts: {
    method: 'GET',
    path: '/api/queue-counts',
    access: 'admin',
    summary: 'Count what waits in each review queue',
    response: queueCountsSchema,
  },
} as const satisfies RouteTable;
