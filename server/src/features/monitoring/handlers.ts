import { readFile } from 'node:fs/promises';

import type { monitoringRoutes } from '@lesson-tracker/domain/routes/monitoring';
import { featureFlagsSchema } from '@lesson-tracker/domain/schemas/monitoring';

import type { Handlers } from '../../http/handler';
import { countAttempt, type RateLimit } from '../../rate-limits';

const EVENTS_PER_IP: RateLimit = { name: 'telemetry_ip', maxAttemptCount: 5000, windowMinutes: 60 };

export const monitoringHandlers: Handlers<typeof monitoringRoutes> = {
  // Read on each request, so that an edit of the file needs no restart.
  async getFeatureFlags({ services: { config, logger } }) {
    try {
      return featureFlagsSchema.parse(JSON.parse(await readFile(config.featureFlagsFile, 'utf8')));
    } catch (error) {
      logger.error(error, `Cannot load FEATURE_FLAGS_FILE ${config.featureFlagsFile}; all flags are off`);
      return {};
    }
  },

  async recordTelemetry(context, { body, request }) {
    await countAttempt(context, [[EVENTS_PER_IP, request.ip]]);
    await context.database
      .insertInto('telemetryEvents')
      .values({ ...body, createdAt: context.now.toISOString() })
      .execute();
  },
};
