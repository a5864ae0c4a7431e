import { ACTIVE_REQUEST_STATES, getResourceKey } from '@lesson-tracker/domain/rules/resources';
import {
  createTimestampSchema,
  idSchema,
  MAX_PAGE_SIZE,
  type Page,
} from '@lesson-tracker/domain/schemas/common';
import type {
  ListedRequest,
  requestListQuerySchema,
  RequestTotal,
  requestTotalsQuerySchema,
} from '@lesson-tracker/domain/schemas/resource-queue';
import { requestStateSchema } from '@lesson-tracker/domain/schemas/resources';
import { sql } from 'kysely';
import * as z from 'zod';

import { matchVisibleClasses } from '../../access';
import type { MemberContext } from '../../context';
import { createPage, parseCursor } from '../../database/pagination';
import { matchQueueFilter } from '../classes/queue-filter';

const requestSortKeySchema = z.tuple([createTimestampSchema('cursor'), idSchema]);

export async function countActiveRequests({ database, actor }: MemberContext): Promise<number> {
  const { rowCount } = await database
    .selectFrom('resourceRequests')
    .select(sql<number>`count(*)`.as('rowCount'))
    .where('schoolId', '=', actor.schoolId)
    .where('state', 'in', ACTIVE_REQUEST_STATES)
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function listRequests(
  { database, actor }: MemberContext,
  { state, order, cursor, limit = MAX_PAGE_SIZE, ...filter }: z.output<typeof requestListQuerySchema>,
): Promise<Page<ListedRequest>> {
  const states = state === 'Active' ? ACTIVE_REQUEST_STATES : state ? [state] : requestStateSchema.options;
  const sortKey = parseCursor(requestSortKeySchema, cursor);
  let stateQuery = database
    .selectFrom('resourceRequests as request')
    .innerJoin('classSessions', 'classSessions.id', 'request.classId')
    .select(['request.id', 'request.schoolId', 'classId', 'request.teacherId', 'item', 'quantity', 'note'])
    .select(['neededBy', 'request.state', 'declineReason', 'handledBy', 'request.updatedAt'])
    .select(['subject', 'group', 'room', 'startAt'])
    .where('request.schoolId', '=', actor.schoolId)
    .where(sql<boolean>`request.state = listed_state`)
    .where(matchVisibleClasses(actor))
    .where(matchQueueFilter(filter))
    .orderBy('neededBy', order)
    .orderBy('request.id', order)
    .limit(limit + 1);
  if (sortKey) {
    stateQuery = stateQuery.where(
      sql`(needed_by, request.id)`,
      order === 'asc' ? '>' : '<',
      sql`(${sql.join(sortKey)})`,
    );
  }
  // The index is sorted within one state, so the query reads a page of each state and merges them.
  const requests = await database
    .selectFrom(sql`unnest(${states}::text[])`.as('listedState'))
    .crossJoinLateral(stateQuery.as('page'))
    .selectAll('page')
    .select(
      sql<string>`(select display_name from staff_profiles where id = page.teacher_id)`.as('teacherName'),
    )
    .orderBy('page.neededBy', order)
    .orderBy('page.id', order)
    .limit(limit + 1)
    .execute();
  return createPage(requests, limit, ({ neededBy, id }) => [neededBy, id]);
}

export async function listRequestTotals(
  { database, actor }: MemberContext,
  { neededFrom, neededTo, ...filter }: z.output<typeof requestTotalsQuerySchema>,
): Promise<RequestTotal[]> {
  const rows = await database
    .selectFrom('resourceRequests as request')
    .innerJoin('classSessions', 'classSessions.id', 'request.classId')
    .select([
      'item',
      'room',
      sql<number>`sum(quantity)`.as('quantity'),
      sql<number>`count(*)`.as('requestCount'),
    ])
    .where('request.schoolId', '=', actor.schoolId)
    .where('state', 'in', ACTIVE_REQUEST_STATES)
    .where('neededBy', '>=', neededFrom)
    .where('neededBy', '<', neededTo)
    .where(matchQueueFilter(filter))
    .groupBy(['item', 'room'])
    .orderBy('room')
    .orderBy('item')
    .execute();
  const totalsByKey = new Map<string, RequestTotal>();
  for (const { item, room, quantity, requestCount } of rows) {
    const key = getResourceKey(item);
    const total = totalsByKey.get(key) ?? { item, quantity: 0, requestCount: 0, rooms: [] };
    total.quantity += quantity;
    total.requestCount += requestCount;
    if (room !== null && !total.rooms.includes(room)) total.rooms.push(room);
    totalsByKey.set(key, total);
  }
  return [...totalsByKey.values()].sort((first, second) => first.item.localeCompare(second.item, 'en'));
}
