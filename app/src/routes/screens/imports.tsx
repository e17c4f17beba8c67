import { ImportExportPage } from '../../pages/imports/ImportExportPage';
import { Stack } from '../stack';

export const importScreens = <Stack.Screen name="ImportExport" component={ImportExportPage} />;
