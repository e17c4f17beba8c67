import type { Api } from '../http/api';

export function addImportRoutes(_api: Api): void {}
