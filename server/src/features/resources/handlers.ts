import type { resourceRoutes } from '@lesson-tracker/domain/routes/resources';

import { requireBulkSuccess } from '../../bulk';
import type { Handlers } from '../../http/handler';
import { confirmResourceChecks } from './checks';
import { listRequests, listRequestTotals } from './queue';
import { createRequest, transitionRequests, withdrawRequest } from './requests';
import { getUnconfirmedCounts, listUnconfirmedClasses } from './unconfirmed';

export const resourceHandlers: Handlers<typeof resourceRoutes> = {
  async confirmResources(context, { params, body }) {
    requireBulkSuccess(await confirmResourceChecks(context, [{ classId: params.id, items: body.items }]));
  },

  confirmResourceChecks: (context, { body }) => confirmResourceChecks(context, body.checks),

  createResourceRequest: (context, { params, body }) => createRequest(context, params.id, body),

  withdrawResourceRequest: (context, { params }) => withdrawRequest(context, params.id),

  listResourceRequests: (context, { query }) => listRequests(context, query),

  listResourceTotals: async (context, { query }) => ({
    items: await listRequestTotals(context, query),
    nextCursor: null,
  }),

  async transitionResourceRequest(context, { params, body }) {
    requireBulkSuccess(await transitionRequests(context, [params.id], body));
  },

  transitionResourceRequests: (context, { body }) => transitionRequests(context, body.requestIds, body),

  getUnconfirmedCounts,

  listUnconfirmedClasses: (context, { query }) => listUnconfirmedClasses(context, query),
};
