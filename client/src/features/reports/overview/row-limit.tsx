import { type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { Button } from '../../../ui/button';

const ROW_INCREMENT = 100;

/** Returns the first rows of a long list, and the button that follows them in their panel. */
export function useRowLimit<Row>(
  rows: readonly Row[],
  initialCount: number,
): { visibleRows: Row[]; footer: ReactNode } {
  const [limit, setLimit] = useState(initialCount);
  const hiddenCount = rows.length - limit;
  const footer = rows.length > initialCount && (
    <>
      <Divider />
      <Button
        mode="text"
        label={hiddenCount > 0 ? `Show ${Math.min(hiddenCount, ROW_INCREMENT)} more` : 'Show fewer'}
        onPress={() => setLimit(hiddenCount > 0 ? limit + ROW_INCREMENT : initialCount)}
      />
    </>
  );
  return { visibleRows: rows.slice(0, limit), footer };
}
