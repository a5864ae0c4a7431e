import type {
  ImportAnswers,
  ImportOutcome,
  ImportPreview,
  ImportProblem,
  ImportStep,
  TimetableImport,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getUserMessage } from '../../../data/errors';
import { formatCount } from '../../../ui/format';
import { ListRow, RowPanel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Notice } from '../../../ui/status';
import { SecondaryText } from '../../../ui/text';
import { ExpandableList } from '../expandable-list';
import { useSaveAnswersMutation } from '../queries';
import { ConflictList } from './conflict-list';
import { CountSummary } from './count-summary';
import { IMPORT_TITLE, StepButtons, StepIntroduction } from './step-screen';
import { STEPS } from './steps';
import { WeekGrid } from './week-grid';

interface PreviewScreenProps {
  timetableImport: TimetableImport;
  preview: ImportPreview;
  outcome: ImportOutcome;
  onEditStep: (step: ImportStep) => void;
  onChooseFile: () => void;
  onConfirm: () => Promise<void>;
}

function TruncationNote({ listedCount, totalCount }: { listedCount: number; totalCount: number }): ReactNode {
  return (
    listedCount < totalCount && (
      <SecondaryText>{`The first ${listedCount.toLocaleString()} are listed.`}</SecondaryText>
    )
  );
}

function ProblemSection({
  noun,
  problems,
  totalCount,
}: {
  noun: string;
  problems: ImportProblem[];
  totalCount: number;
}): ReactNode {
  if (totalCount === 0) return null;
  return (
    <Section title={formatCount(totalCount, noun)}>
      <ExpandableList
        items={problems}
        initialCount={3}
        renderItem={({ row, value, message }, index) => (
          <ListRow
            key={index}
            title={[row !== null && `Row ${row}`, value].filter(Boolean).join(': ')}
            description={message}
          />
        )}
      />
      <TruncationNote listedCount={problems.length} totalCount={totalCount} />
    </Section>
  );
}

export function PreviewScreen({
  timetableImport,
  preview,
  outcome,
  onEditStep,
  onChooseFile,
  onConfirm,
}: PreviewScreenProps): ReactNode {
  const { id, fileName, errorMessage } = timetableImport;
  const { counts, conflicts, conflictCount, excludedSlotCount } = outcome;
  // The scope sends quick successive choices one after another.
  const resolution = useMutation({ mutationFn: useSaveAnswersMutation(id), scope: { id } });
  const confirmation = useMutation({ mutationFn: onConfirm });
  const answers: ImportAnswers = { ...preview.answers, ...(resolution.isPending && resolution.variables) };
  const error = resolution.error ?? confirmation.error;
  const hasChanges =
    counts.createdCount + counts.changedCount + counts.removedCount + counts.holidayCount > 0;
  return (
    <Screen
      title={IMPORT_TITLE}
      subtitle={fileName}
      maxWidth={1000}
      errorMessage={error ? getUserMessage(error) : undefined}
      footer={
        <StepButtons
          secondary={{ label: 'Other file', onPress: onChooseFile }}
          primary={{
            label: 'Import',
            isPending: resolution.isPending || confirmation.isPending,
            onPress: confirmation.mutate,
          }}
        />
      }
    >
      {errorMessage !== null && <Notice tone="danger" message={`Nothing was imported. ${errorMessage}`} />}
      <StepIntroduction
        heading="Check and import"
        hint={`${STEPS.term.summarizeAnswer(preview)}. Nothing changes until you press Import.`}
      />
      {!hasChanges && <Notice tone="info" message="This timetable changes nothing in the schedule." />}
      <CountSummary counts={counts} excludedSlotCount={excludedSlotCount} />
      {conflictCount > 0 && (
        <Section title={formatCount(conflictCount, 'conflict')}>
          <ConflictList conflicts={conflicts} answers={answers} onChange={resolution.mutate} />
          <TruncationNote listedCount={conflicts.length} totalCount={conflictCount} />
        </Section>
      )}
      <ProblemSection noun="problem" problems={outcome.problems} totalCount={outcome.problemCount} />
      {outcome.lessons.length > 0 && (
        <Section title="Each teacher's week">
          <WeekGrid lessons={outcome.lessons} isoWeekdays={outcome.isoWeekdays} />
        </Section>
      )}
      <Section title="Your answers">
        <RowPanel>
          {preview.steps.map(({ name }) => (
            <ListRow
              key={name}
              title={STEPS[name].label}
              description={STEPS[name].summarizeAnswer(preview)}
              onPress={() => onEditStep(name)}
            />
          ))}
        </RowPanel>
      </Section>
      <ProblemSection noun="long name" problems={outcome.shortenings} totalCount={outcome.shorteningCount} />
    </Screen>
  );
}
