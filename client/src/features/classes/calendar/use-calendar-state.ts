import { router, useLocalSearchParams } from 'expo-router';

import { useNow } from '../../../data/use-now';
import { usePreference } from '../../../data/use-preference';
import { formatDateValue } from '../../../ui/form/date-time-value';
import { type CalendarView, calendarViewSchema, parseDateParameter } from './period';

export interface CalendarState {
  view: CalendarView;
  /** The selected day. */
  date: Date;
  now: Date;
  setView: (view: CalendarView) => void;
  /** Undefined selects today, also after midnight. */
  setDate: (date: Date | undefined) => void;
}

/** Keeps the view and date in the URL. The device also remembers the view for a URL without one. */
export function useCalendarState(): CalendarState {
  const parameters = useLocalSearchParams();
  const preferredView = usePreference<CalendarView>('calendar-view', calendarViewSchema, 'week');
  const now = useNow();
  return {
    view: calendarViewSchema.safeParse(parameters.view).data ?? preferredView.value,
    date: parseDateParameter(parameters.date) ?? now,
    now,
    setView(view) {
      preferredView.setValue(view);
      router.setParams({ view });
    },
    setDate: (date) => router.setParams({ date: date && formatDateValue(date) }),
  };
}
