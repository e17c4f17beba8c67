import { CustomerFormPage } from '../../pages/records/CustomerFormPage';
import { CustomerPage } from '../../pages/records/CustomerPage';
import { DuplicatesPage } from '../../pages/records/DuplicatesPage';
import { MergePage } from '../../pages/records/MergePage';
import { VehicleFormPage } from '../../pages/records/VehicleFormPage';
import { VehiclePage } from '../../pages/records/VehiclePage';
import { Stack } from '../stack';

declare module '../params' {
  interface Screens {
    VehicleForm: { customerId: string; vehicleId?: string };
    Merge: { customerId: string; duplicateId: string };
  }
}

export const customerScreens = (
  <>
    <Stack.Screen name="Customer" component={CustomerPage} />
    <Stack.Screen name="CustomerForm" component={CustomerFormPage} />
    <Stack.Screen name="Vehicle" component={VehiclePage} />
    <Stack.Screen name="VehicleForm" component={VehicleFormPage} />
    <Stack.Screen name="Duplicates" component={DuplicatesPage} />
    <Stack.Screen name="Merge" component={MergePage} />
  </>
);
