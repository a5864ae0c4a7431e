import type { systemRoutes } from '@lesson-tracker/domain/routes/system';
import { sql } from 'kysely';

import type { Handlers } from '../../http/handler';

export const systemHandlers: Handlers<typeof systemRoutes> = {
  async checkHealth({ database, services }) {
    await Promise.all([sql`select`.execute(database), services.fileStorage.checkHealth()]);
  },
};
