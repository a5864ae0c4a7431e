import type { LockedClass } from '../../access';
import type { Context } from '../../context';

/** Records which of `classes` were imported, so that the next import does not create them again. */
export async function recordDeletedClasses({ database }: Context, classes: LockedClass[]): Promise<void> {
  const rows = classes.flatMap(({ timetableSlotId, timetableDate }) =>
    timetableSlotId && timetableDate ? { timetableSlotId, timetableDate } : [],
  );
  if (rows.length === 0) return;
  await database
    .insertInto('deletedTimetableClasses')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
