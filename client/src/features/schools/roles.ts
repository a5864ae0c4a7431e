import type { Role } from '@lesson-tracker/domain/schemas/schools';

import type { StatusAppearance } from '../../ui/status';

export const ROLE_APPEARANCES: Record<Role, StatusAppearance> = {
  teacher: { label: 'Teacher', icon: 'human-male-board', tone: 'neutral' },
  admin: { label: 'Administrator', icon: 'shield-account-outline', tone: 'neutral' },
  admin_pending: { label: 'Administrator request sent', icon: 'clock-outline', tone: 'warning' },
};

export const ADMIN_RIGHTS_TEXT =
  'An administrator sees every class, plan and photo, and can remove other members.';
