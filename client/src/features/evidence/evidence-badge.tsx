import {
  type EvidenceState,
  getEvidenceStatus,
  getEvidenceSubmissionRefusal,
} from '@lesson-tracker/domain/rules/evidence';
import type { EvidenceStatus } from '@lesson-tracker/domain/schemas/evidence';
import type { ReactNode } from 'react';

import { useNow } from '../../data/use-now';
import { type StatusAppearance, StatusChip } from '../../ui/status';

const EVIDENCE_APPEARANCES: Record<EvidenceStatus, StatusAppearance> = {
  NotDue: { label: 'Not due', icon: 'camera-outline', tone: 'neutral' },
  Due: { label: 'Evidence due', icon: 'camera-plus-outline', tone: 'warning' },
  Received: { label: 'Received', icon: 'image-outline', tone: 'info' },
  Accepted: { label: 'Accepted', icon: 'image-check-outline', tone: 'success' },
  MoreRequested: { label: 'More requested', icon: 'camera-retake-outline', tone: 'warning' },
};

/** Returns whether the class has ended and is `NotDue` only because it has no resource check. */
export function isDueAfterCheck(classSession: EvidenceState, now: Date): boolean {
  return getEvidenceSubmissionRefusal(classSession, now) === 'resource_check_required';
}

export function getEvidenceAppearance(classSession: EvidenceState, now: Date): StatusAppearance {
  if (isDueAfterCheck(classSession, now)) return { ...EVIDENCE_APPEARANCES.Due, label: 'Due after check' };
  return EVIDENCE_APPEARANCES[getEvidenceStatus(classSession, now)];
}

export function EvidenceBadge({ classSession }: { classSession: EvidenceState }): ReactNode {
  return <StatusChip {...getEvidenceAppearance(classSession, useNow(classSession.endAt))} />;
}
