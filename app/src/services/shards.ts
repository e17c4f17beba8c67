export type Row = { id: string };
export type Rows = ReadonlyMap<string, Row>;

/** Android cannot read back a stored value of more than about 2 MB. */
export const SHARD_BYTES = 500_000;

/** `count` is the number of shards of the whole table, and `texts` holds those to write, by index. */
export type ShardPlan = { count: number; texts: Map<number, string> };

function shardOf(id: string, count: number): number {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % 1_000_003;
  return hash % count;
}

// A UTF-16 unit takes at most three bytes.
const fits = (text: string): boolean => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0) < SHARD_BYTES;

function changedShards(rows: Rows, before: Rows, count: number): number[] {
  const changed = new Set<number>();
  for (const [id, row] of rows) if (before.get(id) !== row) changed.add(shardOf(id, count));
  for (const id of before.keys()) if (!rows.has(id)) changed.add(shardOf(id, count));
  return [...changed];
}

function serialise(rows: Rows, count: number, indexes: number[]): Map<number, string> {
  const groups = new Map(indexes.map((index) => [index, [] as Row[]]));
  for (const [id, row] of rows) groups.get(shardOf(id, count))?.push(row);
  return new Map([...groups].map(([index, group]) => [index, JSON.stringify(group)]));
}

/** The shards that differ from what is stored. A table that outgrows its shards is split into twice as many. */
export function planShards(rows: Rows, stored?: { rows: Rows; count: number }): ShardPlan {
  for (let count = stored?.count ?? 1; ; count *= 2) {
    const indexes =
      count === stored?.count ? changedShards(rows, stored.rows, count) : [...Array(count).keys()];
    const texts = serialise(rows, count, indexes);
    if (count >= rows.size || [...texts.values()].every(fits)) return { count, texts };
  }
}
