import { importAnswersSchema } from '@lesson-tracker/domain/schemas/timetable-imports';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../../ui/choices';
import { TextInput } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { formatCount } from '../../../ui/format';
import { Panel } from '../../../ui/panel';
import { SecondaryText } from '../../../ui/text';
import { type StepProps, StepScreen } from './step-screen';

const MIN_SEARCHABLE_COUNT = 16;
const MAX_LISTED_COUNT = 300;

export function ExclusionsStep(step: StepProps): ReactNode {
  const { activities, answers } = step.preview;
  const [searchText, setSearchText] = useState('');
  const form = useForm({
    initialValues: {
      excludedNames: activities.filter(({ isExcluded }) => isExcluded).map(({ name }) => name),
    },
    schema: importAnswersSchema,
    createBody: ({ excludedNames }) => ({
      exclusions: {
        ...answers.exclusions,
        ...Object.fromEntries(activities.map(({ name }) => [name, excludedNames.includes(name)])),
      },
    }),
    onSubmit: step.onSubmit,
  });
  const { excludedNames } = form.values;
  const matches = activities
    .filter(({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase()))
    .sort((first, second) => Number(second.isExcluded) - Number(first.isExcluded));
  const setIncluded = (name: string, isIncluded: boolean): void =>
    void form.setValues({
      excludedNames: isIncluded ? excludedNames.filter((other) => other !== name) : [...excludedNames, name],
    });
  return (
    <StepScreen
      step={step}
      form={form}
      heading="Which of these are lessons?"
      hint="Untick breaks, duties and meetings, so that nobody is asked for a plan for them."
    >
      {activities.length >= MIN_SEARCHABLE_COUNT && (
        <TextInput label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <SecondaryText>Nothing in the file matches.</SecondaryText>
      ) : (
        <Panel style={styles.activities}>
          {matches.slice(0, MAX_LISTED_COUNT).map(({ name, slotCount }) => (
            <View key={name} style={styles.activity}>
              <Checkbox
                label={name}
                description={formatCount(slotCount, 'period')}
                isChecked={!excludedNames.includes(name)}
                onChange={(isChecked) => setIncluded(name, isChecked)}
              />
            </View>
          ))}
        </Panel>
      )}
      {matches.length > MAX_LISTED_COUNT && <SecondaryText>Search to see the rest.</SecondaryText>}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  activities: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  activity: { width: '33.3%', minWidth: 250 },
});
