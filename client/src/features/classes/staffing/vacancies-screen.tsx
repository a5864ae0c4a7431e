import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { formatDayAndTime } from '../../../ui/format';
import { ListRow, RowPanel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { EmptyState, QueryView } from '../../../ui/states';
import { SecondaryText } from '../../../ui/text';
import { formatClassCount } from '../format';
import { useVacanciesQuery } from './queries';

export function VacanciesScreen(): ReactNode {
  return (
    <Screen title="Needs a teacher">
      <QueryView query={useVacanciesQuery()}>
        {(vacancies) =>
          vacancies.length === 0 ? (
            <EmptyState
              icon="account-check-outline"
              title="Every class has a teacher."
              hint="When a teacher leaves, their future classes appear here."
            />
          ) : (
            <>
              <SecondaryText>
                These teachers have left the school and still have classes to come.
              </SecondaryText>
              <RowPanel>
                {vacancies.map(({ teacherId, displayName, classCount, firstStartAt }) => (
                  <ListRow
                    key={teacherId}
                    title={displayName}
                    description={`${formatClassCount(classCount)} from ${formatDayAndTime(firstStartAt)}`}
                    trailing={
                      <Button
                        mode="contained-tonal"
                        label="Reassign"
                        accessibilityLabel={`Reassign the classes of ${displayName}`}
                        onPress={() =>
                          router.push({
                            pathname: '/classes/bulk',
                            params: { teacherId, from: firstStartAt },
                          })
                        }
                      />
                    }
                  />
                ))}
              </RowPanel>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
