import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CalendarPage(): ReactElement {
  return <Screen title="Calendar" />;
}
