import type { timetableRoutes } from '@lesson-tracker/domain/routes/timetables';

import type { Handlers } from '../../http/handler';

export const timetableHandlers: Handlers<typeof timetableRoutes> = {};
