import assert from 'node:assert';

import type { FakeClock } from '../fakes/fake-clock';
import { createHttpClient, type HttpClient } from '../http-client';
import { DEMO_ADMIN, DEMO_PASSWORD, DEMO_PENDING_ADMIN, DEMO_TEACHERS } from './accounts';
import { addClassActions } from './class-actions';
import { addPlanActions } from './plan-actions';
import { Timeline } from './timeline';
import { createCourses, type DemoContext, type DemoTeacher } from './timetable';

async function signUp(serverUrl: string, email: string): Promise<HttpClient> {
  const { token } = await createHttpClient(serverUrl).signUp({ body: { email, password: DEMO_PASSWORD } });
  return createHttpClient(serverUrl, token);
}

async function createSchoolCalendar({ admin, timeline }: DemoContext): Promise<void> {
  const getDateRange = (
    firstWeekOffset: number,
    lastWeekOffset: number,
  ): { startDate: string; endDate: string } => ({
    startDate: timeline.getMonday(firstWeekOffset).toString(),
    endDate: timeline.getMonday(lastWeekOffset).add({ days: 4 }).toString(),
  });
  const termNumber = Math.ceil(timeline.today.month / 4);
  await admin.createTerm({ body: { name: `Term ${termNumber}`, ...getDateRange(-1, 10) } });
  await admin.createHoliday({ body: { name: 'Half-term break', ...getDateRange(5, 5) } });
}

function createTeachers(context: DemoContext, serverUrl: string, joinCode: string): Promise<DemoTeacher[]> {
  return Promise.all(
    DEMO_TEACHERS.map(async ({ email, displayName, role, subject }, teacherIndex) => {
      const api = await signUp(serverUrl, email);
      await api.joinSchool({ body: { joinCode, role, displayName } });
      const { member } = await api.getAccount();
      assert(member);
      const teacher = { api, staffId: member.staffId, displayName, subject };
      return { ...teacher, courses: await createCourses(context, teacher, teacherIndex) };
    }),
  );
}

/** Creates the demo school around the time of `clock`, which is the clock of the server at `serverUrl`. */
export async function createDemoSchool(serverUrl: string, clock: FakeClock, timeZone: string): Promise<void> {
  const timeline = new Timeline(clock, timeZone);
  const setupTime = timeline.getTime(timeline.getMonday(-2), '09:00');
  await clock.runAtTime(setupTime, async () => {
    const admin = await signUp(serverUrl, DEMO_ADMIN.email);
    const context = { admin, timeline };
    const { school } = await admin.createSchool({
      body: { name: 'Hillside School', timeZone, displayName: DEMO_ADMIN.displayName },
    });
    const { joinCode } = school;
    await createSchoolCalendar(context);
    const teachers = await createTeachers(context, serverUrl, joinCode);
    const [substitute] = teachers;
    assert(substitute);
    for (const teacher of teachers) addPlanActions(context, teacher);
    await Promise.all(teachers.map((teacher) => addClassActions(context, teacher, substitute)));
    for (const api of [admin, ...teachers.map((teacher) => teacher.api)]) {
      timeline.addAction(timeline.getTime(timeline.yesterday, '15:25'), () =>
        api.markAllNotificationsRead({ body: {} }),
      );
    }
    timeline.addAction(timeline.getTime(timeline.yesterday, '17:45'), async () => {
      const api = await signUp(serverUrl, DEMO_PENDING_ADMIN.email);
      await api.joinSchool({
        body: { joinCode, role: 'admin', displayName: DEMO_PENDING_ADMIN.displayName },
      });
    });
  });
  await timeline.runActions();
}
