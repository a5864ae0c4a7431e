import {
  ACTIVE_REQUEST_STATES,
  hasUnconfirmedWarning,
  type ResourceState,
  UNCONFIRMED_WARNING_MS,
} from '@lesson-tracker/domain/rules/resources';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { RequestState, ResourceCheckStatus } from '@lesson-tracker/domain/schemas/resources';
import type { ReactNode } from 'react';

import { useNow } from '../../data/use-now';
import { type StatusAppearance, StatusChip } from '../../ui/status';

type BadgeClass = ResourceState & Pick<ClassSession, 'requestStates'>;

export const REQUEST_APPEARANCES: Record<RequestState, StatusAppearance> = {
  Open: { label: 'Open', icon: 'package-variant', tone: 'warning' },
  Acknowledged: { label: 'Acknowledged', icon: 'progress-check', tone: 'info' },
  Provisioned: { label: 'Provisioned', icon: 'package-variant-closed-check', tone: 'success' },
  Declined: { label: 'Declined', icon: 'package-variant-closed-remove', tone: 'danger' },
};

const CHECK_APPEARANCES: Record<ResourceCheckStatus, StatusAppearance> = {
  NotDone: { label: 'Not checked', icon: 'package-variant-closed', tone: 'neutral' },
  AllAvailable: { label: 'All available', icon: 'package-variant-closed-check', tone: 'success' },
  MissingReported: { label: 'Missing reported', icon: 'package-variant', tone: 'warning' },
};

export const UNCONFIRMED_APPEARANCE: StatusAppearance = {
  label: 'Resources unconfirmed',
  icon: 'alert-outline',
  tone: 'danger',
};

const REQUEST_STATES_BY_PRIORITY: RequestState[] = ['Open', 'Acknowledged', 'Declined', 'Provisioned'];

export function getResourceAppearance(classSession: BadgeClass, now: Date): StatusAppearance {
  const { resourceCheck, requestStates, cancelled } = classSession;
  if (hasUnconfirmedWarning(classSession, now)) return UNCONFIRMED_APPEARANCE;
  const state = REQUEST_STATES_BY_PRIORITY.find((candidate) => requestStates.includes(candidate));
  // A closed request describes the class only while its check reports something missing.
  const isRequestShown =
    state !== undefined &&
    !cancelled &&
    (resourceCheck === 'MissingReported' || ACTIVE_REQUEST_STATES.includes(state));
  return isRequestShown
    ? { ...REQUEST_APPEARANCES[state], label: `Request ${state.toLowerCase()}` }
    : CHECK_APPEARANCES[resourceCheck];
}

export function ResourceBadge({ classSession }: { classSession: BadgeClass }): ReactNode {
  const warningStart = new Date(Date.parse(classSession.startAt) - UNCONFIRMED_WARNING_MS + 1);
  return <StatusChip {...getResourceAppearance(classSession, useNow(warningStart.toISOString()))} />;
}
