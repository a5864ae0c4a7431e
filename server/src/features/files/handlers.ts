import type { fileRoutes } from '@lesson-tracker/domain/routes/files';

import type { Handlers } from '../../http/handler';

export const fileHandlers: Handlers<typeof fileRoutes> = {};
