import { classSessionSchema, createClassBodySchema } from '../schemas/classes';
import { bulkResultSchema, createPageSchema, idParamsSchema } from '../schemas/common';
import { makeUpLinksSchema, notTaughtBodySchema } from '../schemas/missed-lessons';
import {
  overviewSchema,
  readinessSchema,
  reminderBodySchema,
  reportClassQuerySchema,
  reportClassSchema,
  reportFilterSchema,
  teacherFiguresSchema,
} from '../schemas/reports';
import type { RouteTable } from './route';

export const reportRoutes = {
  getReportSummary: {
    method: 'GET',
    path: '/api/reports/summary',
    access: 'member',
    summary: "List each teacher's figures for a range, by name; a teacher gets only their own",
    query: reportFilterSchema,
    response: createPageSchema(teacherFiguresSchema),
  },
  getOverview: {
    method: 'GET',
    path: '/api/reports/overview',
    access: 'member',
    summary: 'Get the figures of a range in total, per teacher and per week, and the most missed items',
    query: reportFilterSchema,
    response: overviewSchema,
  },
  getReadiness: {
    method: 'GET',
    path: '/api/reports/readiness',
    access: 'member',
    summary: "Count today's and tomorrow's classes that are not ready, by cause",
    response: readinessSchema,
  },
  listReportClasses: {
    method: 'GET',
    path: '/api/reports/classes',
    access: 'member',
    summary: 'List the classes that a figure counts, by startAt',
    query: reportClassQuerySchema,
    response: createPageSchema(reportClassSchema),
  },
  remindTeachers: {
    method: 'POST',
    path: '/api/reports/reminders',
    access: 'admin',
    summary: 'Send a reminder to each of the teachers who has had none in the last hour',
    body: reminderBodySchema,
    response: bulkResultSchema,
  },
  recordNotTaught: {
    method: 'PUT',
    path: '/api/classes/:id/not-taught',
    access: 'member',
    summary: 'Record a class as not taught, or change the reason',
    params: idParamsSchema,
    body: notTaughtBodySchema,
  },
  undoNotTaught: {
    method: 'DELETE',
    path: '/api/classes/:id/not-taught',
    access: 'member',
    summary: 'Remove the record that a class was not taught',
    params: idParamsSchema,
  },
  getMakeUpLinks: {
    method: 'GET',
    path: '/api/classes/:id/make-up',
    access: 'member',
    summary: "Get a missed class's make-up class, and the missed class of a make-up class",
    params: idParamsSchema,
    response: makeUpLinksSchema,
  },
  scheduleMakeUpClass: {
    method: 'POST',
    path: '/api/classes/:id/make-up',
    access: 'admin',
    summary: 'Create the make-up class of a class that was not taught',
    params: idParamsSchema,
    body: createClassBodySchema.refine(({ repeatWeekCount }) => repeatWeekCount === 1, {
      path: ['repeatWeekCount'],
      error: 'A make-up class cannot repeat.',
    }),
    response: classSessionSchema,
  },
} as const satisfies RouteTable;
