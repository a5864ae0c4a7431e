import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '../../ui/form/containers';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/status';
import { Heading } from '../../ui/text';
import { ClassLoader } from '../classes/class-loader';
import { formatClassName, formatClassTime } from '../classes/format';
import { useClassDetailQuery } from '../classes/queries';
import { CheckPanel, CheckSummary } from './check-fields';
import { useCheckForm } from './use-check-form';
import { useResourceRefusal } from './use-resource-refusal';

const TITLE = 'Resource Check';

function ResourceCheckForm({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const continuesToEvidence = useLocalSearchParams<{ next?: string }>().next === 'evidence';
  const classQuery = useClassDetailQuery(classDetail.id);
  async function openEvidenceUpload(): Promise<void> {
    // With a cached `NotDone`, Evidence Upload would ask for the check again.
    await classQuery.refetch({ cancelRefetch: false });
    router.replace(`/classes/${classDetail.id}/evidence`);
  }
  const form = useCheckForm([classDetail], continuesToEvidence ? openEvidenceUpload : navigateBack);
  return (
    <FormScreen
      title={TITLE}
      subtitle={`${formatClassName(classDetail)} · ${formatClassTime(classDetail)}`}
      form={form}
      submitLabel="Submit"
      disabledReason={useResourceRefusal(classDetail)}
    >
      {continuesToEvidence && (
        <Notice tone="info" message="Confirm the resources first. Your photos come next." />
      )}
      <CheckSummary form={form} />
      <CheckPanel form={form} classDetail={classDetail} header={<Heading>Needed for this class</Heading>} />
    </FormScreen>
  );
}

export function ResourceCheckScreen(): ReactNode {
  return (
    <ClassLoader title={TITLE}>
      {(classDetail) => <ResourceCheckForm classDetail={classDetail} />}
    </ClassLoader>
  );
}
