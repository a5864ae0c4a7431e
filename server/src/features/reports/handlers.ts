import type { reportRoutes } from '@lesson-tracker/domain/routes/reports';

import type { Handlers } from '../../http/handler';
import { listReportClasses } from './class-lists';
import { loadReport } from './figures';
import { getMakeUpLinks, recordNotTaught, scheduleMakeUpClass, undoNotTaught } from './missed-lessons';
import { loadOverview } from './overview';
import { loadReadiness } from './readiness';
import { remindTeachers } from './reminders';
import { resolveReportScope } from './scope';

export const reportHandlers: Handlers<typeof reportRoutes> = {
  async getReportSummary(context, { query }) {
    const { teachers } = await loadReport(context, await resolveReportScope(context, query), []);
    return { items: teachers, nextCursor: null };
  },
  getOverview: async (context, { query }) => loadOverview(context, await resolveReportScope(context, query)),
  getReadiness: loadReadiness,
  listReportClasses: (context, { query }) => listReportClasses(context, query),
  remindTeachers: (context, { body }) => remindTeachers(context, body.teacherIds),
  recordNotTaught: (context, { params, body }) => recordNotTaught(context, params.id, body.reason),
  undoNotTaught: (context, { params }) => undoNotTaught(context, params.id),
  getMakeUpLinks: (context, { params }) => getMakeUpLinks(context, params.id),
  scheduleMakeUpClass: (context, { params, body }) => scheduleMakeUpClass(context, params.id, body),
};
