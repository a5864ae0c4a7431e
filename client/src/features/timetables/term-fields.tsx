import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../ui/choices';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FieldFrame } from '../../ui/form/field-frame';
import { TextField } from '../../ui/form/text-field';
import { type Form, getFieldText } from '../../ui/form/use-form';

export const WEEK_TYPE_OPTIONS = [
  { value: 'A', label: 'Week A' },
  { value: 'B', label: 'Week B' },
] as const;

/** The fields `name`, `startDate` and `endDate` of a term or holiday. */
export function NameAndDateFields({ form, exampleName }: { form: Form; exampleName: string }): ReactNode {
  return (
    <>
      <TextField form={form} name="name" label="Name" hint={`For example, ${exampleName}`} />
      <View style={styles.dates}>
        <DateTimeField form={form} name="startDate" mode="date" label="First day" style={styles.date} />
        <DateTimeField form={form} name="endDate" mode="date" label="Last day" style={styles.date} />
      </View>
    </>
  );
}

export function FirstWeekField({ form, hint }: { form: Form; hint: string }): ReactNode {
  const label = 'The term begins with';
  return (
    <FieldFrame label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={WEEK_TYPE_OPTIONS}
        value={getFieldText(form, 'firstWeekType')}
        onChange={(value) => void form.setFieldValue('firstWeekType', value)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  date: { flexGrow: 1, flexBasis: 152 },
});
