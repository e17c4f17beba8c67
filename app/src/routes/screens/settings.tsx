import { EmployeeFormPage } from '../../pages/settings/employees/EmployeeFormPage';
import { EmployeesPage } from '../../pages/settings/employees/EmployeesPage';
import { PasswordPage } from '../../pages/settings/profile/PasswordPage';
import { ProfilePage } from '../../pages/settings/profile/ProfilePage';
import { ServiceFormPage } from '../../pages/settings/services/ServiceFormPage';
import { ServicesPage } from '../../pages/settings/services/ServicesPage';
import { StationFormPage } from '../../pages/settings/stations/StationFormPage';
import { StationsPage } from '../../pages/settings/stations/StationsPage';
import { StudioProfilePage } from '../../pages/settings/studio/StudioProfilePage';
import { Stack } from '../stack';

declare module '../params' {
  interface Screens {
    StudioProfile: undefined;
    Profile: undefined;
    Password: undefined;
    StationForm: { stationId?: string };
    ServiceForm: { serviceId?: string };
    Employees: undefined;
    EmployeeForm: { userId?: string; inviteUrl?: string };
  }
}

export const settingsScreens = (
  <>
    <Stack.Screen name="StudioProfile" component={StudioProfilePage} />
    <Stack.Screen name="Profile" component={ProfilePage} />
    <Stack.Screen name="Password" component={PasswordPage} />
    <Stack.Screen name="Stations" component={StationsPage} />
    <Stack.Screen name="StationForm" component={StationFormPage} />
    <Stack.Screen name="Services" component={ServicesPage} />
    <Stack.Screen name="ServiceForm" component={ServiceFormPage} />
    <Stack.Screen name="Employees" component={EmployeesPage} />
    <Stack.Screen name="EmployeeForm" component={EmployeeFormPage} />
  </>
);
