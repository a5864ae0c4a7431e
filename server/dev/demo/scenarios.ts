import type { RequestDetails, RequestState } from '@lesson-tracker/domain/schemas/resources';

import type { DemoSubject } from './accounts';

/** `queried` to `revised` are successive stages: query, reply, second version, approval. */
export type PlanOutcome =
  'missing' | 'submitted' | 'approved' | 'late' | 'queried' | 'replied' | 'resubmitted' | 'revised';

export type EndedClassOutcome =
  'unconfirmed' | 'not_taught' | 'due' | 'received' | 'more_requested' | 'accepted';

/** A `RequestState` is that of a request for the class's first required resource. */
export type UpcomingClassOutcome = 'unconfirmed' | 'confirmed' | 'cancelled' | 'covered' | RequestState;

export interface TeacherScenario {
  planFormat: 'pdf' | 'docx' | 'photos';
  /** By week (last, current, next), then by course. The default is `approved`. */
  plans: [PlanOutcome[], PlanOutcome[], PlanOutcome[]];
  /** From the latest ended class backwards. The default is `accepted`. */
  endedClasses: EndedClassOutcome[];
  /** From the next class onwards. The default is `confirmed`. */
  upcomingClasses: UpcomingClassOutcome[];
  requestDetails: RequestDetails;
}

// A teacher has at most 3 classes a day, so an ended class from index 3 was reviewed on an earlier day.
export const SCENARIOS: Record<DemoSubject, TeacherScenario> = {
  Mathematics: {
    planFormat: 'pdf',
    plans: [
      ['approved', 'revised'],
      ['revised', 'approved', 'submitted'],
      ['missing', 'queried', 'submitted'],
    ],
    endedClasses: ['due', 'received', 'accepted', 'more_requested'],
    upcomingClasses: ['unconfirmed', 'Provisioned', 'confirmed', 'Open'],
    requestDetails: { quantity: 40, note: 'One sheet each, with 1 cm squares.' },
  },
  Biology: {
    planFormat: 'photos',
    plans: [['late'], ['approved', 'resubmitted'], ['submitted', 'missing', 'missing']],
    endedClasses: ['received', 'received'],
    upcomingClasses: ['confirmed', 'Open', 'Acknowledged'],
    requestDetails: { quantity: 6, note: 'Ours have broken lamps.' },
  },
  English: {
    planFormat: 'docx',
    plans: [[], [], ['submitted', 'resubmitted', 'approved']],
    endedClasses: ['received'],
    upcomingClasses: ['confirmed', 'confirmed', 'cancelled'],
    requestDetails: { quantity: 18 },
  },
  History: {
    planFormat: 'pdf',
    plans: [
      ['late', 'missing', 'late'],
      ['missing', 'replied'],
      ['missing', 'missing', 'missing'],
    ],
    endedClasses: ['unconfirmed', 'due', 'received', 'unconfirmed', 'accepted', 'due', 'due'],
    upcomingClasses: ['unconfirmed', 'Declined', 'unconfirmed'],
    requestDetails: { quantity: 1, note: 'For a ten-minute film.' },
  },
  Chemistry: {
    planFormat: 'pdf',
    plans: [[], [], ['approved', 'submitted', 'approved']],
    endedClasses: ['received'],
    upcomingClasses: ['Provisioned', 'Open', 'confirmed', 'Open'],
    requestDetails: { quantity: 14, note: 'Enough for the whole class to work at once.' },
  },
  Geography: {
    planFormat: 'photos',
    plans: [
      ['approved', 'late'],
      ['approved', 'queried'],
      ['missing', 'submitted', 'missing'],
    ],
    endedClasses: ['received', 'due', 'accepted', 'not_taught', 'more_requested'],
    upcomingClasses: ['confirmed', 'covered', 'Acknowledged'],
    requestDetails: { quantity: 20 },
  },
  Physics: {
    planFormat: 'pdf',
    plans: [['revised'], [], ['resubmitted', 'approved', 'missing']],
    endedClasses: ['received', 'received'],
    upcomingClasses: ['confirmed', 'confirmed', 'Open'],
    requestDetails: { quantity: 8, note: 'The batteries are flat.' },
  },
  'Computer Studies': {
    planFormat: 'docx',
    plans: [[], ['approved', 'approved', 'late'], ['submitted', 'missing', 'missing']],
    endedClasses: ['received', 'accepted', 'unconfirmed'],
    upcomingClasses: ['confirmed', 'unconfirmed'],
    requestDetails: { quantity: 3 },
  },
};
