import type { searchRoutes } from '@lesson-tracker/domain/routes/search';

import type { Handlers } from '../../../http/handler';
import { searchPlans } from './search-plans';

export const searchHandlers: Handlers<typeof searchRoutes> = {
  searchPlans: (context, { query }) => searchPlans(context, query),
};
