/** A phone's storage in memory. `written` lists the keys in the order of writing. */
export function memoryStorage(values = new Map<string, string>()) {
  const disk = {
    values,
    written: [] as string[],
    full: false,
    keys: async () => [...values.keys()],
    read: async (keys: string[]) => keys.map((key) => values.get(key) ?? null),
    async write(entries: [string, string][]) {
      if (disk.full) throw new Error('database or disk is full');
      for (const [key, value] of entries) {
        values.set(key, value);
        disk.written.push(key);
      }
    },
    remove: async (keys: string[]) => keys.forEach((key) => values.delete(key)),
  };
  return disk;
}
