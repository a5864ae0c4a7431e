import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choices';
import { RowPanel } from '../../ui/panel';
import { Heading, SecondaryText } from '../../ui/text';
import { layout, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { formatClassName, formatClassTime, joinDetails } from '../classes/format';

interface SelectionProps {
  candidates: ClassSession[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function ClassGroup({
  title,
  candidates,
  selectedIds,
  onChange,
}: SelectionProps & { title: string }): ReactNode {
  if (candidates.length === 0) return null;
  const candidateIds = candidates.map(({ id }) => id);
  const areAllSelected = candidateIds.every((id) => selectedIds.includes(id));
  const toggleLabel = areAllSelected ? 'Clear' : 'Select all';
  const setSelected = (ids: string[], isSelected: boolean): void =>
    onChange([...selectedIds.filter((id) => !ids.includes(id)), ...(isSelected ? ids : [])]);
  return (
    <View>
      <View style={[layout.row, { minHeight: TOUCH_TARGET_SIZE }]}>
        <SecondaryText variant="labelLarge" style={layout.fill}>
          {title}
        </SecondaryText>
        {candidates.length > 1 && (
          <Button
            mode="text"
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel}: ${title}`}
            onPress={() => setSelected(candidateIds, !areAllSelected)}
          />
        )}
      </View>
      <RowPanel>
        {candidates.map((candidate) => (
          <Checkbox
            key={candidate.id}
            label={formatClassTime(candidate)}
            description={joinDetails(
              formatClassName(candidate) !== title && formatClassName(candidate),
              candidate.planStatus,
            )}
            isChecked={selectedIds.includes(candidate.id)}
            onChange={(isChecked) => setSelected([candidate.id], isChecked)}
          />
        ))}
      </RowPanel>
    </View>
  );
}

/** Offers the week's other classes, starting with those of the subject and group of `classSession`. */
export function OtherClasses({
  classSession,
  candidates,
  ...selection
}: SelectionProps & { classSession: ClassSession }): ReactNode {
  const [showsOtherSubjects, setShowsOtherSubjects] = useState(false);
  if (candidates.length === 0) return null;
  const sameSubjectClasses = candidates.filter(({ subject }) => subject === classSession.subject);
  const otherSubjectClasses = candidates.filter(({ subject }) => subject !== classSession.subject);
  if (!showsOtherSubjects && otherSubjectClasses.some(({ id }) => selection.selectedIds.includes(id)))
    setShowsOtherSubjects(true);
  return (
    <View>
      <Heading>Use it for more classes that week</Heading>
      <ClassGroup
        title={formatClassName(classSession)}
        candidates={sameSubjectClasses.filter(({ group }) => group === classSession.group)}
        {...selection}
      />
      <ClassGroup
        title={`${classSession.subject}, other groups`}
        candidates={sameSubjectClasses.filter(({ group }) => group !== classSession.group)}
        {...selection}
      />
      {showsOtherSubjects || sameSubjectClasses.length === 0 ? (
        <ClassGroup title="Other subjects" candidates={otherSubjectClasses} {...selection} />
      ) : (
        otherSubjectClasses.length > 0 && (
          <Button
            mode="text"
            icon="chevron-down"
            label="Show other subjects"
            onPress={() => setShowsOtherSubjects(true)}
          />
        )
      )}
    </View>
  );
}
