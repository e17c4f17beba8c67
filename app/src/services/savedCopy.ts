import { SYNCED_TABLES, type SyncedTable } from '@studio/core/sync/api';
import type { Storage } from '../infrastructure/storageTypes';
import { planShards, type Row, type Rows } from './shards';

/** Raise this when a synced row changes shape. Phones then fetch their copy afresh. */
const FORMAT = 1;
const CUSTOMER_TABLES: SyncedTable[] = ['customers', 'vehicles'];
const CALENDAR_TABLES = SYNCED_TABLES.filter((name) => !CUSTOMER_TABLES.includes(name));

export type CopyPosition = {
  cursor?: string;
  version: number;
  /** The copy has every booking and block that ends after this. Unset until they have all arrived. */
  heldFrom?: string;
  /** When the server last confirmed that the copy was current. */
  syncedAt?: number;
  /** Goes up each time that the copy starts again from nothing. */
  generation: number;
};
export type Snapshot = CopyPosition & { tables: Record<SyncedTable, Rows> };
type Manifest = { format: number; position: CopyPosition; shards: Record<SyncedTable, number> };

export type SavedCopy = {
  /** Hands over the calendar's tables as soon as they are read. Null if nothing whole and usable is stored. */
  load: (onCalendar: (partial: Snapshot) => void) => Promise<Snapshot | null>;
  save: (copy: Snapshot) => Promise<void>;
  /** Removes the copy. Later saves do nothing. */
  wipe: () => Promise<void>;
};

function byTable<Value>(valueOf: (name: SyncedTable) => Value): Record<SyncedTable, Value> {
  return Object.fromEntries(SYNCED_TABLES.map((name) => [name, valueOf(name)])) as Record<SyncedTable, Value>;
}

/** One user's copy on disk: each table in shards, and a manifest with the cursor that is written last. */
export function openSavedCopy(storage: Storage, userId: string): SavedCopy {
  const prefix = `copy/${userId}/`;
  const manifestKey = `${prefix}manifest`;
  const shardKey = (name: SyncedTable, count: number, index: number): string =>
    `${prefix}${name}/${count}/${index}`;
  const shardKeys = (name: SyncedTable, count: number): string[] =>
    Array.from({ length: count }, (_, index) => shardKey(name, count, index));

  let stored: (Snapshot & Pick<Manifest, 'shards'>) | undefined;
  let wanted: Snapshot | undefined;
  let wiped = false;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = queue.then(work);
    queue = done.catch(() => undefined);
    return done;
  }

  async function clear(): Promise<void> {
    stored = undefined;
    await storage.remove([manifestKey]);
    await storage.remove((await storage.keys()).filter((key) => key.startsWith(prefix)));
  }

  async function readTables(
    names: SyncedTable[],
    { shards }: Manifest,
  ): Promise<Partial<Snapshot['tables']>> {
    const tables: Partial<Snapshot['tables']> = {};
    for (const name of names) {
      const rows = new Map<string, Row>();
      const texts = await storage.read(shardKeys(name, shards[name]));
      if (texts.length === 0) throw new Error(`No shards of ${name}`);
      for (const text of texts) for (const row of JSON.parse(text ?? '') as Row[]) rows.set(row.id, row);
      tables[name] = rows;
    }
    return tables;
  }

  async function read(onCalendar: (partial: Snapshot) => void): Promise<Snapshot | null> {
    const [text] = await storage.read([manifestKey]);
    const manifest = JSON.parse(text ?? 'null') as Manifest | null;
    if (manifest?.format !== FORMAT) return null;
    const { position, shards } = manifest;
    const calendar = { ...byTable((): Rows => new Map()), ...(await readTables(CALENDAR_TABLES, manifest)) };
    onCalendar({ ...position, cursor: undefined, version: 0, tables: calendar });
    const tables = { ...calendar, ...(await readTables(CUSTOMER_TABLES, manifest)) };
    stored = { ...position, tables, shards };
    return { ...position, tables };
  }

  // Cut short, this leaves rows newer than the cursor, and reading those changes again does no harm.
  async function write({ tables, ...position }: Snapshot): Promise<void> {
    if (stored?.generation !== position.generation) await clear();
    const before = stored;
    const shards = byTable((name) => before?.shards[name] ?? 0);
    const outgrown: string[] = [];
    for (const name of SYNCED_TABLES.filter((table) => tables[table] !== before?.tables[table])) {
      const { count, texts } = planShards(
        tables[name],
        before && { rows: before.tables[name], count: shards[name] },
      );
      await storage.write([...texts].map(([index, text]) => [shardKey(name, count, index), text]));
      if (count !== shards[name]) outgrown.push(...shardKeys(name, shards[name]));
      shards[name] = count;
    }
    await storage.write([[manifestKey, JSON.stringify({ format: FORMAT, position, shards })]]);
    stored = { ...position, tables, shards };
    await storage.remove(outgrown);
  }

  return {
    load: (onCalendar) => read(onCalendar).catch(() => null),
    save(copy) {
      wanted = copy;
      return inTurn(async () => (wanted && !wiped ? write(wanted) : undefined));
    },
    wipe() {
      wiped = true;
      return inTurn(clear);
    },
  };
}
