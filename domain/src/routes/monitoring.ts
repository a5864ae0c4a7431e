import { featureFlagsSchema, telemetryEventSchema } from '../schemas/monitoring';
import type { RouteTable } from './route';

export const monitoringRoutes = {
  getFeatureFlags: {
    method: 'GET',
    path: '/api/feature-flags',
    access: 'user',
    summary: 'Get the feature flags',
    response: featureFlagsSchema,
  },
  recordTelemetry: {
    method: 'POST',
    path: '/api/telemetry',
    access: 'public',
    summary: 'Record an anonymous analytics event or crash report',
    body: telemetryEventSchema,
  },
} as const satisfies RouteTable;
