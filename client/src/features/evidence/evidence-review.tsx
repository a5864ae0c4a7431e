import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { ListRow } from '../../ui/panel';
import { QueryView } from '../../ui/states';
import { layout, useAppTheme } from '../../ui/theme';
import { formatClassName } from '../classes/format';
import { useClassDetailQuery } from '../classes/queries';
import { EvidenceBadge } from './evidence-badge';
import { formatTeacherAndTime } from './evidence-tile';
import { EvidenceGallery } from './gallery';
import { ReviewActions } from './review-actions';

/** Fills its parent. Give it `classId` as its key, since it remembers the submission that the reviewer saw. */
export function EvidenceReview({
  classId,
  onReviewed,
}: {
  classId: string;
  onReviewed: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <QueryView query={useClassDetailQuery(classId)}>
      {(classDetail) => (
        <View style={[layout.fill, { backgroundColor: colors.surface }]}>
          <ListRow
            title={formatClassName(classDetail)}
            description={formatTeacherAndTime(classDetail)}
            trailing={
              <View>
                <EvidenceBadge classSession={classDetail} />
              </View>
            }
            onPress={() => router.push(`/classes/${classId}`)}
          />
          <Divider />
          <EvidenceGallery classDetail={classDetail} />
          {classDetail.latestEvidenceSubmissionId !== null && (
            <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
              <ReviewActions
                classDetail={classDetail}
                latestSubmissionId={classDetail.latestEvidenceSubmissionId}
                onReviewed={onReviewed}
              />
            </View>
          )}
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 16, paddingVertical: 8, borderTopWidth: 1 },
});
