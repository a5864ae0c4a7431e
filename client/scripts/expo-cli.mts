import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs `expo export` without network access or telemetry. */
export function runExpoExport(parameters: string[]): void {
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'export', ...parameters],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
