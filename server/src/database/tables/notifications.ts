import type {
  NotificationDetails,
  NotificationType,
  PushTarget,
  WorkKind,
} from '@lesson-tracker/domain/schemas/notifications';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    type: NotificationType;
    refId: string;
    details: JSONColumnType<NotificationDetails>;
    read: Generated<boolean>;
    isDigestPending: Generated<boolean>;
    createdAt: string;
  };
  members: { notifiedKinds: WorkKind[] | null; notifiedSubjects: string[] | null };
  pushSubscriptions: {
    sessionId: string;
    userId: string;
    address: string;
    target: JSONColumnType<PushTarget>;
  };
  pushTickets: { id: string; address: string; createdAt: string };
  dailyReminderRuns: { schoolId: string; localDate: string };
}
