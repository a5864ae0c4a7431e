import { ACTIVE_REQUEST_STATES } from '@lesson-tracker/domain/rules/resources';
import { requestListQuerySchema } from '@lesson-tracker/domain/schemas/resource-queue';
import { requestStateSchema } from '@lesson-tracker/domain/schemas/resources';
import { isSameDay } from 'date-fns/isSameDay';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '../../ui/button';
import { FilterButton } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { formatDay } from '../../ui/format';
import { PagedList } from '../../ui/paged-list';
import { SelectionBar, useSelection } from '../../ui/selection';
import { EmptyState } from '../../ui/states';
import { Heading, SecondaryText } from '../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../ui/theme';
import { QueueFilterBar, useQueueFilter } from '../classes/queue-filter';
import { AdminHome } from '../shell/admin-home';
import { useRequestsQuery } from './queries';
import { RequestActions, useRequestTransitions } from './request-actions';
import { DayHeader, RequestRow } from './request-rows';
import { RequestTotals } from './request-totals';

const TOTALS_SUBTITLE = 'Still to provide';

const STATE_OPTIONS = [
  { value: 'Active', label: 'Waiting', description: 'Open and Acknowledged' },
  ...requestStateSchema.options.map((state) => ({ value: state, label: state })),
  { value: 'All', label: 'All states' },
];

function RequestFilters({ state }: { state: string }): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filters}>
      <View style={styles.stateFilter}>
        <FilterButton
          label="State"
          options={STATE_OPTIONS}
          value={state}
          onChange={(value) => router.setParams({ state: value })}
        />
      </View>
      <QueueFilterBar />
    </ScrollView>
  );
}

export function RequestsScreen(): ReactNode {
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const { state = 'Active' } = useLocalSearchParams<{ state?: string }>();
  const query = useRequestsQuery(requestListQuerySchema.shape.state.safeParse(state).data);
  const isFiltered = useQueueFilter().isActive || state !== 'Active';
  const requests = query.data ?? [];
  const activeRequests = requests.filter((request) => ACTIVE_REQUEST_STATES.includes(request.state));
  const selection = useSelection(activeRequests.map(({ id }) => id));
  const transitions = useRequestTransitions((requestIds) => selection.setSelected(requestIds, false));
  const [chosenDay, setChosenDay] = useState<string>();
  const totalsDay = chosenDay ?? activeRequests[0]?.neededBy;
  const closeTotals = (): void => setChosenDay(undefined);

  return (
    <AdminHome tab="resources">
      <View style={styles.columns}>
        <View style={[layout.fill, { backgroundColor: colors.surface }]}>
          <RequestFilters state={state} />
          <Divider />
          <PagedList
            query={query}
            emptyState={
              <EmptyState
                icon="package-variant-closed-check"
                title="Nothing waiting."
                hint={
                  isFiltered
                    ? 'Change the filters to see other requests.'
                    : 'What teachers report missing appears here.'
                }
              />
            }
            renderItem={({ item: request, index }) => (
              <>
                {!isSameDay(request.neededBy, requests[index - 1]?.neededBy ?? NaN) && (
                  <DayHeader
                    day={request.neededBy}
                    activeIds={activeRequests
                      .filter(({ neededBy }) => isSameDay(neededBy, request.neededBy))
                      .map(({ id }) => id)}
                    selection={selection}
                    onShowTotals={() => setChosenDay(request.neededBy)}
                  />
                )}
                <RequestRow request={request} selection={selection} transitions={transitions} />
              </>
            )}
          />
          <SelectionBar selection={selection}>
            <RequestActions
              isPrimary
              requests={activeRequests.filter(({ id }) => selection.selectedIds.has(id))}
              transitions={transitions}
            />
          </SelectionBar>
        </View>
        {isWide && totalsDay !== undefined && (
          <ScrollView
            tabIndex={0}
            style={[styles.totals, { borderColor: colors.outlineVariant }]}
            contentContainerStyle={[layout.padded, layout.stack]}
          >
            <View>
              <Heading>Totals for {formatDay(totalsDay)}</Heading>
              <SecondaryText>{TOTALS_SUBTITLE}</SecondaryText>
            </View>
            <RequestTotals day={totalsDay} />
          </ScrollView>
        )}
      </View>
      {!isWide && chosenDay !== undefined && (
        <Dialog
          title={`Totals for ${formatDay(chosenDay)}`}
          subtitle={TOTALS_SUBTITLE}
          onDismiss={closeTotals}
          actions={<Button mode="text" label="Close" onPress={closeTotals} />}
        >
          <RequestTotals day={chosenDay} />
        </Dialog>
      )}
      {transitions.dialogs}
    </AdminHome>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  filters: { flexGrow: 0, flexShrink: 0 },
  stateFilter: { justifyContent: 'center', marginLeft: 16, marginRight: -8 },
  totals: { flexGrow: 0, width: 360, borderLeftWidth: 1 },
});
