import type { classRoutes } from '@lesson-tracker/domain/routes/classes';

import { requireClassPermission } from '../../access';
import type { Handlers } from '../../http/handler';
import { countWaitingEvidence } from '../evidence/queue';
import { countWaitingPlans } from '../plans/queue';
import { countActiveRequests } from '../resources/queue';
import { createClasses } from './create';
import { loadClassDetails } from './details';
import { fetchClasses, listClassesInRange, selectVisibleClasses } from './queries';
import { getSuggestions } from './suggestions';

export const classHandlers: Handlers<typeof classRoutes> = {
  createClasses: async (context, { body }) => ({
    items: await createClasses(context, body),
    nextCursor: null,
  }),

  listClasses: (context, { query }) => listClassesInRange(context, query),

  async listClassDetails(context, { query }) {
    const { items, nextCursor } = await listClassesInRange(context, query);
    return { items: await loadClassDetails(context, items), nextCursor };
  },

  async getClass(context, { params }) {
    const classes = await fetchClasses(context, selectVisibleClasses(context).where('id', '=', params.id));
    const [classDetail] = await loadClassDetails(context, classes);
    return requireClassPermission(context.actor, classDetail, 'view');
  },

  getSuggestions,

  async getQueueCounts(context) {
    const [planCount, requestCount, evidenceCount] = await Promise.all([
      countWaitingPlans(context),
      countActiveRequests(context),
      countWaitingEvidence(context),
    ]);
    return { planCount, requestCount, evidenceCount };
  },
};
