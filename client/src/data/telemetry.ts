import {
  MAX_STACK_FRAME_COUNT,
  STACK_FRAME_PATTERN,
  type TelemetryEvent,
  telemetryEventSchema,
} from '@lesson-tracker/domain/schemas/monitoring';
import { Platform } from 'react-native';

import type { Api } from './server-connection';

// A fatal error ends the phone app only after its report has settled.
const CRASH_REPORT_TIMEOUT_MS = 3000;
const MAX_UNCAUGHT_ERROR_COUNT = 10;

type AppEvent = Omit<TelemetryEvent, 'platform'>;

/** Telemetry is best effort, so a failure is ignored. */
async function sendEvent(api: Api, event: AppEvent, signal?: AbortSignal): Promise<void> {
  const platform = Platform.OS as TelemetryEvent['platform'];
  await api.recordTelemetry({ body: { ...event, platform } }, { signal }).catch(() => undefined);
}

/** Sends an event to the school's server. */
export function recordEvent(api: Api, event: AppEvent): void {
  void sendEvent(api, event);
}

/** Sends the error's class and code locations. Its message can hold users' text and is left out. */
export async function recordCrash(api: Api, error: Error): Promise<void> {
  const stackFrames = error.stack?.replace(error.message, '').match(new RegExp(STACK_FRAME_PATTERN, 'g'));
  const event: AppEvent = {
    name: 'crash',
    code: telemetryEventSchema.shape.code.safeParse(error.name).data,
    stackFrames: stackFrames?.slice(0, MAX_STACK_FRAME_COUNT),
  };
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), CRASH_REPORT_TIMEOUT_MS);
  await sendEvent(api, event, controller.signal);
  clearTimeout(timer);
}

/** Creates the listener for uncaught errors. An error in a loop causes a limited number of reports. */
export function createUncaughtErrorReporter(api: Api): (error: unknown) => Promise<void> {
  let errorCount = 0;
  return async (error) => {
    if (error instanceof Error && ++errorCount <= MAX_UNCAUGHT_ERROR_COUNT) await recordCrash(api, error);
  };
}
