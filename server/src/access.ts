import { DomainError } from '@lesson-tracker/domain/errors';
import {
  canReviewClass,
  type ClassOwnership,
  type ClassPermission,
  hasClassPermission,
  type Membership,
} from '@lesson-tracker/domain/rules/permissions';
import { type Expression, expressionBuilder, type Selectable, type SqlBool } from 'kysely';

import type { MemberActor, MemberContext, UserActor } from './context';
import type { Tables } from './database/database';
import { matchFewIds } from './database/expressions';
import type { Audience } from './dependencies';

export type LockedClass = Selectable<Tables['classSessions']>;

/** Throws the same 403 for an unknown class and for one that `actor` lacks `permission` on. */
export function requireClassPermission<Row extends ClassOwnership>(
  actor: MemberActor,
  classSession: Row | undefined,
  permission: ClassPermission,
): Row {
  if (classSession === undefined || !hasClassPermission(actor, classSession, permission)) {
    throw new DomainError('forbidden');
  }
  return classSession;
}

/**
 * Locks and returns those of `classIds` that the actor has `permission` on. Every write to a class or to
 * its records takes this lock first; the id order prevents deadlocks.
 */
export async function lockPermittedClasses(
  { database, actor }: MemberContext,
  classIds: readonly string[],
  permission: ClassPermission,
): Promise<LockedClass[]> {
  const rows = await database
    .selectFrom('classSessions')
    .selectAll()
    .where('id', '=', matchFewIds(classIds))
    .where('schoolId', '=', actor.schoolId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.filter((row) => hasClassPermission(actor, row, permission));
}

/** Locks the classes and returns them in the order of `classIds`, or throws 403 unless all are permitted. */
export async function requireLockedClasses(
  context: MemberContext,
  classIds: readonly string[],
  permission: ClassPermission,
): Promise<LockedClass[]> {
  const rows = await lockPermittedClasses(context, classIds, permission);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return classIds.map((classId) => requireClassPermission(context.actor, rowsById.get(classId), permission));
}

export async function requireLockedClass(
  context: MemberContext,
  classId: string,
  permission: ClassPermission,
): Promise<LockedClass> {
  const [row] = await lockPermittedClasses(context, [classId], permission);
  return requireClassPermission(context.actor, row, permission);
}

export async function checkOtherAdminExists({ database, actor }: MemberContext): Promise<boolean> {
  const otherAdmin = await database
    .selectFrom('members')
    .select('userId')
    .where('schoolId', '=', actor.schoolId)
    .where('role', '=', 'admin')
    .where('userId', '!=', actor.userId)
    .limit(1)
    .executeTakeFirst();
  return otherAdmin !== undefined;
}

/** Throws if the acting administrator teaches one of `classes` and the school has another administrator. */
export async function requireReviewPermission(
  context: MemberContext,
  classes: readonly ClassOwnership[],
): Promise<void> {
  const hasOwnClass = classes.some((classSession) => !canReviewClass(context.actor, classSession, true));
  if (hasOwnClass && (await checkOtherAdminExists(context))) throw new DomainError('own_class_review');
}

/** A condition on `classSessions`: the classes that `staffId` teaches or substitutes in. */
export function matchStaffClasses(staffId: string): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, 'classSessions'>();
  return builder('classSessions.teacherId', '=', staffId).or(
    'classSessions.substituteTeacherId',
    '=',
    staffId,
  );
}

/** A condition on `classSessions`: the indexable form of the `view` permission. */
export function matchVisibleClasses(actor: Membership): Expression<SqlBool> {
  return actor.role === 'admin'
    ? expressionBuilder<Tables, 'classSessions'>()('classSessions.schoolId', '=', actor.schoolId)
    : matchStaffClasses(actor.staffId);
}

export function isInAudience({ userId, sessionId, membership }: UserActor, audience: Audience): boolean {
  if ('userIds' in audience)
    return audience.userIds.includes(userId) && !audience.excludedSessionIds?.includes(sessionId);
  if (membership?.schoolId !== audience.schoolId || membership.role === 'admin_pending') return false;
  return audience.roles.includes(membership.role) || audience.staffIds.includes(membership.staffId);
}
