import type { TimetableImport } from '@lesson-tracker/domain/schemas/timetable-imports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { formatDayAndTime } from '../../../ui/format';
import { ListRow, RowPanel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { SecondaryText } from '../../../ui/text';
import { CountSummary } from './count-summary';
import { IMPORT_TITLE, StepButtons, StepIntroduction } from './step-screen';

export function ProgressScreen({ fileName, progressPercent }: TimetableImport): ReactNode {
  return (
    <Screen title={IMPORT_TITLE} subtitle={fileName}>
      <StepIntroduction
        heading="Importing…"
        hint="You can leave this page. The classes appear together when it has finished."
      />
      <View>
        <ProgressBar aria-label="Import progress" progress={progressPercent / 100} style={styles.progress} />
      </View>
      <SecondaryText role="status">{`${progressPercent}% done`}</SecondaryText>
    </Screen>
  );
}

interface ResultScreenProps {
  timetableImport: TimetableImport;
  onChooseFile: () => void;
  onReopen: () => void;
}

export function ResultScreen({
  timetableImport: { fileName, updatedAt, counts },
  onChooseFile,
  onReopen,
}: ResultScreenProps): ReactNode {
  return (
    <Screen
      title={IMPORT_TITLE}
      footer={
        <StepButtons
          secondary={{ label: 'Import a new file', onPress: onChooseFile }}
          primary={{ label: 'Open schedule', onPress: () => router.push('/admin/schedule') }}
        />
      }
    >
      <StepIntroduction heading="Timetable imported" hint={`${fileName} · ${formatDayAndTime(updatedAt)}`} />
      {counts && <CountSummary counts={counts} />}
      <Section title="Next">
        <RowPanel>
          <ListRow
            icon="account-plus-outline"
            title="Invite teachers"
            description="Share the join code, and confirm each teacher who joins"
            onPress={() => router.push('/school/members')}
          />
          <ListRow
            icon="calendar-remove-outline"
            title="Add holidays"
            description="No plans are due on those days"
            onPress={() => router.push('/school/terms')}
          />
          <ListRow
            icon="file-refresh-outline"
            title="Use this file again"
            description="For another term, or to correct an answer"
            onPress={onReopen}
          />
        </RowPanel>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { height: 8, borderRadius: 4 } });
