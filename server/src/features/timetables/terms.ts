import { DomainError } from '@lesson-tracker/domain/errors';
import type { Term } from '@lesson-tracker/domain/schemas/terms';

import type { MemberContext } from '../../context';
import { publishToSchool } from '../../events';
import { acquireScheduleLock } from '../classes/overlap';

const MAX_TERM_COUNT = 500;
const TERM_COLUMNS = ['id', 'name', 'startDate', 'endDate', 'firstWeekType'] as const;

type TermFields = Omit<Term, 'id'>;

export function listTerms({ database, actor }: MemberContext): Promise<Term[]> {
  return database
    .selectFrom('terms')
    .select(TERM_COLUMNS)
    .where('schoolId', '=', actor.schoolId)
    .orderBy('startDate')
    .execute();
}

/** Throws unless the term `termId`, or a new one when it is null, can have the dates of `fields`. */
export async function requireValidTerm(
  context: MemberContext,
  termId: string | null,
  { startDate, endDate }: TermFields,
): Promise<void> {
  const terms = await listTerms(context);
  if (termId !== null && !terms.some(({ id }) => id === termId)) throw new DomainError('forbidden');
  if (termId === null && terms.length >= MAX_TERM_COUNT) {
    throw new DomainError('conflict', { message: `A school can have up to ${MAX_TERM_COUNT} terms.` });
  }
  const overlappingTerm = terms.find(
    (term) => term.id !== termId && term.startDate <= endDate && term.endDate >= startDate,
  );
  if (overlappingTerm) {
    throw new DomainError('conflict', { message: `These dates overlap the term “${overlappingTerm.name}”.` });
  }
}

/** Updates the term `termId`, or creates one when it is null. */
export async function saveTerm(
  context: MemberContext,
  termId: string | null,
  { name, startDate, endDate, firstWeekType }: TermFields,
): Promise<Term> {
  const { database, actor } = context;
  const row = { schoolId: actor.schoolId, name, startDate, endDate, firstWeekType };
  await acquireScheduleLock(context, actor.schoolId);
  await requireValidTerm(context, termId, row);
  publishToSchool(context, 'school_changed');
  return database
    .insertInto('terms')
    .values({ ...row, id: termId ?? undefined })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .returning(TERM_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteTerm(context: MemberContext, termId: string): Promise<void> {
  const { database, actor } = context;
  await acquireScheduleLock(context, actor.schoolId);
  const importedClass = await database
    .selectFrom('timetableSlots')
    .innerJoin('classSessions', 'classSessions.timetableSlotId', 'timetableSlots.id')
    .select('classSessions.id')
    .where('timetableSlots.schoolId', '=', actor.schoolId)
    .where('termId', '=', termId)
    .limit(1)
    .executeTakeFirst();
  if (importedClass) {
    throw new DomainError('conflict', {
      message: 'This term has imported classes. To move them, change its dates and import again.',
    });
  }
  await database
    .deleteFrom('terms')
    .where('id', '=', termId)
    .where('schoolId', '=', actor.schoolId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  publishToSchool(context, 'school_changed');
}
