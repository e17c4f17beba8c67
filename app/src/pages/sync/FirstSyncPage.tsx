import type { ReactElement } from 'react';
import { Loading } from '../../components/Loading';

export function FirstSyncPage(): ReactElement {
  return <Loading />;
}
