import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '../../../ui/button';
import { DateTimeField, DateTimeInput } from '../../../ui/form/date-time-field';
import { SelectField } from '../../../ui/form/select-field';
import { TextField } from '../../../ui/form/text-field';
import { type Form, getFieldError } from '../../../ui/form/use-form';
import { Icon } from '../../../ui/icon';
import { CORNER_RADIUS, layout, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useStaffQuery } from '../../schools/queries';
import { createStaffOption } from '../staffing/staff-options';
import { useSuggestionsQuery } from '../suggestions-query';
import { appendResource, type ClassValues, shiftEndTime } from './values';

type ClassForm = Form & {
  values: ClassValues;
  setValues: (update: <Values extends ClassValues>(values: Values) => Values) => unknown;
};

function ResourceListField({
  form,
  suggestions = [],
}: {
  form: ClassForm;
  suggestions?: string[];
}): ReactNode {
  const { colors } = useAppTheme();
  const { requiredResources: names, resourceText } = form.values;
  const errorPaths = [
    'requiredResources',
    ...[...names, resourceText].map((_name, index) => `requiredResources.${index}`),
  ];

  function addResource(text: string): void {
    form.setValues((values) => ({
      ...values,
      requiredResources: appendResource(names, text),
      resourceText: '',
    }));
  }

  return (
    <View style={layout.tightStack}>
      <TextField
        form={form}
        name="resourceText"
        label="Required resources"
        placeholder="Such as Projector"
        error={errorPaths.map((path) => getFieldError(form, path)).find(Boolean)}
        suggestions={suggestions.filter((name) => !names.includes(name))}
        onSelectSuggestion={addResource}
        blurOnSubmit={false}
        {...(resourceText !== '' && { onSubmitEditing: () => addResource(resourceText) })}
      />
      <View style={layout.wrappingRow}>
        {names.map((name) => (
          <Touchable
            key={name}
            aria-label={`Remove ${name}`}
            onPress={() =>
              form.setFieldValue(
                'requiredResources',
                names.filter((other) => other !== name),
              )
            }
            style={[layout.row, styles.resource, { backgroundColor: colors.primaryContainer }]}
          >
            <Text variant="labelLarge" style={styles.resourceName}>
              {name}
            </Text>
            <Icon name="close" size={18} />
          </Touchable>
        ))}
        {resourceText !== '' && (
          <Button icon="plus" label="Add item" onPress={() => addResource(resourceText)} />
        )}
      </View>
    </View>
  );
}

/** The fields of a new or edited class. `children` follow the time fields. */
export function ClassFormFields({ form, children }: { form: ClassForm; children?: ReactNode }): ReactNode {
  const suggestions = useSuggestionsQuery().data;
  const staff = useStaffQuery().data?.filter(
    ({ id, status }) => status !== 'former' || id === form.values.teacherId,
  );
  return (
    <>
      <SelectField
        form={form}
        name="teacherId"
        label="Teacher"
        options={staff?.map(createStaffOption) ?? []}
      />
      <TextField form={form} name="subject" label="Subject" suggestions={suggestions?.subjects} />
      <View style={styles.row}>
        <TextField
          form={form}
          name="group"
          label="Group"
          suggestions={suggestions?.groups}
          style={styles.field}
        />
        <TextField
          form={form}
          name="room"
          label="Room"
          placeholder="Optional"
          suggestions={suggestions?.rooms}
          style={styles.field}
        />
      </View>
      <View style={styles.row}>
        <DateTimeField form={form} name="date" mode="date" label="Date" style={styles.field} />
        <View style={[styles.row, styles.field, styles.times]}>
          <DateTimeInput
            mode="time"
            label="Start"
            value={form.values.startAt}
            error={getFieldError(form, 'startAt')}
            onChange={(startTime) =>
              form.setValues((values) => ({
                ...values,
                startAt: startTime,
                endAt: shiftEndTime(values, startTime),
              }))
            }
            style={styles.field}
          />
          <DateTimeField form={form} name="endAt" mode="time" label="End" style={styles.field} />
        </View>
      </View>
      {children}
      <ResourceListField form={form} suggestions={suggestions?.resources} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 16 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 136, minWidth: 0 },
  times: { flexBasis: 296 },
  resource: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADIUS,
  },
  resourceName: { flexShrink: 1 },
});
