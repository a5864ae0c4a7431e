import type { WaitingEvidence } from '@lesson-tracker/domain/schemas/evidence-queue';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { getUserMessage } from '../../data/errors';
import { useDependencies } from '../../dependencies';
import { OnlineButton } from '../../ui/button';
import { Checkbox } from '../../ui/choices';
import { PagedList } from '../../ui/paged-list';
import { BulkFailureDialog, type BulkReport, SelectionBar, useSelection } from '../../ui/selection';
import { EmptyState } from '../../ui/states';
import { layout, useAppTheme } from '../../ui/theme';
import { formatClassCount } from '../classes/format';
import { QueueFilterBar, useQueueFilter } from '../classes/queue-filter';
import { useOpenRowScroll } from '../plans/use-open-row-scroll';
import { EvidenceTile, formatEvidenceLabel } from './evidence-tile';
import { useReviewEvidenceMutation } from './queries';

const TWO_COLUMN_MIN_WINDOW_WIDTH = 1360;

interface EvidenceGridProps {
  query: UseInfiniteQueryResult<WaitingEvidence[]>;
  openClassId: string | undefined;
  onOpen: (classId: string, view?: string) => void;
  onAccepted: (classIds: string[]) => void;
}

export function EvidenceGrid({ query, openClassId, onOpen, onAccepted }: EvidenceGridProps): ReactNode {
  const { colors } = useAppTheme();
  const { toaster } = useDependencies();
  const columnCount = useWindowDimensions().width >= TWO_COLUMN_MIN_WINDOW_WIDTH ? 2 : 1;
  const isFiltered = useQueueFilter().isActive;
  const mutation = useReviewEvidenceMutation();
  const items = query.data ?? [];
  // The selection holds submission ids, so photos that arrive later are never part of it.
  const submissionIds = items.map((item) => item.evidenceSubmissionId);
  const selection = useSelection(submissionIds);
  const [report, setReport] = useState<BulkReport>();
  const { listProps, skipScroll } = useOpenRowScroll<WaitingEvidence>(
    openClassId,
    Math.floor(items.findIndex(({ id }) => id === openClassId) / columnCount),
  );

  async function acceptSelected(): Promise<void> {
    const result = await mutation.reviewEvidence({
      evidenceSubmissionIds: [...selection.selectedIds],
      decision: 'accept',
      note: null,
    });
    const acceptedItems = items.filter((item) => result.appliedIds.includes(item.evidenceSubmissionId));
    onAccepted(acceptedItems.map(({ id }) => id));
    const labelsById = new Map(items.map((item) => [item.evidenceSubmissionId, formatEvidenceLabel(item)]));
    if (result.failures.length > 0) setReport({ ...result, labelsById });
    else toaster.showSuccess(`${formatClassCount(acceptedItems.length)} accepted`);
  }

  return (
    <View style={[layout.fill, { backgroundColor: colors.surface }]}>
      <QueueFilterBar />
      <Divider />
      <PagedList
        key={columnCount}
        numColumns={columnCount}
        query={query}
        {...listProps}
        ListHeaderComponent={
          items.length > 0 ? (
            <View style={[styles.listHeader, { backgroundColor: colors.background }]}>
              <Checkbox
                label={query.hasNextPage ? `Select first ${items.length}` : 'Select all'}
                isChecked={selection.selectedIds.size === items.length}
                onChange={(isChecked) => selection.setSelected(submissionIds, isChecked)}
              />
            </View>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="image-check-outline"
            title="Nothing waiting."
            hint={
              isFiltered
                ? 'Change the filters to see other classes.'
                : 'Photos that teachers send after class appear here.'
            }
          />
        }
        renderItem={({ item }) => (
          <EvidenceTile
            item={item}
            isOpen={item.id === openClassId}
            selection={selection}
            onOpen={(view) => {
              skipScroll(item.id);
              onOpen(item.id, view);
            }}
            style={{ width: `${100 / columnCount}%` }}
          />
        )}
      />
      <SelectionBar selection={selection}>
        <OnlineButton
          mode="contained"
          label="Accept selected"
          isPending={mutation.isPending}
          onPress={() => acceptSelected().catch((error: unknown) => toaster.showError(getUserMessage(error)))}
        />
      </SelectionBar>
      {report && <BulkFailureDialog report={report} onDismiss={() => setReport(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingHorizontal: 4 } });
