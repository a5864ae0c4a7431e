import { MAX_SUBJECT_LENGTH } from '@lesson-tracker/domain/schemas/classes';
import { subjectAnswersSchema } from '@lesson-tracker/domain/schemas/timetable-imports';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { layout } from '../../../ui/theme';
import { useSuggestionsQuery } from '../../classes/suggestions-query';
import { ExpandableList } from '../expandable-list';
import { type StepProps, StepScreen } from './step-screen';

export function SubjectsStep(step: StepProps): ReactNode {
  const { teachers, answers } = step.preview;
  const names = teachers
    .filter(({ lacksSubject, assignment }) => lacksSubject && assignment !== 'excluded')
    .map(({ name }) => name);
  const savedSubjects = new Map(Object.entries(answers.subjects?.byTeacherName ?? {}));
  const form = useForm({
    initialValues: {
      defaultSubject: answers.subjects?.defaultSubject ?? 'Lesson',
      subjects: names.map((name) => savedSubjects.get(name) ?? ''),
    },
    schema: subjectAnswersSchema,
    createBody: ({ defaultSubject, subjects }) => ({
      defaultSubject,
      byTeacherName: Object.fromEntries([
        ...savedSubjects,
        ...names.map((name, index) => [name, subjects[index]] as const),
      ]),
    }),
    onSubmit: (subjects) => step.onSubmit({ subjects }),
  });
  const schoolSubjects = useSuggestionsQuery().data?.subjects ?? [];
  const suggestions = [...new Set([...form.values.subjects, ...schoolSubjects])].filter(Boolean);
  return (
    <StepScreen
      step={step}
      form={form}
      heading="What do they teach?"
      hint="The file gives no subject for these teachers' lessons. Fill in the ones you know."
    >
      <TextField form={form} name="defaultSubject" label="Subject for those left empty" />
      <ExpandableList
        items={names}
        initialCount={50}
        renderItem={(name, index) => (
          <View key={name} style={layout.padded}>
            <TextField
              form={form}
              name={`subjects.${index}`}
              label={name}
              maxLength={MAX_SUBJECT_LENGTH}
              suggestions={suggestions}
            />
          </View>
        )}
      />
    </StepScreen>
  );
}
