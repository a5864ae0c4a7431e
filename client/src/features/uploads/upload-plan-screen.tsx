import { isImageMimeType } from '@lesson-tracker/domain/rules/files';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { MAX_PLAN_PAGE_COUNT } from '@lesson-tracker/domain/schemas/plans';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useMember } from '../../data/session-context';
import type { UploadEntry } from '../../data/upload-queue/upload-entry';
import type { UploadQueue } from '../../data/upload-queue/upload-queue';
import { useNow } from '../../data/use-now';
import { IconButton } from '../../ui/button';
import { formatFileSize } from '../../ui/format';
import { ListRow, Panel, RowPanel } from '../../ui/panel';
import { useConfirm } from '../../ui/prompt';
import { Notice } from '../../ui/status';
import { ClassLoader } from '../classes/class-loader';
import { formatClassCount } from '../classes/format';
import { AddPhotoButtons, DraftNotice } from './draft-controls';
import { getDraftRefusal } from './draft-refusal';
import { EarlierPlanDialog } from './earlier-plan-dialog';
import { formatFiles } from './format';
import { OtherClasses } from './other-classes';
import { PlanPages } from './plan-pages';
import { useOwnWeekQuery, usePlanDocumentsQuery, useQueriedClassIds } from './queries';
import { useQueueChange } from './queue-context';
import { UploadForm } from './upload-form';
import { type Draft, useDraft } from './use-draft';

const TITLE = 'Upload Plan';

function PlanSources({ draft, onReuse }: { draft: Draft; onReuse: (documentId: string) => void }): ReactNode {
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  return (
    <>
      <RowPanel>
        <ListRow
          icon="file-document-outline"
          title="Choose file"
          description="PDF or DOCX, up to 20 MB"
          onPress={draft.pickDocuments}
        />
        <ListRow
          icon="camera-outline"
          title="Take photo"
          description={`Up to ${MAX_PLAN_PAGE_COUNT} handwritten pages`}
          onPress={draft.takePhoto}
        />
        <ListRow
          icon="image-multiple-outline"
          title="Gallery"
          description="Pages you already photographed"
          onPress={draft.pickPhotos}
        />
        <ListRow
          icon="history"
          title="Reuse an earlier plan"
          description="No need to upload it again"
          onPress={() => setIsChoosingPlan(true)}
        />
      </RowPanel>
      {isChoosingPlan && <EarlierPlanDialog onSelect={onReuse} onDismiss={() => setIsChoosingPlan(false)} />}
    </>
  );
}

function DocumentRow({
  title,
  description,
  onRemove,
}: {
  title: string;
  description: string;
  onRemove: () => unknown;
}): ReactNode {
  return (
    <Panel>
      <ListRow
        icon="file-document-outline"
        title={title}
        description={description}
        trailing={<IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />}
      />
    </Panel>
  );
}

function DraftContent({ draft, entry }: { draft: Draft; entry: UploadEntry }): ReactNode {
  const changeQueue = useQueueChange();
  const document = entry.files.find(({ mimeType }) => !isImageMimeType(mimeType));
  return (
    <>
      {document ? (
        <DocumentRow
          title={document.fileName}
          description={formatFileSize(document.sizeBytes)}
          onRemove={() => changeQueue((queue) => queue.removeDraftFile(entry.id, document.id))}
        />
      ) : (
        <PlanPages entry={entry} />
      )}
      <DraftNotice draft={draft} />
      {!document && <AddPhotoButtons draft={draft} />}
    </>
  );
}

function PlanForm({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const member = useMember();
  const now = useNow();
  const confirmAction = useConfirm();
  const draft = useDraft({ purpose: 'plan', classSession: classDetail });
  const [documentId, setDocumentId] = useState(useLocalSearchParams<{ documentId?: string }>().documentId);
  const documentFiles = usePlanDocumentsQuery().data?.find(({ id }) => id === documentId)?.files;
  const documentTitle = documentFiles ? formatFiles(documentFiles, 'plan') : 'The plan that you chose';
  const [editedSelection, setEditedSelection] = useState<string[]>();
  const queriedIds = useQueriedClassIds(classDetail);
  // A draft has several classes only when it was reopened after a refusal.
  const draftIds = draft.entry?.classes.map(({ id }) => id) ?? [];
  const selectedIds = editedSelection ?? (draftIds.length > 1 ? draftIds : queriedIds);
  const candidates = (useOwnWeekQuery(classDetail.startAt).data ?? []).filter(
    (candidate) =>
      candidate.id !== classDetail.id && getDraftRefusal(member, candidate, 'plan', now) === null,
  );
  const otherClasses = candidates.filter(({ id }) => selectedIds.includes(id));
  const openQuery =
    classDetail.planStatus === 'Query' &&
    classDetail.feedbackMessages.findLast(({ kind }) => kind === 'query');
  const hasPlan = Boolean(documentId || draft.entry);

  async function confirmReplacement(): Promise<boolean> {
    const approvedCount = [classDetail, ...otherClasses].filter(
      ({ planStatus }) => planStatus === 'Approved',
    ).length;
    return (
      approvedCount === 0 ||
      confirmAction({
        title: 'Replace the approved plan?',
        message: `${formatClassCount(approvedCount)} will go from Approved back to Submitted and need a new review.`,
        confirmLabel: 'Replace plan',
      })
    );
  }

  async function submitPlan(queue: UploadQueue): Promise<string | undefined> {
    if (!(await confirmReplacement())) return undefined;
    if (documentId)
      return queue.submitDocument([classDetail, ...otherClasses], { id: documentId, title: documentTitle });
    if (draft.entry) await queue.submitDraft(draft.entry.id, otherClasses);
    return draft.entry?.id;
  }

  function renderPlan(): ReactNode {
    if (documentId)
      return (
        <DocumentRow
          title={documentTitle}
          description="Earlier plan, nothing to upload"
          onRemove={() => setDocumentId(undefined)}
        />
      );
    if (draft.entry) return <DraftContent draft={draft} entry={draft.entry} />;
    return (
      <>
        <DraftNotice draft={draft} />
        {!draft.isAdding && <PlanSources draft={draft} onReuse={setDocumentId} />}
      </>
    );
  }

  return (
    <UploadForm
      title={TITLE}
      classSession={classDetail}
      purpose="plan"
      submitLabel={
        hasPlan && otherClasses.length > 0
          ? `Submit plan for ${formatClassCount(otherClasses.length + 1)}`
          : 'Submit plan'
      }
      disabledReason={hasPlan && !draft.isAdding ? null : 'Add your plan first'}
      onSubmit={submitPlan}
      onDropFiles={(files) => {
        setDocumentId(undefined);
        return draft.addFiles(files);
      }}
    >
      {openQuery && (
        <Notice
          tone="warning"
          icon="comment-question-outline"
          message={`${openQuery.authorName}: ${openQuery.text}`}
        />
      )}
      {renderPlan()}
      {hasPlan && (
        <OtherClasses
          classSession={classDetail}
          candidates={candidates}
          selectedIds={selectedIds}
          onChange={setEditedSelection}
        />
      )}
    </UploadForm>
  );
}

export function UploadPlanScreen(): ReactNode {
  return <ClassLoader title={TITLE}>{(classDetail) => <PlanForm classDetail={classDetail} />}</ClassLoader>;
}
