import { getStudio, updateStudio } from '@studio/core/studios/api';
import { updateRow } from '../database/rows';
import type { Api } from '../http/api';
import { addLogoRoutes } from './logoRoutes';

export function addStudioRoutes(api: Api): void {
  api.route(getStudio, (scope) => scope.studio());

  api.route(updateStudio, ({ tx, studioId }, { body }) =>
    updateRow(tx, 'studios', studioId, {
      ...body,
      openingHours: body.openingHours && JSON.stringify(body.openingHours),
    }),
  );

  addLogoRoutes(api);
}
