import { BlockFormPage } from '../../pages/planning/BlockFormPage';
import { FindSlotPage } from '../../pages/planning/FindSlotPage';
import { OpeningHoursPage } from '../../pages/planning/OpeningHoursPage';
import { RepeatPage } from '../../pages/planning/RepeatPage';
import { RunningLatePage } from '../../pages/planning/RunningLatePage';
import { Stack } from '../stack';

export const planningScreens = (
  <>
    <Stack.Screen name="OpeningHours" component={OpeningHoursPage} />
    <Stack.Screen name="BlockForm" component={BlockFormPage} />
    <Stack.Screen name="FindSlot" component={FindSlotPage} />
    <Stack.Screen name="RunningLate" component={RunningLatePage} />
    <Stack.Screen name="Repeat" component={RepeatPage} />
  </>
);
