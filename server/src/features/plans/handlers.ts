import type { planRoutes } from '@lesson-tracker/domain/routes/plans';

import type { Handlers } from '../../http/handler';

export const planHandlers: Handlers<typeof planRoutes> = {};
