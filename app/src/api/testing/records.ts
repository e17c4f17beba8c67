import { notFound } from '@studio/core/contract/problem';
import { LIMITS } from '@studio/core/limits';
import { SYNCED_TABLES, type RowOf, type SyncedTable, type SyncPage } from '@studio/core/sync/api';
import { DAY, toIso } from '@studio/core/time';

type Stamped = { table: SyncedTable; row: { id: string }; version: number };

export const newId = (): string => globalThis.crypto.randomUUID();

/** One studio's rows, each stamped with the change counter as on the server. */
export class Records {
  version = 0;
  private readonly rows = new Map<string, Stamped>();
  private readonly waiting = new Set<() => void>();

  all<Table extends SyncedTable>(table: Table, since = 0): RowOf<Table>[] {
    return [...this.rows.values()]
      .filter((entry) => entry.table === table && entry.version > since)
      .map(({ row }) => row as RowOf<Table>);
  }

  find<Table extends SyncedTable>(table: Table, id: string | undefined): RowOf<Table> | undefined {
    return this.rows.get(`${table}/${id}`)?.row as RowOf<Table> | undefined;
  }

  require<Table extends SyncedTable>(table: Table, id: string): RowOf<Table> {
    const row = this.find(table, id);
    if (!row) throw notFound(table.slice(0, -1));
    return row;
  }

  get studio(): RowOf<'studios'> {
    return this.all('studios')[0]!;
  }

  put<Table extends SyncedTable>(table: Table, row: RowOf<Table>): RowOf<Table> {
    this.rows.set(`${table}/${row.id}`, { table, row, version: ++this.version });
    this.waiting.forEach((wake) => wake());
    return row;
  }

  changesSince(cursor: string | undefined): SyncPage {
    const reset = !(Number(cursor) <= this.version);
    const changed = SYNCED_TABLES.map(
      (table) => [table, this.all(table, reset ? 0 : Number(cursor))] as const,
    );
    return {
      cursor: String(this.version),
      more: false,
      reset,
      version: this.version,
      windowStart: toIso(Date.now() - LIMITS.copyWindowDays * DAY),
      rows: Object.fromEntries(changed.filter(([, rows]) => rows.length > 0)),
      removed: [],
    };
  }

  /** Resolves at the next change, after `seconds`, or when the caller gives up. */
  nextChange(seconds: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const wake = (): void => {
        clearTimeout(timer);
        this.waiting.delete(wake);
        signal?.removeEventListener('abort', wake);
        resolve();
      };
      const timer = setTimeout(wake, seconds * 1000);
      this.waiting.add(wake);
      signal?.addEventListener('abort', wake);
    });
  }
}
