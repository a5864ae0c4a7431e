import type { planRoutes } from '@lesson-tracker/domain/routes/plans';

import type { Handlers } from '../../http/handler';
import { getDeadlineSettings, updateDeadlineSettings } from './deadline';
import { listPlanDocuments } from './documents';
import { getRecentQueries, replyToQuery } from './feedback';
import { listWaitingPlans } from './queue';
import { reviewPlans } from './review';
import { submitPlan } from './submit';

export const planHandlers: Handlers<typeof planRoutes> = {
  submitPlan: (context, { body }) => submitPlan(context, body),
  listPlanDocuments: (context, { query }) => listPlanDocuments(context, query),
  listWaitingPlans: (context, { query }) => listWaitingPlans(context, query),
  reviewPlans: (context, { body }) => reviewPlans(context, body),
  getRecentQueries,
  replyToQuery: (context, { params, body }) => replyToQuery(context, params.id, body.text),
  getDeadlineSettings,
  updateDeadlineSettings: (context, { body }) => updateDeadlineSettings(context, body),
};
