import { DomainError } from '@lesson-tracker/domain/errors';
import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { sql } from 'kysely';

import type { Context, MemberContext } from '../../context';
import { getSchoolTimeZone } from '../schools/time-zone';

/** A class as a write would store it. `id` may be that of a stored class, which it then replaces. */
export type OverlapCandidate = Pick<
  ClassSession,
  'id' | 'teacherId' | 'substituteTeacherId' | 'subject' | 'group' | 'startAt' | 'endAt'
>;

export interface Overlap<Candidate extends OverlapCandidate = OverlapCandidate> {
  candidate: Candidate;
  /** A stored class, or a candidate that starts earlier and has no overlap itself. */
  conflictingClass: OverlapCandidate;
}

/**
 * Serializes a school's schedule writes until the transaction ends: concurrent ones can deadlock on the
 * exclusion constraint, and would invalidate the result of `findOverlaps`. Take it before any class row lock.
 */
export async function acquireScheduleLock({ database }: Context, schoolId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`schedule:${schoolId}`}, 0))`.execute(database);
}

async function findStoredConflicts(
  { database }: Context,
  candidates: readonly OverlapCandidate[],
  ignoredClassIds: readonly string[],
): Promise<Map<string, OverlapCandidate>> {
  const { rows } = await sql<OverlapCandidate & { candidateId: string }>`
    select candidate.id as candidate_id, stored.*
    from unnest(
      ${candidates.map(({ id }) => id)}::uuid[],
      ${candidates.map(getTeachingStaffId)}::uuid[],
      ${candidates.map(({ startAt }) => startAt)}::timestamptz[],
      ${candidates.map(({ endAt }) => endAt)}::timestamptz[]
    ) as candidate(id, staff_id, start_at, end_at)
    cross join lateral (
      select id, teacher_id, substitute_teacher_id, subject, "group", start_at, end_at
      from class_sessions
      where coalesce(substitute_teacher_id, teacher_id) = candidate.staff_id
        and tstzrange(start_at, end_at) && tstzrange(candidate.start_at, candidate.end_at)
        and not cancelled and id <> candidate.id
      order by start_at
    ) as stored`.execute(database);
  const replacedIds = new Set([...candidates.map(({ id }) => id), ...ignoredClassIds]);
  const conflicts = new Map<string, OverlapCandidate>();
  for (const { candidateId, ...storedClass } of rows) {
    if (!replacedIds.has(storedClass.id) && !conflicts.has(candidateId))
      conflicts.set(candidateId, storedClass);
  }
  return conflicts;
}

/**
 * Returns, in start order, one overlap for each candidate that conflicts with a stored class or with another
 * candidate. The stored times of the candidates themselves and of `ignoredClassIds` count as free.
 */
export async function findOverlaps<Candidate extends OverlapCandidate>(
  context: Context,
  candidates: readonly Candidate[],
  ignoredClassIds: readonly string[] = [],
): Promise<Overlap<Candidate>[]> {
  const storedConflicts = await findStoredConflicts(context, candidates, ignoredClassIds);
  const sortedCandidates = [...candidates].sort(
    (first, second) => Number(first.startAt > second.startAt) - Number(first.startAt < second.startAt),
  );
  const lastAcceptedByStaffId = new Map<string, Candidate>();
  const overlaps: Overlap<Candidate>[] = [];
  for (const candidate of sortedCandidates) {
    const staffId = getTeachingStaffId(candidate);
    const previous = lastAcceptedByStaffId.get(staffId);
    const conflictingClass =
      storedConflicts.get(candidate.id) ?? (previous && previous.endAt > candidate.startAt ? previous : null);
    if (conflictingClass) overlaps.push({ candidate, conflictingClass });
    else lastAcceptedByStaffId.set(staffId, candidate);
  }
  return overlaps;
}

/** Returns the 409 error that names `conflictingClass` with its time in `timeZone`. */
export function createOverlapError({ conflictingClass }: Overlap, timeZone: string): DomainError {
  const { id, subject, group, startAt, endAt } = conflictingClass;
  const formatTimestamp = (timestamp: string, options: Intl.DateTimeFormatOptions): string =>
    new Date(timestamp).toLocaleString('en-GB', { timeZone, ...options });
  const date = formatTimestamp(startAt, { dateStyle: 'long' });
  const times = [startAt, endAt].map((timestamp) => formatTimestamp(timestamp, { timeStyle: 'short' }));
  return new DomainError('class_overlap', {
    message: `This overlaps the teacher's class ${subject} (${group}) on ${date}, ${times.join('–')}.`,
    details: { conflictingClassId: id },
  });
}

/** Throws the error of the first of `overlaps`, if there is one. */
export async function requireNoOverlap(
  { database, actor }: MemberContext,
  [overlap]: Overlap[],
): Promise<void> {
  if (overlap) throw createOverlapError(overlap, await getSchoolTimeZone(database, actor.schoolId));
}
