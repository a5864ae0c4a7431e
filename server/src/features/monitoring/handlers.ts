import { readFile } from 'node:fs/promises';

import type { monitoringRoutes } from '@lesson-tracker/domain/routes/monitoring';
import { featureFlagsSchema } from '@lesson-tracker/domain/schemas/monitoring';

import type { Handlers } from '../../http/handler';
import { countAttempt, type RateLimit } from '../../rate-limits';

const EVENTS_PER_IP: RateLimit = { name: 'telemetry_ip', maxAttemptCount: 5000, windowMinutes: 60 };

export const monitoringHandlers: Handlers<typeof monitoringRoutes> = {
  // Read on each request, so that an edit of the file needs no restart.
  getFeatureFlags: async ({ services }) =>
    featureFlagsSchema.parse(JSON.parse(await readFile(services.config.featureFlagsFile, 'utf8'))),

  async recordTelemetry(context, { body, request }) {
    await countAttempt(context, [[EVENTS_PER_IP, request.ip]]);
    await context.database
      .insertInto('telemetryEvents')
      .values({ ...body, createdAt: context.now.toISOString() })
      .execute();
  },
};
