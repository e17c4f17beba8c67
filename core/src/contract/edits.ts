import { z } from 'zod';
import { ruleRefuses } from './problem';

/** The values that an edit replaces, by field. With them the server can tell a merge from a clash. */
export const was = z.record(z.string().max(40), z.unknown()).optional();

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The fields of `next` that differ from `row`, and the values that they replace. */
export function changesTo<Row extends object, Next extends Partial<Row>>(
  row: Row,
  next: Next,
): { set: Partial<Next>; was: Record<string, unknown> } {
  const before = row as Record<string, unknown>;
  const changed = Object.entries(next).filter(
    ([field, value]) => value !== undefined && !same(before[field], value),
  );
  return {
    set: Object.fromEntries(changed) as Partial<Next>,
    was: Object.fromEntries(changed.map(([field]) => [field, before[field] ?? null])),
  };
}

/** Refuses with `edit_conflict` when somebody else gave one of the edited fields a different value meanwhile. */
export function refuseClashes(row: object, changes: object, replaced: Record<string, unknown> = {}): void {
  const current = new Map<string, unknown>(Object.entries(row));
  const wanted = new Map<string, unknown>(Object.entries(changes));
  const clashing = Object.keys(replaced).filter(
    (field) =>
      current.has(field) &&
      wanted.has(field) &&
      !same(current.get(field), replaced[field]) &&
      !same(current.get(field), wanted.get(field)),
  );
  if (clashing.length === 0) return;
  throw ruleRefuses('edit_conflict', 'A colleague changed this meanwhile', {
    current: Object.fromEntries(clashing.map((field) => [field, current.get(field)])),
  });
}
