import type { Customer, VisitFigures } from '@studio/core/customers/model';
import type { Vehicle } from '@studio/core/vehicles/model';
import type { StudioRow, Synced } from '../database/columns';

export type CustomerTables = {
  customers: Synced<Customer, keyof VisitFigures | 'preferredChannel' | 'marketingConsent' | 'createdAt'>;
  vehicles: Synced<Vehicle, keyof VisitFigures | 'formerPlates' | 'make' | 'model' | 'archived' | 'qrToken'>;
  customerMerges: StudioRow & { keptId: string };
};
