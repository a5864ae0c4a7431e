import { serveTasks } from '../adapters/process-pool';
import type { TimetableProcessor } from '../features/timetables/processor';
import { readTimetable } from '../features/timetables/readers/read-timetable';

serveTasks<Pick<TimetableProcessor, 'readFile'>>({
  readFile: async ({ content, options }) => JSON.stringify(await readTimetable(content, options)),
});
