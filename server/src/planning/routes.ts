import type { Api } from '../http/api';

export function addPlanningRoutes(_api: Api): void {}
