import { UNCONFIRMED_WARNING_MS } from '@lesson-tracker/domain/rules/resources';
import { type ClassSession, MAX_CLASS_HOURS } from '@lesson-tracker/domain/schemas/classes';
import {
  createTimestampSchema,
  idSchema,
  MAX_PAGE_SIZE,
  type Page,
} from '@lesson-tracker/domain/schemas/common';
import {
  MAX_UNCONFIRMED_COUNT,
  type UnconfirmedCounts,
  type unconfirmedListQuerySchema,
  type UnconfirmedPeriod,
} from '@lesson-tracker/domain/schemas/resource-queue';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import type { MemberContext } from '../../context';
import { createPage, parseCursor } from '../../database/pagination';
import { fetchClasses, selectVisibleClasses } from '../classes/queries';

/** A condition on `classSessions`, written as the predicate of its partial indexes. */
export const CHECK_NOT_DONE = sql<boolean>`resource_check = 'NotDone' and not cancelled and not_taught_reason is null`;

const sortKeySchema = z.tuple([createTimestampSchema('cursor'), idSchema]);

/** The indexable form of `hasUnconfirmedWarning`. */
function matchUnconfirmedClasses(period: UnconfirmedPeriod, now: Date): RawBuilder<boolean> {
  if (period === 'ended') return sql`${CHECK_NOT_DONE} and end_at <= ${now}`;
  const startLimit = new Date(now.getTime() + UNCONFIRMED_WARNING_MS);
  const endLimit = new Date(startLimit.getTime() + MAX_CLASS_HOURS * 3_600_000);
  return sql`${CHECK_NOT_DONE} and end_at > ${now} and end_at < ${endLimit} and start_at < ${startLimit}`;
}

export function getUnconfirmedCounts({ database, actor, now }: MemberContext): Promise<UnconfirmedCounts> {
  const countClasses = (period: UnconfirmedPeriod): RawBuilder<number> => sql`(
    select count(*) from (
      select from class_sessions
      where school_id = ${actor.schoolId} and ${matchUnconfirmedClasses(period, now)}
      order by end_at desc limit ${sql.lit(MAX_UNCONFIRMED_COUNT)}
    ) as unconfirmed)`;
  return database
    .selectNoFrom([countClasses('ended').as('endedCount'), countClasses('upcoming').as('upcomingCount')])
    .executeTakeFirstOrThrow();
}

export async function listUnconfirmedClasses(
  context: MemberContext,
  { period, cursor, limit = MAX_PAGE_SIZE }: z.output<typeof unconfirmedListQuerySchema>,
): Promise<Page<ClassSession>> {
  const order = period === 'ended' ? 'desc' : 'asc';
  const sortKey = parseCursor(sortKeySchema, cursor);
  let query = selectVisibleClasses(context)
    .where(matchUnconfirmedClasses(period, context.now))
    .orderBy('endAt', order)
    .orderBy('id', order)
    .limit(limit + 1);
  if (sortKey)
    query = query.where(sql`(end_at, id)`, order === 'asc' ? '>' : '<', sql`(${sql.join(sortKey)})`);
  return createPage(await fetchClasses(context, query), limit, ({ endAt, id }) => [endAt, id]);
}
