import { useEffect, useState } from 'react';
import { useMe } from '../../hooks/copy';
import { storage } from '../../infrastructure/storage';

export type Preferences = {
  /** The stations to show. None means all. */
  stationIds: string[];
  showCancelled: boolean;
  hourHeight: number;
};

export const ZOOMS = [
  { value: 56, label: 'Compact' },
  { value: 88, label: 'Normal' },
  { value: 176, label: 'Large' },
];

const DEFAULTS: Preferences = { stationIds: [], showCancelled: false, hourHeight: 88 };

/** How this user likes the calendar, remembered on this phone. If storage fails, they last until a restart. */
export function usePreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const key = `calendar:${useMe().id}`;
  const [preferences, setPreferences] = useState(DEFAULTS);

  useEffect(() => {
    storage
      .read([key])
      .then(
        ([saved]) => saved && setPreferences({ ...DEFAULTS, ...(JSON.parse(saved) as Partial<Preferences>) }),
      )
      .catch(() => undefined);
  }, [key]);

  function change(changes: Partial<Preferences>): void {
    const next = { ...preferences, ...changes };
    setPreferences(next);
    storage.write([[key, JSON.stringify(next)]]).catch(() => undefined);
  }

  return [preferences, change];
}
