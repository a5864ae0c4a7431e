import type { ClassOverlap } from '@lesson-tracker/domain/schemas/terms';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/panel';
import { SecondaryText } from '../../ui/text';
import { formatClassName, formatClassTime } from '../classes/format';
import { ExpandableList } from './expandable-list';

export function OverlapList({ overlaps }: { overlaps: ClassOverlap[] }): ReactNode {
  return (
    <ExpandableList
      items={overlaps}
      initialCount={3}
      renderItem={({ cancelledClass, keptClass }) => (
        <ListRow
          key={cancelledClass.id}
          title={formatClassName(cancelledClass)}
          description={formatClassTime(cancelledClass)}
        >
          <SecondaryText>Overlaps {formatClassName(keptClass)}</SecondaryText>
        </ListRow>
      )}
    />
  );
}
