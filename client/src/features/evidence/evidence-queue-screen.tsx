import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, useAppTheme, useIsWide } from '../../ui/theme';
import { AdminHome } from '../shell/admin-home';
import { EvidenceGrid } from './evidence-grid';
import { EvidenceReview } from './evidence-review';
import { useEvidencePrefetch, useWaitingEvidenceQuery } from './queries';

export function EvidenceQueueScreen(): ReactNode {
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const query = useWaitingEvidenceQuery();
  const items = query.data ?? [];
  const classIds = items.map(({ id }) => id);
  // State keeps the class that opened by default, so that a live update cannot replace it before a decision.
  const [defaultClassId, setDefaultClassId] = useState<string>();
  const openClassId =
    useLocalSearchParams<{ classId?: string }>().classId ?? (isWide ? defaultClassId : undefined);
  if (isWide && openClassId === undefined && classIds.length > 0) setDefaultClassId(classIds[0]);

  const openIndex = items.findIndex(({ id }) => id === openClassId);
  const [previousItem, nextItem] = [items[openIndex - 1], items[openIndex + 1]];
  useEvidencePrefetch(openClassId === undefined ? undefined : nextItem);

  function openClass(classId: string, view?: string): void {
    if (isWide || openClassId !== undefined) router.setParams({ classId, view });
    else router.push({ pathname: '/admin/evidence', params: { classId, view } });
  }

  function openNextClass(reviewedClassIds: string[]): void {
    if (openClassId === undefined || !reviewedClassIds.includes(openClassId)) return;
    const candidateIds = [...classIds.slice(openIndex + 1), ...classIds];
    const classId = candidateIds.find((id) => !reviewedClassIds.includes(id));
    setDefaultClassId(classId);
    if (classId === undefined && !isWide && router.canGoBack()) router.back();
    else router.setParams({ classId, view: undefined });
  }

  const review = openClassId !== undefined && (
    <EvidenceReview
      key={openClassId}
      classId={openClassId}
      onReviewed={() => openNextClass([openClassId])}
      onOpenNext={nextItem && (() => openClass(nextItem.id))}
      onOpenPrevious={previousItem && (() => openClass(previousItem.id))}
    />
  );
  if (review && !isWide) return review;
  return (
    <AdminHome tab="evidence">
      <View style={styles.columns}>
        <EvidenceGrid query={query} openClassId={openClassId} onOpen={openClass} onAccepted={openNextClass} />
        {review && (
          <View
            role="region"
            aria-label="Evidence Review"
            style={[layout.fill, styles.review, { borderColor: colors.outlineVariant }]}
          >
            {review}
          </View>
        )}
      </View>
    </AdminHome>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  review: { borderLeftWidth: 1 },
});
