import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common';
import {
  deadlineSettingsSchema,
  planDocumentSchema,
  recentQueriesSchema,
  replyBodySchema,
  reviewPlansBodySchema,
  submitPlanBodySchema,
  waitingPlanQuerySchema,
  waitingPlanSchema,
} from '../schemas/plans';
import type { RouteTable } from './route';

export const planRoutes = {
  submitPlan: {
    method: 'POST',
    path: '/api/plans',
    access: 'member',
    summary: 'Add uploaded files or an existing document to each class as its next plan version',
    body: submitPlanBodySchema,
  },
  listPlanDocuments: {
    method: 'GET',
    path: '/api/plan-documents',
    access: 'member',
    summary: "List the caller's earlier plans, newest first",
    query: pageQuerySchema,
    response: createPageSchema(planDocumentSchema),
  },
  listWaitingPlans: {
    method: 'GET',
    path: '/api/waiting-plans',
    access: 'admin',
    summary: 'List the documents that the caller can review, earliest class first',
    query: waitingPlanQuerySchema,
    response: createPageSchema(waitingPlanSchema),
  },
  reviewPlans: {
    method: 'POST',
    path: '/api/plan-reviews',
    access: 'admin',
    summary: 'Approve or query plan versions atomically; a 409 lists stalePlanVersionIds',
    body: reviewPlansBodySchema,
  },
  getRecentQueries: {
    method: 'GET',
    path: '/api/recent-queries',
    access: 'admin',
    summary: "List the caller's latest distinct query texts",
    response: recentQueriesSchema,
  },
  replyToQuery: {
    method: 'POST',
    path: '/api/classes/:id/replies',
    access: 'member',
    summary: "Reply to a class's open query, in every class where that query is open",
    params: idParamsSchema,
    body: replyBodySchema,
  },
  getDeadlineSettings: {
    method: 'GET',
    path: '/api/deadline-settings',
    access: 'member',
    summary: "Get the school's plan deadline and reminder hour",
    response: deadlineSettingsSchema,
  },
  updateDeadlineSettings: {
    method: 'PUT',
    path: '/api/deadline-settings',
    access: 'admin',
    summary: "Set the school's plan deadline and reminder hour",
    body: deadlineSettingsSchema,
  },
} as const satisfies RouteTable;
