import type { Role } from '@lesson-tracker/domain/schemas/schools';
import type { Generated } from 'kysely';

export interface SchoolTables {
  schools: { id: Generated<string>; name: string; joinCode: string; timeZone: string; createdAt: string };
  staffProfiles: { id: Generated<string>; schoolId: string; displayName: string; leftAt: string | null };
  members: {
    userId: string;
    schoolId: string;
    staffId: string;
    role: Role;
    notify: Generated<boolean>;
    joinedAt: string;
  };
}
