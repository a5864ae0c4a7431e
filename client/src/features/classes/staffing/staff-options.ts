import type { StaffProfile } from '@lesson-tracker/domain/schemas/schools';

import type { Option } from '../../../ui/choices';

const STATUS_DESCRIPTIONS = {
  member: undefined,
  imported: 'Has not joined yet',
  former: 'Has left the school',
};

export function createStaffOption({ id, displayName, status }: StaffProfile): Option {
  return { value: id, label: displayName, description: STATUS_DESCRIPTIONS[status] };
}
