import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { FieldFrameProps } from './field-frame';

export interface DateTimeInputProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:MM, or '' when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Called for the Enter key. */
  onSubmit?: () => void;
}

/** Returns YYYY-MM-DD in the device's time zone. */
export function formatDateValue(instant: Date | string): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns HH:MM in the device's time zone. */
export function formatTimeValue(instant: Date | string): string {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the ISO timestamp of a date and time in the device's time zone, or '' if either is missing. */
export function createTimestamp(dateValue: string, timeValue: string): string {
  const date = parseISO(`${dateValue}T${timeValue}`);
  return timeValue === '' || Number.isNaN(date.getTime()) ? '' : date.toISOString();
}
