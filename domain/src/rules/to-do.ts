import type { ClassSession } from '../schemas/classes';
import { getTeachingStaffId } from './classes';
import { hasClassEnded, hasEvidence } from './evidence';

const DAY_MS = 86_400_000;

/** A missing plan or missing evidence is listed for this long. A query or a request for more never expires. */
export const TO_DO_HISTORY_MS = 14 * DAY_MS;
/** Includes the whole week of a plan whose deadline is in the week before. */
export const TO_DO_HORIZON_MS = 21 * DAY_MS;
/** Long enough to list Monday's classes on Friday. */
export const RESOURCE_LEAD_TIME_MS = 3 * DAY_MS;
const PLAN_LEAD_TIME_MS = 7 * DAY_MS;

/** In order of urgency. */
const TO_DO_KINDS = ['query', 'plan', 'resources', 'evidence'] as const;

export type ToDoKind = (typeof TO_DO_KINDS)[number];

export interface ToDoItem {
  kind: ToDoKind;
  /** In start order. */
  classes: [ClassSession, ...ClassSession[]];
}

/** Maps a timestamp to a value that identifies its day or week in the user's time zone. */
export interface CalendarKeys {
  getDayKey: (timestamp: string) => string;
  getWeekKey: (timestamp: string) => string;
}

export interface ToDoOptions {
  staffId: string;
  now: Date;
  keys: CalendarKeys;
  /** Classes whose work is done but has not reached the server. */
  excludedClassIds?: Partial<Record<ToDoKind, ReadonlySet<string>>>;
}

/** Returns whether the class's status leaves this work open, whoever has to do it and whenever it is due. */
export function isWorkOpen(kind: ToDoKind, classSession: ClassSession, now: Date): boolean {
  if (classSession.cancelled) return false;
  if (kind === 'query') return classSession.planStatus === 'Query';
  if (classSession.notTaughtReason !== null) return false;
  if (kind === 'plan') return classSession.planStatus === 'Pending';
  // After the end, the evidence form starts with the resource check.
  if (!hasClassEnded(classSession, now))
    return kind === 'resources' && classSession.resourceCheck === 'NotDone';
  return (
    kind === 'evidence' && (!hasEvidence(classSession) || classSession.evidenceStatus === 'MoreRequested')
  );
}

function isListed(kind: ToDoKind, classSession: ClassSession, staffId: string, now: Date): boolean {
  const isPlanWork = kind === 'query' || kind === 'plan';
  const responsibleStaffId = isPlanWork ? classSession.teacherId : getTeachingStaffId(classSession);
  const isRequested =
    kind === 'query' || (kind === 'evidence' && classSession.evidenceStatus === 'MoreRequested');
  const isRecent = Date.parse(classSession.startAt) >= now.getTime() - TO_DO_HISTORY_MS;
  return responsibleStaffId === staffId && (isRequested || isRecent) && isWorkOpen(kind, classSession, now);
}

function getGroupKey(
  kind: ToDoKind,
  { id, subject, group, startAt }: ClassSession,
  keys: CalendarKeys,
): string {
  if (kind === 'evidence') return id;
  return kind === 'resources'
    ? keys.getDayKey(startAt)
    : JSON.stringify([subject, group, keys.getWeekKey(startAt)]);
}

function isDueSoon({ kind, classes: [firstClass] }: ToDoItem, now: Date): boolean {
  if (kind === 'plan') return Date.parse(firstClass.planDueAt) <= now.getTime() + PLAN_LEAD_TIME_MS;
  return kind !== 'resources' || Date.parse(firstClass.startAt) <= now.getTime() + RESOURCE_LEAD_TIME_MS;
}

/** Requests for more come first, then the latest class, whose board can still be photographed. */
function compareEvidenceItems({ classes: [first] }: ToDoItem, { classes: [second] }: ToDoItem): number {
  return (
    Number(hasEvidence(second)) - Number(hasEvidence(first)) ||
    Date.parse(second.endAt) - Date.parse(first.endAt)
  );
}

/**
 * Returns what `staffId` has to do for `classes`, which are in start order, most urgent first: one item for a
 * week's queries or plans of a subject and group, for a day's resources, and for a class's evidence.
 */
export function getToDoItems(
  classes: readonly ClassSession[],
  { staffId, now, keys, excludedClassIds }: ToDoOptions,
): ToDoItem[] {
  return TO_DO_KINDS.flatMap((kind) => {
    const itemsByKey = new Map<string, ToDoItem>();
    for (const classSession of classes) {
      if (!isListed(kind, classSession, staffId, now) || excludedClassIds?.[kind]?.has(classSession.id))
        continue;
      const key = getGroupKey(kind, classSession, keys);
      const item = itemsByKey.get(key);
      if (item) item.classes.push(classSession);
      else itemsByKey.set(key, { kind, classes: [classSession] });
    }
    const items = [...itemsByKey.values()].filter((item) => isDueSoon(item, now));
    return kind === 'evidence' ? items.sort(compareEvidenceItems) : items;
  });
}

/** Returns at most `maxCount` of `items` in their order, taking from each kind in turn. */
export function selectTopItems(items: readonly ToDoItem[], maxCount: number): ToDoItem[] {
  return items
    .map((item, index) => ({ item, index, rank: index - items.findIndex(({ kind }) => kind === item.kind) }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .slice(0, maxCount)
    .sort((first, second) => first.index - second.index)
    .map(({ item }) => item);
}
