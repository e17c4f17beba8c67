import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { Storage } from './storageTypes';

// On the web AsyncStorage is localStorage, whose 5 MB cannot hold a large studio.
export const storage: Storage = {
  keys: () => keys<string>(),
  read: async (wanted) => (await getMany<string | undefined>(wanted)).map((value) => value ?? null),
  write: (entries) => setMany(entries),
  remove: (unwanted) => delMany(unwanted),
};
