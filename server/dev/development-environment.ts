import { join } from 'node:path';

import { omitEmptyVariables } from '../src/config';
import { PROJECT_DIRECTORY } from '../src/paths';
import { getLocalDatabaseUrl } from './local-postgres';

/** Adds a default for each required setting that is unset or empty in `environment`. */
export function getDevelopmentEnvironment(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return {
    PUBLIC_URL: `http://localhost:${environment.PORT || 3000}`,
    SIGNING_SECRET: 'development-signing-secret-not-for-production',
    STORAGE_DIRECTORY: join(PROJECT_DIRECTORY, '.data', 'files'),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'lessons@localhost',
    LOG_LEVEL: 'warn',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...omitEmptyVariables(environment),
    DATABASE_URL: getLocalDatabaseUrl(environment),
    // The development proxy reaches the API over plain HTTP.
    TLS_CERTIFICATE_FILE: '',
    TLS_KEY_FILE: '',
  };
}
