import type { exportRoutes } from '@lesson-tracker/domain/routes/exports';

import type { Handlers } from '../../../http/handler';

export const exportHandlers: Handlers<typeof exportRoutes> = {};
