import type { Api } from '../http/api';
import { addBlockRoutes } from './blockRoutes';
import { addPushRoute } from './pushRoute';
import { addSeriesRoutes } from './seriesRoutes';

export function addPlanningRoutes(api: Api): void {
  addBlockRoutes(api);
  addPushRoute(api);
  addSeriesRoutes(api);
}
