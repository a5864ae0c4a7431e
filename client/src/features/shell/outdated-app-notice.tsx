import { ERRORS } from '@lesson-tracker/domain/errors';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context';
import { useStore } from '../../data/store';
import { Notice } from '../../ui/status';

/** Leaves the screens usable, so that cached classes can be read and files can be queued before the update. */
export function OutdatedAppNotice(): ReactNode {
  const isAppOutdated = useStore(useSession().connection.isAppOutdated);
  return isAppOutdated && <Notice tone="warning" message={ERRORS.app_outdated.message} />;
}
