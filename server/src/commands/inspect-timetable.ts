import { inspectTimetable } from '../features/timetables/readers/inspect';

try {
  // npm runs a script in the package root and passes the caller's directory as INIT_CWD.
  console.log(await inspectTimetable(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
