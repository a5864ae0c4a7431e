import { authRoutes } from './auth';
import { classRoutes } from './classes';
import { evidenceRoutes } from './evidence';
import { exportRoutes } from './exports';
import { fileRoutes } from './files';
import { monitoringRoutes } from './monitoring';
import { notificationRoutes } from './notifications';
import { planRoutes } from './plans';
import { reportRoutes } from './reports';
import { resourceRoutes } from './resources';
import { schoolRoutes } from './schools';
import { searchRoutes } from './search';
import { systemRoutes } from './system';
import { timetableRoutes } from './timetables';

export const routes = {
  ...systemRoutes,
  ...monitoringRoutes,
  ...authRoutes,
  ...schoolRoutes,
  ...classRoutes,
  ...fileRoutes,
  ...planRoutes,
  ...resourceRoutes,
  ...evidenceRoutes,
  ...notificationRoutes,
  ...timetableRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...exportRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
