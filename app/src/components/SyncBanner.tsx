import type { ReactElement } from 'react';
import { useOnline } from '../hooks/copy';
import { Txt } from './Txt';

export function SyncBanner(): ReactElement | null {
  return useOnline() ? null : (
    <Txt kind="caption" centred>
      Offline
    </Txt>
  );
}
