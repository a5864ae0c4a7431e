import Papa from 'papaparse';

const TEMPLATE_ROWS = [
  ['Teacher', 'Day', 'Start', 'End', 'Subject', 'Class', 'Room', 'Week', 'Resources'],
  ['Ama Mensah', 'Monday', '08:00', '08:40', 'Mathematics', '7A', 'Room 1', '', 'Rulers, Graph paper'],
  ['Ama Mensah', 'Tuesday', '09:40', '11:00', 'Science', '7A+7B', 'Lab', 'A', 'Microscopes'],
  ['Luis Ortega', 'Tuesday', '09:40', '11:00', 'Art', '7A+7B', 'Room 2', 'B', ''],
];

/** The downloadable template. Its byte order mark makes Excel open and save it as UTF-8. */
export const TIMETABLE_TEMPLATE_CSV = `${Papa.BYTE_ORDER_MARK}${Papa.unparse(TEMPLATE_ROWS)}\r\n`;
