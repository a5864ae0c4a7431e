import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { formatDate, formatTime } from '../ui/format';
import { type DateTimeInputProps, formatDateValue, formatTimeValue } from '../ui/form/date-time-value';
import { PickerField } from '../ui/form/field-frame';

export function PlatformDateTimeInput({
  mode,
  value,
  onChange,
  ...frameProps
}: DateTimeInputProps): ReactNode {
  const [iosDraft, setIosDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const selectedDate =
    value === '' ? undefined : parseISO(isDate ? value : `${formatDateValue(new Date())}T${value}`);

  function selectDate(date: Date): void {
    onChange(isDate ? formatDateValue(date) : formatTimeValue(date));
    setIosDraft(null);
  }

  function openPicker(): void {
    const initialDate = selectedDate ?? new Date();
    if (Platform.OS === 'ios') setIosDraft(initialDate);
    else
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onValueChange: (_event, date) => selectDate(date),
      });
  }

  return (
    <>
      <PickerField
        {...frameProps}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        text={selectedDate && (isDate ? formatDate : formatTime)(selectedDate)}
        onPress={openPicker}
      />
      {iosDraft && (
        <Dialog
          title={frameProps.label}
          onDismiss={() => setIosDraft(null)}
          actions={<Button mode="contained" label="Done" onPress={() => selectDate(iosDraft)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={iosDraft}
            onValueChange={(_event, date) => setIosDraft(date)}
          />
        </Dialog>
      )}
    </>
  );
}
