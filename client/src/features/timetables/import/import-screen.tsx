import type {
  ImportPreview,
  ImportStep,
  TimetableImport,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/button';
import {
  useConfirmImportMutation,
  useCurrentImportQuery,
  useImportPreviewQuery,
  useSaveAnswersMutation,
} from '../queries';
import { FileScreen } from './file-screen';
import { PreviewScreen } from './preview-screen';
import { ProgressScreen, ResultScreen } from './status-screens';
import { PendingScreen } from './step-screen';
import { STEPS } from './steps';

interface DraftScreenProps {
  timetableImport: TimetableImport;
  onChooseFile: () => void;
  onStarted: () => Promise<void>;
}

function listOpenSteps({ steps }: ImportPreview, completedSteps: ImportStep[] = []): ImportStep[] {
  return steps
    .filter(({ name, isAnswered }) => !isAnswered || completedSteps.includes(name))
    .map(({ name }) => name);
}

/** Shows the first unanswered step, and then the preview. Answers are on the server, so a reload resumes. */
function DraftScreen({ timetableImport, onChooseFile, onStarted }: DraftScreenProps): ReactNode {
  const { id, fileName } = timetableImport;
  const previewQuery = useImportPreviewQuery(id);
  const saveAnswers = useSaveAnswersMutation(id);
  const confirmation = useConfirmImportMutation();
  const [revisitedStep, setRevisitedStep] = useState<ImportStep>();
  const [completedSteps, setCompletedSteps] = useState<ImportStep[]>([]);
  const preview = previewQuery.data;
  if (!preview)
    return (
      <PendingScreen
        query={previewQuery}
        footer={previewQuery.isError && <Button label="Other file" onPress={onChooseFile} />}
      />
    );

  async function confirmImport(revision: number): Promise<void> {
    await confirmation.mutateAsync({ params: { id }, body: { revision } }).catch((error: unknown) => {
      void previewQuery.refetch();
      throw error;
    });
    await onStarted();
  }

  if (preview.outcome && !revisitedStep) {
    return (
      <PreviewScreen
        timetableImport={timetableImport}
        preview={preview}
        outcome={preview.outcome}
        onEditStep={setRevisitedStep}
        onChooseFile={onChooseFile}
        onConfirm={() => confirmImport(preview.revision)}
      />
    );
  }
  const step = revisitedStep ?? listOpenSteps(preview)[0] ?? 'term';
  const askedSteps = listOpenSteps(preview, completedSteps);
  const stepIndex = askedSteps.indexOf(step);
  const previousStep = preview.outcome ? undefined : askedSteps[stepIndex - 1];
  // The later steps are unknown until lessons can be read.
  const stepTotal = preview.activities.length > 0 ? ` of ${askedSteps.length}` : '';
  const { Component } = STEPS[step];
  return (
    <Component
      preview={preview}
      subtitle={preview.outcome ? fileName : `Step ${stepIndex + 1}${stepTotal} · ${fileName}`}
      onBack={preview.outcome || previousStep ? () => setRevisitedStep(previousStep) : onChooseFile}
      onSubmit={async (answers) => {
        await saveAnswers(answers);
        setCompletedSteps([...completedSteps, step]);
        setRevisitedStep(undefined);
      }}
    />
  );
}

export function ImportScreen(): ReactNode {
  const importQuery = useCurrentImportQuery();
  const [requestedView, setRequestedView] = useState<'file' | 'draft'>();
  if (!importQuery.data) return <PendingScreen query={importQuery} />;
  const { timetableImport } = importQuery.data;
  const chooseFile = (): void => setRequestedView('file');

  async function showCurrentImport(): Promise<void> {
    await importQuery.refetch({ throwOnError: true });
    setRequestedView(undefined);
  }

  if (timetableImport?.state === 'running') return <ProgressScreen {...timetableImport} />;
  if (timetableImport === null || requestedView === 'file')
    return <FileScreen onFileRead={showCurrentImport} />;
  if (timetableImport.state === 'done' && requestedView !== 'draft') {
    return (
      <ResultScreen
        timetableImport={timetableImport}
        onChooseFile={chooseFile}
        onReopen={() => setRequestedView('draft')}
      />
    );
  }
  return (
    <DraftScreen
      key={timetableImport.id}
      timetableImport={timetableImport}
      onChooseFile={chooseFile}
      onStarted={showCurrentImport}
    />
  );
}
