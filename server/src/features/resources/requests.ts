import { DomainError } from '@lesson-tracker/domain/errors';
import type { ClassPermission } from '@lesson-tracker/domain/rules/permissions';
import { canTransitionRequest, findActiveRequest } from '@lesson-tracker/domain/rules/resources';
import type { BulkResult } from '@lesson-tracker/domain/schemas/common';
import type {
  RequestDetails,
  RequestState,
  RequestTransition,
} from '@lesson-tracker/domain/schemas/resources';
import { sql } from 'kysely';

import { type LockedClass, lockPermittedClasses, requireLockedClass } from '../../access';
import { partitionBulkItems } from '../../bulk';
import type { Context, MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import type { RequestRow } from '../../database/tables/resources';
import { publishClassChanges } from '../../events';
import { notifyAboutClasses } from '../notifications/notify';

const MAX_CLASS_REQUEST_COUNT = 100;

export interface NewRequest extends RequestDetails {
  classSession: LockedClass;
  item: string;
}

interface LockedRequest extends Pick<RequestRow, 'id' | 'teacherId' | 'state'> {
  classSession: LockedClass;
}

/** Inserts one or more Open requests and notifies each administrator once. */
export async function insertRequests(context: MemberContext, requests: NewRequest[]): Promise<void> {
  const { database, actor, now } = context;
  const rows = requests.map(({ classSession, item, quantity, note, neededBy }) => ({
    schoolId: actor.schoolId,
    classId: classSession.id,
    teacherId: actor.staffId,
    item,
    quantity: quantity ?? 1,
    note: note || null,
    neededBy: neededBy ?? classSession.startAt,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  }));
  await database.insertInto('resourceRequests').values(rows).execute();
  await notifyAboutClasses(context, {
    type: 'resource_requested',
    recipients: 'admins',
    classes: [...new Set(requests.map(({ classSession }) => classSession))],
    neededBy: rows.map(({ neededBy }) => neededBy).sort()[0],
  });
}

export async function createRequest(
  context: MemberContext,
  classId: string,
  request: Omit<NewRequest, 'classSession'>,
): Promise<void> {
  const classSession = await requireLockedClass(context, classId, 'teach');
  if (classSession.cancelled) throw new DomainError('class_cancelled');
  const requests = await context.database
    .selectFrom('resourceRequests')
    .select(['item', 'state'])
    .where('classId', '=', classId)
    .execute();
  if (findActiveRequest(requests, request.item)) {
    throw new DomainError('conflict', { message: `“${request.item}” is already requested for this class.` });
  }
  if (requests.length >= MAX_CLASS_REQUEST_COUNT) {
    throw new DomainError('conflict', {
      message: `A class can have up to ${MAX_CLASS_REQUEST_COUNT} requests.`,
    });
  }
  await insertRequests(context, [{ ...request, classSession }]);
  publishClassChanges(context, [classSession]);
}

/** Locks the permitted classes of `requestIds`, and returns their requests as they are under that lock. */
async function lockRequests(
  context: MemberContext,
  requestIds: readonly string[],
  permission: ClassPermission,
): Promise<LockedRequest[]> {
  const query = context.database
    .selectFrom('resourceRequests')
    .select(['id', 'classId', 'teacherId', 'state'])
    .where('id', '=', matchAnyId(requestIds));
  const classIds = (await query.execute()).map(({ classId }) => classId);
  const classes = await lockPermittedClasses(context, classIds, permission);
  const classesById = new Map(classes.map((classSession) => [classSession.id, classSession]));
  return (await query.execute()).flatMap((request) => {
    const classSession = classesById.get(request.classId);
    return classSession ? { ...request, classSession } : [];
  });
}

function createTransitionError(currentState: RequestState): DomainError {
  return new DomainError('invalid_request_transition', {
    message: `This request is already ${currentState.toLowerCase()}.`,
  });
}

export async function withdrawRequest(context: MemberContext, requestId: string): Promise<void> {
  const [request] = await lockRequests(context, [requestId], 'teach');
  if (request?.teacherId !== context.actor.staffId) throw new DomainError('forbidden');
  if (request.state !== 'Open') throw createTransitionError(request.state);
  await context.database.deleteFrom('resourceRequests').where('id', '=', requestId).execute();
  publishClassChanges(context, [request.classSession]);
}

export async function transitionRequests(
  context: MemberContext,
  requestIds: readonly string[],
  { state, declineReason }: RequestTransition,
): Promise<BulkResult> {
  const { applicableItems: requests, result } = partitionBulkItems(
    requestIds,
    await lockRequests(context, requestIds, 'manage'),
    (request) => (canTransitionRequest(request.state, state) ? null : createTransitionError(request.state)),
  );
  if (requests.length === 0 || state === 'Open') return result;
  const updatedAt = context.now.toISOString();
  await context.database
    .updateTable('resourceRequests')
    .set({
      state,
      declineReason: state === 'Declined' ? declineReason : null,
      provisionedAt: state === 'Provisioned' ? updatedAt : null,
      handledBy: context.actor.staffId,
      updatedAt,
    })
    .where('id', '=', matchAnyId(result.appliedIds))
    .execute();
  const classes = [...new Set(requests.map(({ classSession }) => classSession))];
  await notifyAboutClasses(context, {
    type: 'resource_updated',
    change: state,
    recipients: 'teachers',
    classes,
  });
  publishClassChanges(context, classes);
  return result;
}

/** Moves each default `neededBy` from `previousStartAt` to the class's stored `startAt`. */
export async function moveClassRequests(
  { database }: Context,
  moves: readonly { classId: string; previousStartAt: string }[],
): Promise<void> {
  await sql`
    update resource_requests set needed_by = start_at
    from json_to_recordset(${JSON.stringify(moves)}) as move("classId" uuid, "previousStartAt" timestamptz)
    join class_sessions on class_sessions.id = "classId"
    where class_id = "classId" and needed_by = "previousStartAt" and needed_by <> start_at
  `.execute(database);
}
