import type { RequestDetails, ResourceRequest } from '@lesson-tracker/domain/schemas/resources';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '../../ui/form/date-time-field';
import { createTimestamp, formatDateValue, formatTimeValue } from '../../ui/form/date-time-value';
import { TextField } from '../../ui/form/text-field';
import { type Form, getFieldError } from '../../ui/form/use-form';
import { useTextWidth } from '../../ui/theme';

export interface RequestValues {
  quantity: string;
  note: string;
  neededDate: string;
  neededTime: string;
}

export function createRequestValues(startAt: string, request?: ResourceRequest): RequestValues {
  const neededBy = request?.neededBy ?? startAt;
  return {
    quantity: String(request?.quantity ?? 1),
    note: request?.note ?? '',
    neededDate: formatDateValue(neededBy),
    neededTime: formatTimeValue(neededBy),
  };
}

export function parseRequestValues({
  quantity,
  note,
  neededDate,
  neededTime,
}: RequestValues): RequestDetails {
  return { quantity: Number(quantity), note, neededBy: createTimestamp(neededDate, neededTime) };
}

/** The fields of the `RequestValues` whose names in `form` start with `namePrefix`. */
export function RequestFields({ form, namePrefix = '' }: { form: Form; namePrefix?: string }): ReactNode {
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <TextField
          form={form}
          name={`${namePrefix}quantity`}
          label="Quantity"
          inputMode="numeric"
          selectTextOnFocus
          style={[styles.narrowField, { flexBasis: useTextWidth(80) }]}
        />
        <TextField
          form={form}
          name={`${namePrefix}note`}
          label="Note"
          placeholder="Optional"
          style={styles.wideField}
        />
      </View>
      <View style={styles.row}>
        <DateTimeField
          form={form}
          name={`${namePrefix}neededDate`}
          mode="date"
          label="Needed by"
          error={getFieldError(form, `${namePrefix}neededBy`)}
          style={styles.wideField}
        />
        <DateTimeField
          form={form}
          name={`${namePrefix}neededTime`}
          mode="time"
          label="Time"
          style={[styles.narrowField, { flexBasis: useTextWidth(128) }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
  narrowField: { flexGrow: 1 },
  wideField: { flexGrow: 4, flexBasis: 152 },
});
