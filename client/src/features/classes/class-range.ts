import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

import { fetchIncrementally } from '../../data/change-logs';
import type { Api } from '../../data/server-connection';
import { fetchChangedPages, keepPageTags } from '../../data/tagged-pages';

export interface ClassRange {
  from: string;
  to: string;
  teacherId?: string;
}

/** The order of `listClasses`. */
function compareClasses(first: ClassSession, second: ClassSession): number {
  return first.startAt + first.id < second.startAt + second.id ? -1 : 1;
}

/** Fetches the classes of `range`. For a whole school, an event causes a download of only its own classes. */
export function fetchClassRange(
  api: Api,
  range: ClassRange,
  cachedClasses: ClassSession[] | undefined,
  signal: AbortSignal,
): Promise<ClassSession[]> {
  const fetchAll = (): Promise<ClassSession[]> =>
    fetchChangedPages(cachedClasses, (cursor, options) =>
      api.listClasses({ query: { ...range, cursor } }, { ...options, signal }),
    );

  // A class that was deleted or moved out of the range is absent from the response.
  async function fetchChanges(oldClasses: ClassSession[], changedIds: string[]): Promise<ClassSession[]> {
    const changedClasses = await fetchAllPages((cursor) =>
      api.listClasses({ query: { ...range, classIds: changedIds.join(), cursor } }, { signal }),
    );
    const classesById = new Map(oldClasses.map((classSession) => [classSession.id, classSession]));
    for (const id of changedIds) classesById.delete(id);
    for (const classSession of changedClasses) classesById.set(classSession.id, classSession);
    return keepPageTags(oldClasses, [...classesById.values()].sort(compareClasses));
  }

  return range.teacherId ? fetchAll() : fetchIncrementally(cachedClasses, { fetchAll, fetchChanges });
}
