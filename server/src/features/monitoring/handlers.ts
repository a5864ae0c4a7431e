import { readFile } from 'node:fs/promises';

import type { monitoringRoutes } from '@lesson-tracker/domain/routes/monitoring';
import { featureFlagsSchema } from '@lesson-tracker/domain/schemas/monitoring';

import type { Handlers } from '../../http/handler';

export const monitoringHandlers: Handlers<typeof monitoringRoutes> = {
  // Read on each request, so that an edit of the file needs no restart.
  getFeatureFlags: async ({ services }) =>
    featureFlagsSchema.parse(JSON.parse(await readFile(services.config.featureFlagsFile, 'utf8'))),

  async recordTelemetry({ database, now }, { body }) {
    await database
      .insertInto('telemetryEvents')
      .values({ ...body, createdAt: now.toISOString() })
      .execute();
  },
};
