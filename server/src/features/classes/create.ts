import { randomUUID } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import type { ClassSession, createClassBodySchema } from '@lesson-tracker/domain/schemas/classes';
import { Temporal } from 'temporal-polyfill';
import type * as z from 'zod';

import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { publishClassChanges } from '../../events';
import { notifyAboutClasses } from '../notifications/notify';
import { loadPlanDueAtRule } from '../plans/deadline';
import { getSchoolTimeZone } from '../schools/time-zone';
import { fetchClasses, selectVisibleClasses } from './queries';

export async function createClasses(
  context: MemberContext,
  { repeatWeekCount, ...fields }: z.output<typeof createClassBodySchema>,
): Promise<ClassSession[]> {
  const { database, now } = context;
  const { schoolId } = context.actor;
  await database
    .selectFrom('staffProfiles')
    .select('id')
    .where('id', '=', fields.teacherId)
    .where('schoolId', '=', schoolId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const getPlanDueAt = await loadPlanDueAtRule(database, schoolId);
  const firstStart = Temporal.Instant.from(fields.startAt).toZonedDateTimeISO(
    await getSchoolTimeZone(database, schoolId),
  );
  const durationMs = Date.parse(fields.endAt) - Date.parse(fields.startAt);
  const seriesId = repeatWeekCount > 1 ? randomUUID() : null;
  const rows = Array.from({ length: repeatWeekCount }, (_value, weeks) => {
    const startMs = firstStart.add({ weeks }).epochMilliseconds;
    const startAt = new Date(startMs).toISOString();
    const endAt = new Date(startMs + durationMs).toISOString();
    return {
      ...fields,
      id: randomUUID(),
      schoolId,
      seriesId,
      startAt,
      endAt,
      planDueAt: getPlanDueAt(startAt),
      updatedAt: now.toISOString(),
    };
  });
  await database.insertInto('classSessions').values(rows).execute();
  const classes = await fetchClasses(
    context,
    selectVisibleClasses(context).where('id', '=', matchAnyId(rows.map(({ id }) => id))),
  );
  await notifyAboutClasses(context, {
    type: 'schedule_changed',
    change: 'added',
    recipients: 'teachers',
    classes,
  });
  publishClassChanges(context, classes);
  return classes;
}
