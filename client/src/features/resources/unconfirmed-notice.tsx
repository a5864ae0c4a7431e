import { MAX_UNCONFIRMED_COUNT } from '@lesson-tracker/domain/schemas/resource-queue';
import type { ReactNode } from 'react';

import { LinkBanner } from '../../ui/link-banner';
import { formatClassCount } from '../classes/format';
import { useUnconfirmedCountsQuery } from './queries';
import { UNCONFIRMED_APPEARANCE } from './resource-badge';

function formatUnconfirmedCount(classCount: number): string {
  return classCount < MAX_UNCONFIRMED_COUNT
    ? formatClassCount(classCount)
    : `${MAX_UNCONFIRMED_COUNT - 1}+ classes`;
}

/** The flag on Admin Home. It renders nothing while no class has the warning. */
export function UnconfirmedNotice(): ReactNode {
  const { upcomingCount = 0, endedCount = 0 } = useUnconfirmedCountsQuery().data ?? {};
  const counts = [
    upcomingCount > 0 && `${formatUnconfirmedCount(upcomingCount)} within 24 h`,
    endedCount > 0 && `${formatUnconfirmedCount(endedCount)} ended`,
  ].filter(Boolean);
  if (counts.length === 0) return null;
  return (
    <LinkBanner
      {...UNCONFIRMED_APPEARANCE}
      description={counts.join(' · ')}
      href={`/admin/unconfirmed?period=${upcomingCount > 0 ? 'upcoming' : 'ended'}`}
    />
  );
}
