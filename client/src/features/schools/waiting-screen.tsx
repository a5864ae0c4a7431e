import type { ReactNode } from 'react';

import { useMember } from '../../data/session-context';
import { ListRow, Panel } from '../../ui/panel';
import { StatusChip } from '../../ui/status';
import { SecondaryText } from '../../ui/text';
import { EntryScreen } from '../auth/entry-screen';
import { LeaveSchoolButton } from './leave-school-button';
import { ProfileLink } from './profile-link';
import { ROLE_APPEARANCES } from './roles';

export function WaitingScreen(): ReactNode {
  const { schoolName } = useMember();
  return (
    <EntryScreen
      title="Waiting for approval"
      description="The school opens here as soon as one of its administrators approves you."
    >
      <Panel>
        <ListRow icon="school-outline" title={schoolName}>
          <StatusChip {...ROLE_APPEARANCES.admin_pending} />
        </ListRow>
      </Panel>
      <SecondaryText>
        Did you mean to join as a teacher? Withdraw this request and enter the code again.
      </SecondaryText>
      <LeaveSchoolButton />
      <ProfileLink />
    </EntryScreen>
  );
}
