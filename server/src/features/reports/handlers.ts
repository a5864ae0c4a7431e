import type { reportRoutes } from '@lesson-tracker/domain/routes/reports';

import type { Handlers } from '../../http/handler';

export const reportHandlers: Handlers<typeof reportRoutes> = {};
