import type { resourceRoutes } from '@lesson-tracker/domain/routes/resources';

import type { Handlers } from '../../http/handler';

export const resourceHandlers: Handlers<typeof resourceRoutes> = {};
