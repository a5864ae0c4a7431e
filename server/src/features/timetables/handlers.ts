import type { timetableRoutes } from '@lesson-tracker/domain/routes/timetables';

import type { Handlers } from '../../http/handler';
import { countHolidayClasses, createHoliday, deleteHoliday, listHolidays } from './holidays';
import {
  confirmImport,
  createImport,
  getCurrentImport,
  getImportPreview,
  saveImportAnswers,
} from './imports';
import { dismissProfileMatch, listProfileMatches } from './profile-matches';
import { mergeProfiles } from './profile-merge';
import { TIMETABLE_TEMPLATE_CSV } from './readers/template';
import { deleteTerm, listTerms, requireValidTerm, saveTerm } from './terms';

export const timetableHandlers: Handlers<typeof timetableRoutes> = {
  listTerms: async (context) => ({ items: await listTerms(context), nextCursor: null }),
  createTerm: (context, { body }) => saveTerm(context, null, body),
  updateTerm: (context, { params, body }) => saveTerm(context, params.id, body),
  deleteTerm: (context, { params }) => deleteTerm(context, params.id),

  listHolidays: async ({ database, actor }) => ({
    items: await listHolidays(database, actor.schoolId),
    nextCursor: null,
  }),
  countHolidayClasses: (context, { query }) => countHolidayClasses(context, query),
  createHoliday: (context, { body }) => createHoliday(context, body),
  deleteHoliday: (context, { params }) => deleteHoliday(context, params.id),

  getTimetableTemplate(_context, { reply }) {
    reply.header('content-disposition', 'attachment; filename="timetable-template.csv"');
    return Promise.resolve(TIMETABLE_TEMPLATE_CSV);
  },
  createTimetableImport: (context, { body }) => createImport(context, body),
  getCurrentTimetableImport: async (context) => ({ timetableImport: await getCurrentImport(context) }),
  getTimetablePreview: (context, { params }) => getImportPreview(context, params.id),
  async saveTimetableAnswers(context, { params, body }) {
    if (body.term) await requireValidTerm(context, body.term.termId, body.term);
    return saveImportAnswers(context, params.id, body);
  },
  confirmTimetableImport: (context, { params, body }) => confirmImport(context, params.id, body.revision),

  listProfileMatches: async (context) => ({ items: await listProfileMatches(context), nextCursor: null }),
  dismissProfileMatch: (context, { body }) => dismissProfileMatch(context, body),
  mergeProfiles: (context, { body }) => mergeProfiles(context, body),
};
