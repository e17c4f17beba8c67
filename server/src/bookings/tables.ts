import type { Block } from '@studio/core/blocks/model';
import type { Booking, BookingService } from '@studio/core/bookings/model';
import type { Service } from '@studio/core/services/model';
import type { Station } from '@studio/core/stations/model';
import type { Generated } from 'kysely';
import type { Json, StudioRow, Synced } from '../database/columns';

export type BookingTables = {
  stations: Synced<Station, 'active'>;
  services: Synced<Service, 'active'>;
  blocks: Synced<Block>;
  bookings: Synced<
    Omit<Booking, 'services'>,
    'status' | 'extensionMin' | 'createdAt' | 'plate' | 'customerName'
  > & { services: Json<BookingService[]> };
  stationTime: StudioRow & { stationId: string; start: string; end: string };
  bookingChanges: StudioRow & {
    bookingId: string;
    userId: string | null;
    at: Generated<string>;
    changes: Json<Record<string, { from: unknown; to: unknown }>>;
  };
};
