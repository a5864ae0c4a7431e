import type { NotificationType } from '@lesson-tracker/domain/schemas/notifications';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    type: NotificationType;
    refId: string;
    details: JSONColumnType<object>;
    read: Generated<boolean>;
    createdAt: string;
  };
}
