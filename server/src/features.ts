import { addAuthRoutes } from './auth/routes';
import { addBookingRoutes } from './bookings/routes';
import { addServiceRoutes } from './catalogue/serviceRoutes';
import { addStationRoutes } from './catalogue/stationRoutes';
import { addCustomerRoutes } from './customers/routes';
import type { Api } from './http/api';
import { addStudioRoutes } from './studios/routes';
import { addPlanningRoutes } from './planning/routes';
import { addSearchRoutes } from './search/routes';
import { addImportRoutes } from './imports/routes';
import { addSyncRoutes } from './sync/routes';
import { addUserRoutes } from './users/routes';
import { addVehicleRoutes } from './vehicles/routes';

export const FEATURES: readonly ((api: Api) => void)[] = [
  addAuthRoutes,
  addStudioRoutes,
  addUserRoutes,
  addStationRoutes,
  addServiceRoutes,
  addCustomerRoutes,
  addVehicleRoutes,
  addBookingRoutes,
  addPlanningRoutes,
  addSearchRoutes,
  addImportRoutes,
  addSyncRoutes,
];
