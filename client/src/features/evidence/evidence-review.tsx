import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView } from '../../ui/states';
import { formatClassName } from '../classes/format';
import { useClassDetailQuery } from '../classes/queries';
import { ReviewFrame } from '../plans/review-frame';
import { formatTeacherAndTime } from './evidence-tile';
import { EvidenceGallery } from './gallery';
import { ReviewActions, type ReviewNavigation } from './review-actions';

/** Give it `classId` as its key, since it remembers the submission that the reviewer saw. */
export function EvidenceReview({
  classId,
  ...navigation
}: ReviewNavigation & { classId: string }): ReactNode {
  const query = useClassDetailQuery(classId);
  const { data, isFetching } = query;
  return (
    <ReviewFrame
      title={data ? formatClassName(data) : 'Evidence Review'}
      subtitle={data && formatTeacherAndTime(data)}
      actions={[
        {
          icon: 'information-outline',
          label: 'Open class',
          onPress: () => router.push(`/classes/${classId}`),
        },
      ]}
      footer={
        data?.latestEvidenceSubmissionId && (
          <ReviewActions
            classDetail={data}
            latestSubmissionId={data.latestEvidenceSubmissionId}
            isFetching={isFetching}
            {...navigation}
          />
        )
      }
    >
      <QueryView query={query}>{(classDetail) => <EvidenceGallery classDetail={classDetail} />}</QueryView>
    </ReviewFrame>
  );
}
