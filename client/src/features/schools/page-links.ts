import type { ComponentProps } from 'react';

import type { ListRow } from '../../ui/panel';

export interface PageLink extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  href: string;
}

/** Listed under School and in the schedule's menu. */
export const TIMETABLE_LINKS: PageLink[] = [
  {
    href: '/school/timetable',
    icon: 'table-arrow-down',
    title: 'Import timetable',
    description: 'From a spreadsheet, aSc, FET or Untis',
  },
  {
    href: '/school/terms',
    icon: 'calendar-range-outline',
    title: 'Terms and holidays',
    description: 'When the school is open',
  },
];
