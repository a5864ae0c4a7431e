import type { Routes } from '@lesson-tracker/domain/routes/table';

import type { Handlers } from '../http/handler';
import { authHandlers } from './auth/handlers';
import { classHandlers } from './classes/handlers';
import { evidenceHandlers } from './evidence/handlers';
import { fileHandlers } from './files/handlers';
import { monitoringHandlers } from './monitoring/handlers';
import { notificationHandlers } from './notifications/handlers';
import { planHandlers } from './plans/handlers';
import { exportHandlers } from './reports/exports/handlers';
import { reportHandlers } from './reports/handlers';
import { searchHandlers } from './reports/search/handlers';
import { resourceHandlers } from './resources/handlers';
import { schoolHandlers } from './schools/handlers';
import { systemHandlers } from './system/handlers';
import { timetableHandlers } from './timetables/handlers';

export const handlers: Handlers<Routes> = {
  ...authHandlers,
  ...classHandlers,
  ...evidenceHandlers,
  ...fileHandlers,
  ...monitoringHandlers,
  ...notificationHandlers,
  ...planHandlers,
  ...exportHandlers,
  ...reportHandlers,
  ...searchHandlers,
  ...resourceHandlers,
  ...schoolHandlers,
  ...systemHandlers,
  ...timetableHandlers,
};
