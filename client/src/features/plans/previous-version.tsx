import type { WaitingClass } from '@lesson-tracker/domain/schemas/plans';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterButton } from '../../ui/choices';
import { formatDayAndTime } from '../../ui/format';
import { QueryView } from '../../ui/states';
import { Heading, SecondaryText } from '../../ui/text';
import { layout, useAppTheme } from '../../ui/theme';
import { useClassDetailQuery } from '../classes/queries';
import { FileViewer } from '../files/file-viewer';
import { FeedbackThread } from './feedback-thread';

interface PreviousVersionProps {
  initialClass: WaitingClass;
  /** The classes that have an earlier version; it can be a different document in each. */
  revisedClasses: WaitingClass[];
}

/** Shows the version that was last reviewed, or else the one before the waiting version, with its feedback. */
export function PreviousVersion({ initialClass, revisedClasses }: PreviousVersionProps): ReactNode {
  const { colors } = useAppTheme();
  const [classId, setClassId] = useState(initialClass.id);
  const waitingClass = revisedClasses.find(({ id }) => id === classId) ?? initialClass;
  const documentIds = revisedClasses.map(({ previousDocumentId }) => previousDocumentId);
  const classOptions = revisedClasses
    .filter(({ previousDocumentId }, index) => documentIds.indexOf(previousDocumentId) === index)
    .map(({ id, group, startAt }) => ({
      value: id,
      label: `${formatDayAndTime(startAt)} · ${group}`,
    }));

  return (
    <QueryView query={useClassDetailQuery(classId)}>
      {({ planVersions, feedbackMessages }) => {
        const earlierVersions = planVersions.filter(({ version }) => version < waitingClass.version);
        const planVersion =
          earlierVersions.findLast(({ id }) =>
            feedbackMessages.some(({ planVersionId }) => planVersionId === id),
          ) ?? earlierVersions.at(-1);
        if (planVersion === undefined) return null;
        const messages = feedbackMessages.filter(({ planVersionId }) => planVersionId === planVersion.id);
        return (
          <>
            <ScrollView
              tabIndex={0}
              style={[
                styles.feedback,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
              ]}
              contentContainerStyle={styles.feedbackContent}
            >
              <View style={[layout.wrappingRow, styles.title]}>
                <Heading>{`Previous: version ${planVersion.version}`}</Heading>
                {classOptions.length > 1 && (
                  <FilterButton label="Class" options={classOptions} value={classId} onChange={setClassId} />
                )}
              </View>
              <FeedbackThread messages={messages} versions={planVersions} />
              {messages.length === 0 && (
                <SecondaryText>It was replaced before anyone reviewed it.</SecondaryText>
              )}
            </ScrollView>
            <FileViewer key={planVersion.documentId} files={planVersion.files} />
          </>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  feedback: { flexGrow: 0, maxHeight: '40%', borderBottomWidth: 1 },
  feedbackContent: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  title: { justifyContent: 'space-between' },
});
