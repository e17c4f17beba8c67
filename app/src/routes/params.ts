import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Day } from '@studio/core/time';

export type TabParams = {
  Calendar: { day?: Day } | undefined;
  Customers: undefined;
  Settings: undefined;
};

/** The screens that features open across one another. Each file in `screens/` adds its feature's own. */
export interface Screens {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  BookingForm: {
    bookingId?: string;
    stationId?: string;
    start?: string;
    day?: Day;
    customerId?: string;
    vehicleId?: string;
    serviceIds?: string[];
  };
  BookingDetail: { bookingId: string };
  FindSlot: undefined;
  Repeat: { bookingId: string };
  RunningLate: { bookingId: string };
  OpeningHours: undefined;
  BlockForm: { blockId?: string; stationId?: string; start?: string };
  Customer: { customerId: string };
  CustomerForm: { customerId?: string; typed?: string };
  Vehicle: { vehicleId: string };
  Duplicates: undefined;
  ImportExport: undefined;
  NeedsAttention: undefined;
  Stations: undefined;
  Services: undefined;
}

export type StackParams = { [Name in keyof Screens]: Screens[Name] };
