import type { Api } from '../http/api';

export function addSearchRoutes(_api: Api): void {}
