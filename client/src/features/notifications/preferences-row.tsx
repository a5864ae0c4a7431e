import {
  type NotificationPreferences,
  notificationPreferencesSchema,
  type WorkKind,
  workKindSchema,
} from '@lesson-tracker/domain/schemas/notifications';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Checkbox } from '../../ui/choices';
import { FormDialog } from '../../ui/form/containers';
import { FieldFrame } from '../../ui/form/field-frame';
import { getFieldError, useForm } from '../../ui/form/use-form';
import { ListRow } from '../../ui/panel';
import { QueryView } from '../../ui/states';
import { useSuggestionsQuery } from '../classes/suggestions-query';
import { usePreferencesQuery, useUpdatePreferencesMutation } from './queries';

const TITLE = 'Notify me about';
const KIND_LABELS: Record<WorkKind, string> = {
  plans: 'Plans',
  resources: 'Resource requests',
  evidence: 'Evidence',
  missed_lessons: 'Classes not taught',
  members: 'New members',
};

interface CheckboxListProps<Value extends string> {
  options: Value[];
  values: Value[];
  getLabel?: (value: Value) => string;
  onChange: (values: Value[]) => unknown;
}

function CheckboxList<Value extends string>({
  options,
  values,
  getLabel = String,
  onChange,
}: CheckboxListProps<Value>): ReactNode {
  return (
    <View>
      {options.map((option) => (
        <Checkbox
          key={option}
          label={getLabel(option)}
          isChecked={values.includes(option)}
          onChange={(isChecked) =>
            onChange(options.filter((value) => (value === option ? isChecked : values.includes(value))))
          }
        />
      ))}
    </View>
  );
}

function PreferencesDialog({
  preferences,
  onDismiss,
}: {
  preferences: NotificationPreferences;
  onDismiss: () => void;
}): ReactNode {
  const suggestionsQuery = useSuggestionsQuery();
  const { mutateAsync } = useUpdatePreferencesMutation();
  const form = useForm({
    initialValues: preferences,
    schema: notificationPreferencesSchema,
    onSubmit: (body) => mutateAsync({ body }).then(onDismiss),
  });
  const { kinds, subjects } = form.values;
  return (
    <FormDialog title={TITLE} form={form} submitLabel="Save" onDismiss={onDismiss}>
      <FieldFrame label="Kinds of work" hint="The queues on Home still show everything.">
        <CheckboxList
          options={workKindSchema.options}
          values={kinds}
          getLabel={(kind) => KIND_LABELS[kind]}
          onChange={(values) => form.setFieldValue('kinds', values)}
        />
      </FieldFrame>
      <FieldFrame
        label="Subjects"
        error={getFieldError(form, 'subjects')}
        footer={
          subjects && (
            <QueryView query={suggestionsQuery}>
              {(suggestions) => (
                <CheckboxList
                  options={[...new Set([...suggestions.subjects, ...(preferences.subjects ?? [])])]}
                  values={subjects}
                  onChange={(values) => form.setFieldValue('subjects', values)}
                />
              )}
            </QueryView>
          )
        }
      >
        <Checkbox
          label="All subjects"
          isChecked={subjects === null}
          onChange={(isChecked) => void form.setFieldValue('subjects', isChecked ? null : [])}
        />
      </FieldFrame>
    </FormDialog>
  );
}

function describePreferences({ kinds, subjects }: NotificationPreferences): string {
  if (kinds.length === 0) return 'Only your own classes and queries';
  const hasAllKinds = workKindSchema.options.every((kind) => kinds.includes(kind));
  const kindText = hasAllKinds ? 'All work' : kinds.map((kind) => KIND_LABELS[kind]).join(', ');
  return `${kindText} · ${subjects?.join(', ') ?? 'All subjects'}`;
}

/** An administrator's choice of subjects and kinds of work. */
export function PreferencesRow(): ReactNode {
  const { data: preferences, isFetching } = usePreferencesQuery();
  const [isOpen, setIsOpen] = useState(false);
  if (preferences === undefined)
    return <ListRow title={TITLE} description={isFetching ? 'Loading…' : 'Needs a connection'} />;
  return (
    <>
      <ListRow title={TITLE} description={describePreferences(preferences)} onPress={() => setIsOpen(true)} />
      {isOpen && <PreferencesDialog preferences={preferences} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
