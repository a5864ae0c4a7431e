import { createPageSchema } from '../schemas/common';
import { planSearchQuerySchema, planSearchResultSchema } from '../schemas/search';
import type { RouteTable } from './route';

export const searchRoutes = {
  searchPlans: {
    method: 'GET',
    path: '/api/search/plans',
    access: 'member',
    summary: 'Find plans by subject, group, teacher, file name and document text, newest first',
    query: planSearchQuerySchema,
    response: createPageSchema(planSearchResultSchema),
  },
} as const satisfies RouteTable;
