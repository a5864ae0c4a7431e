import type { notificationRoutes } from '@lesson-tracker/domain/routes/notifications';

import type { Handlers } from '../../http/handler';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {};
