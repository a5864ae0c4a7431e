import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { formatCount } from '../../ui/format';
import { ListRow, RowPanel } from '../../ui/panel';
import { QueryView } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { useRequestTotalsQuery } from './queries';

/** Lists how much of each item is still to be provided on the day of the timestamp `day`. */
export function RequestTotals({ day }: { day: string }): ReactNode {
  return (
    <QueryView query={useRequestTotalsQuery(day)}>
      {({ items }) =>
        items.length === 0 ? (
          <SecondaryText>Nothing left to provide on this day.</SecondaryText>
        ) : (
          <RowPanel>
            {items.map(({ item, quantity, requestCount, rooms }) => (
              <ListRow
                key={item}
                title={item}
                description={[formatCount(requestCount, 'request'), rooms.join(', ')]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={
                  <Text variant="titleLarge" style={layout.tabularFigures}>
                    {quantity}
                  </Text>
                }
              />
            ))}
          </RowPanel>
        )
      }
    </QueryView>
  );
}
