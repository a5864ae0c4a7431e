import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import type { ImportAnswers, ImportConflict } from '@lesson-tracker/domain/schemas/timetable-imports';

import { getLocalTime } from './calendar';
import type { ClassState } from './class-matching';
import { createConflictId, createConflictSide } from './lesson';
import type { Proposal } from './proposals';
import { ScheduleIndex } from './schedule-index';

export interface PlacementInput {
  proposals: Proposal[];
  /** Imported classes that stay as they are. */
  keptClasses: ClassState[];
  /** Classes from outside this import, which a resolution can cancel. */
  otherClasses: ClassState[];
  resolutions: ImportAnswers['resolutions'];
}

export interface Placement {
  acceptedProposals: Proposal[];
  replacedClasses: Set<ClassState>;
  conflicts: Map<string, ImportConflict>;
}

/** Places edits and then new classes. Adds each edit that conflicts to `skippedEdits`, with its obstacles. */
function attemptPlacement(
  { proposals, keptClasses, otherClasses, resolutions }: PlacementInput,
  skippedEdits: Map<Proposal, ClassState[]>,
): Placement {
  const placement: Placement = { acceptedProposals: [], replacedClasses: new Set(), conflicts: new Map() };
  const replaceableClasses = new Set(otherClasses.filter((state) => !hasEvidence(state)));
  const unmovedClasses = [...skippedEdits.keys()].flatMap(({ storedClass }) => storedClass?.state ?? []);
  const index = new ScheduleIndex<ClassState>();
  for (const state of [...otherClasses, ...keptClasses, ...unmovedClasses]) {
    if (!state.cancelled) index.addClass(state);
  }

  function recordConflict({ lesson, date }: Proposal, obstacle: ClassState): ImportConflict {
    const first = createConflictSide({
      ...obstacle,
      startTime: getLocalTime(obstacle.startAt, lesson.timeZone),
      endTime: getLocalTime(obstacle.endAt, lesson.timeZone),
      row: null,
    });
    const isReplaceable = replaceableClasses.has(obstacle);
    const id = createConflictId(lesson, first) + (isReplaceable ? '' : '-fixed');
    const conflict: ImportConflict = placement.conflicts.get(id) ?? {
      id,
      teacherName: lesson.teacherName,
      isoWeekday: lesson.isoWeekday,
      first,
      second: createConflictSide(lesson),
      dates: [],
      resolution: isReplaceable && resolutions?.[id] === 'keep_second' ? 'keep_second' : 'keep_first',
      allowedResolutions: isReplaceable ? ['keep_first', 'keep_second'] : ['keep_first'],
    };
    conflict.dates.push(date);
    placement.conflicts.set(id, conflict);
    return conflict;
  }

  const edits = proposals.filter(({ storedClass }) => storedClass);
  for (const proposal of [...edits, ...proposals.filter(({ storedClass }) => !storedClass)]) {
    const { state } = proposal;
    const obstacles = state.cancelled ? [] : (skippedEdits.get(proposal) ?? index.findOverlaps(state));
    const conflicts = obstacles.map((obstacle) => recordConflict(proposal, obstacle));
    if (conflicts.some(({ resolution }) => resolution === 'keep_first')) {
      if (proposal.storedClass) skippedEdits.set(proposal, obstacles);
      continue;
    }
    for (const obstacle of obstacles) placement.replacedClasses.add(obstacle);
    if (!state.cancelled) index.addClass(state);
    placement.acceptedProposals.push(proposal);
  }
  return placement;
}

/** Selects the proposals that can be stored without an overlap, and lists the conflicts of all. */
export function placeProposals(input: PlacementInput): Placement {
  const skippedEdits = new Map<Proposal, ClassState[]>();
  // A skipped edit leaves its class at its stored time, which can block a proposal that was accepted before it.
  for (;;) {
    const skippedCount = skippedEdits.size;
    const placement = attemptPlacement(input, skippedEdits);
    if (skippedEdits.size === skippedCount) return placement;
  }
}
