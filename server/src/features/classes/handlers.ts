import { DomainError } from '@lesson-tracker/domain/errors';
import type { classRoutes } from '@lesson-tracker/domain/routes/classes';
import type { Page } from '@lesson-tracker/domain/schemas/common';

import { requireClassPermission } from '../../access';
import type { Handlers } from '../../http/handler';
import { countWaitingEvidence } from '../evidence/queue';
import { countWaitingPlans } from '../plans/queue';
import { findReplacedMakeUpClasses } from '../reports/make-up-links';
import { countActiveRequests } from '../resources/queue';
import { announceScheduleChange } from './announce';
import { createCalendarFeed, deleteCalendarFeed, getCalendarFeed, renderCalendar } from './calendar-feed';
import { cancelClasses, restoreClasses } from './cancellation';
import { createClasses } from './create';
import { listDaySummaries } from './day-summaries';
import { deleteClass, deleteFollowingClasses } from './delete';
import { loadClassDetails } from './details';
import { lockScheduledClasses, matchFollowingClasses } from './locks';
import { requireNoOverlap } from './overlap';
import { fetchClasses, listClassesInRange, selectVisibleClasses } from './queries';
import { listVacancies } from './staff';
import { listFreeStaff, setSubstitute } from './substitution';
import { getSuggestions } from './suggestions';
import { cancelTeacherClasses, listCourseCounts, reassignTeacherClasses } from './teacher-classes';
import { listToDoClasses } from './to-do';
import { updateClass } from './update';

/** For a list whose length does not grow with the school's history. */
function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export const classHandlers: Handlers<typeof classRoutes> = {
  createClasses: (context, { body }) => createClasses(context, body).then(createSinglePage),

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

  async listFollowingClasses(context, { params }) {
    const classes = await fetchClasses(
      context,
      selectVisibleClasses(context).where(matchFollowingClasses(params.id)),
    );
    requireClassPermission(context.actor, classes[0], 'manage');
    return createSinglePage(classes);
  },

  async cancelClass(context, { params }) {
    const classes = await lockScheduledClasses(context, [params.id]);
    await announceScheduleChange(context, 'cancelled', await cancelClasses(context, classes, 'manual'));
  },

  async restoreClass(context, { params }) {
    const classes = await lockScheduledClasses(context, [params.id]);
    if ((await findReplacedMakeUpClasses(context, classes)).length > 0) {
      throw new DomainError('conflict', {
        message: 'Another make-up class has replaced this one. Cancel that first.',
      });
    }
    const { restoredClasses, overlaps } = await restoreClasses(context, classes);
    await requireNoOverlap(context, overlaps);
    await announceScheduleChange(context, 'restored', restoredClasses);
  },

  updateClass: (context, { params, body }) => updateClass(context, params.id, body),
  deleteClass: (context, { params }) => deleteClass(context, params.id),
  deleteFollowingClasses: (context, { params }) => deleteFollowingClasses(context, params.id),
  listDaySummaries: (context, { query }) => listDaySummaries(context, query).then(createSinglePage),
  listToDoClasses: (context) => listToDoClasses(context, context.actor.staffId).then(createSinglePage),
  listCourseCounts: (context, { query }) => listCourseCounts(context, query).then(createSinglePage),
  cancelTeacherClasses: (context, { body }) => cancelTeacherClasses(context, body),
  reassignTeacherClasses: (context, { body }) => reassignTeacherClasses(context, body),
  listVacancies: (context) => listVacancies(context).then(createSinglePage),
  listFreeStaff: (context, { query }) => listFreeStaff(context, query.classIds).then(createSinglePage),
  setSubstitute: (context, { body }) => setSubstitute(context, body),
  getCalendarFeed,
  createCalendarFeed,
  deleteCalendarFeed,
  downloadCalendar: (context, { query }) => renderCalendar(context, query.token),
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
