/** Text by key, kept across restarts. */
export type Storage = {
  keys: () => Promise<readonly string[]>;
  read: (keys: string[]) => Promise<(string | null)[]>;
  write: (entries: [key: string, value: string][]) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
};
