import type { FakeClock } from '../fakes/fake-clock';
import { createHttpClient, type HttpClient } from '../http-client';
import { DEMO_ADMIN, DEMO_PASSWORD, DEMO_TEACHERS } from './accounts';

/** Creates the demo school around the time of `clock`, which is the clock of the server at `serverUrl`. */
export async function createDemoSchool(
  serverUrl: string,
  _clock: FakeClock,
  timeZone: string,
): Promise<void> {
  async function signUp(email: string): Promise<HttpClient> {
    const { token } = await createHttpClient(serverUrl).signUp({ body: { email, password: DEMO_PASSWORD } });
    return createHttpClient(serverUrl, token);
  }
  const admin = await signUp(DEMO_ADMIN.email);
  const { school } = await admin.createSchool({
    body: { name: 'Hillside School', timeZone, displayName: DEMO_ADMIN.displayName },
  });
  for (const { email, displayName, role } of DEMO_TEACHERS) {
    await (await signUp(email)).joinSchool({ body: { joinCode: school.joinCode, role, displayName } });
  }
}
