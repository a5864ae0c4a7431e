import { createHash, randomBytes } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import { buildRouteUrl } from '@lesson-tracker/domain/routes/api-client';
import { classRoutes } from '@lesson-tracker/domain/routes/classes';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import createCalendar, { ICalEventStatus } from 'ical-generator';

import type { Context, MemberContext } from '../../context';
import { fetchClasses, selectClasses } from './queries';
import { matchQueueFilter } from './queue-filter';

const TOKEN_BYTE_COUNT = 32;
const WEEK_MS = 7 * 86_400_000;
const PAST_WEEK_COUNT = 4;
const FUTURE_WEEK_COUNT = 53;
const REFRESH_INTERVAL_SECONDS = 3600;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function getCalendarFeed({
  database,
  actor,
}: MemberContext): Promise<{ createdAt: string | null }> {
  const feed = await database
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('userId', '=', actor.userId)
    .executeTakeFirst();
  return feed ?? { createdAt: null };
}

export async function createCalendarFeed({
  database,
  actor,
  now,
  services,
}: MemberContext): Promise<{ url: string }> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const values = { tokenHash: hashToken(token), createdAt: now.toISOString() };
  await database
    .insertInto('calendarFeeds')
    .values({ userId: actor.userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
  const path = buildRouteUrl(classRoutes.downloadCalendar, { query: { token } });
  return { url: new URL(path, services.config.publicUrl).href };
}

export async function deleteCalendarFeed({ database, actor }: MemberContext): Promise<void> {
  await database.deleteFrom('calendarFeeds').where('userId', '=', actor.userId).execute();
}

/** Some calendar apps ignore STATUS, so the summary also says that a class is cancelled. */
function formatEventSummary(classSession: ClassSession, staffId: string): string {
  const name = `${classSession.subject} · ${classSession.group}`;
  if (classSession.cancelled) return `Cancelled: ${name}`;
  if (classSession.substituteTeacherId === staffId) return `Cover: ${name}`;
  return classSession.substituteTeacherName
    ? `${name} (covered by ${classSession.substituteTeacherName})`
    : name;
}

/** Returns the iCalendar text of the classes that the owner of `token` teaches or substitutes in. */
export async function renderCalendar(context: Context, token: string): Promise<string> {
  const { database, now, services } = context;
  const { staffId, name } = await database
    .selectFrom('calendarFeeds')
    .innerJoin('members', 'members.userId', 'calendarFeeds.userId')
    .innerJoin('schools', 'schools.id', 'members.schoolId')
    .select(['staffId', 'name'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const addWeeks = (weekCount: number): string => new Date(now.getTime() + weekCount * WEEK_MS).toISOString();
  const filter = { teacherId: staffId, from: addWeeks(-PAST_WEEK_COUNT), to: addWeeks(FUTURE_WEEK_COUNT) };
  const classes = await fetchClasses(context, selectClasses(database).where(matchQueueFilter(filter)));
  const events = classes.map((classSession) => ({
    id: classSession.id,
    sequence: classSession.revision,
    stamp: classSession.updatedAt,
    start: classSession.startAt,
    end: classSession.endAt,
    summary: formatEventSummary(classSession, staffId),
    location: classSession.room,
    status: classSession.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url: new URL(`/classes/${classSession.id}`, services.config.publicUrl).href,
  }));
  const prodId = { company: 'Lesson Tracker', product: 'Schedule' };
  return createCalendar({ name, prodId, ttl: REFRESH_INTERVAL_SECONDS, events }).toString();
}
