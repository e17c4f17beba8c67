import { foldText } from '../search/fold';
import { WALK_IN, type Customer } from './model';

export type Likeness = 'phone' | 'email' | 'name';
export type DuplicatePair = { older: Customer; newer: Customer; shared: Likeness[] };

const LIKENESSES: readonly Likeness[] = ['phone', 'email', 'name'];

function keyOf(customer: Customer, likeness: Likeness): string | null {
  if (likeness !== 'name') return customer[likeness];
  return customer.name === WALK_IN ? null : foldText(customer.name).split(' ').sort().join(' ');
}

/** Two people with one name and a different phone each are taken to be namesakes. */
const namesakes = (a: Customer, b: Customer): boolean => Boolean(a.phone && b.phone && a.phone !== b.phone);

/** Pairs that share a phone, an email or a name in any order, those with most in common first. */
export function findDuplicates(customers: Iterable<Customer>): DuplicatePair[] {
  const byAge = [...customers].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  const pairs = new Map<string, DuplicatePair>();
  for (const likeness of LIKENESSES) {
    const firstWith = new Map<string, Customer>();
    for (const newer of byAge) {
      const key = keyOf(newer, likeness);
      if (!key) continue;
      const older = firstWith.get(key);
      if (!older) {
        firstWith.set(key, newer);
        continue;
      }
      const shared = pairs.get(older.id + newer.id)?.shared ?? [];
      if (likeness === 'name' && shared.length === 0 && namesakes(older, newer)) continue;
      pairs.set(older.id + newer.id, { older, newer, shared: [...shared, likeness] });
    }
  }
  return [...pairs.values()].sort((a, b) => b.shared.length - a.shared.length);
}
