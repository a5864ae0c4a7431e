import type { systemRoutes } from '@lesson-tracker/domain/routes/system';
import { sql } from 'kysely';

import type { Handlers } from '../../http/handler';

export const systemHandlers: Handlers<typeof systemRoutes> = {
  async checkHealth({ database }) {
    await sql`select`.execute(database);
  },
};
