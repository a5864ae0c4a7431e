import type { evidenceRoutes } from '@lesson-tracker/domain/routes/evidence';

import type { Handlers } from '../../http/handler';

export const evidenceHandlers: Handlers<typeof evidenceRoutes> = {};
