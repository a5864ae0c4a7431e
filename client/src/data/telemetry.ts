import {
  MAX_STACK_FRAME_COUNT,
  STACK_FRAME_PATTERN,
  type TelemetryEvent,
} from '@lesson-tracker/domain/schemas/monitoring';
import { Platform } from 'react-native';

import type { Api } from './server-connection';

/** Sends an event to the school's server. Telemetry is best effort, so a failure is ignored. */
export function recordEvent(api: Api, event: Omit<TelemetryEvent, 'platform'>): void {
  const platform = Platform.OS as TelemetryEvent['platform'];
  api.recordTelemetry({ body: { ...event, platform } }).catch(() => undefined);
}

/** Sends the error's class and code locations. Its message can hold users' text and is left out. */
export function recordCrash(api: Api, error: Error): void {
  const stackFrames = error.stack?.replace(error.message, '').match(new RegExp(STACK_FRAME_PATTERN, 'g'));
  recordEvent(api, {
    name: 'crash',
    code: error.name,
    stackFrames: stackFrames?.slice(0, MAX_STACK_FRAME_COUNT),
  });
}
