import type { RequestState, ResourceConfirmation } from '@lesson-tracker/domain/schemas/resources';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export interface ResourceTables {
  classSessions: { resourceCheckFlaggedAt: string | null };
  resourceChecks: {
    classId: string;
    schoolId: string;
    items: JSONColumnType<ResourceConfirmation['items']>;
    confirmedBy: string;
    confirmedAt: string;
  };
  resourceRequests: {
    id: Generated<string>;
    schoolId: string;
    classId: string;
    teacherId: string;
    item: string;
    quantity: number;
    note: string | null;
    neededBy: string;
    state: Generated<RequestState>;
    declineReason: string | null;
    declinedByCancellation: Generated<boolean>;
    handledBy: string | null;
    createdAt: string;
    provisionedAt: string | null;
    updatedAt: string;
  };
}

export type RequestRow = Selectable<ResourceTables['resourceRequests']>;
