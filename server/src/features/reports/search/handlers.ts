import type { searchRoutes } from '@lesson-tracker/domain/routes/search';

import type { Handlers } from '../../../http/handler';

export const searchHandlers: Handlers<typeof searchRoutes> = {};
