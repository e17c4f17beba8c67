import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CustomersPage(): ReactElement {
  return <Screen title="Customers" />;
}
