import type { Directory, Entry } from './directory';

const lastSeen = ({ customer }: Entry): string => customer.lastVisitAt ?? customer.createdAt;

/** The customers who last visited or were last added, latest first. */
export function recentEntries(directory: Directory, count: number): Entry[] {
  const latest: Entry[] = [];
  for (const entry of directory) {
    const oldest = latest[count - 1];
    if (oldest && lastSeen(entry) <= lastSeen(oldest)) continue;
    const before = latest.findIndex((other) => lastSeen(other) < lastSeen(entry));
    latest.splice(before < 0 ? latest.length : before, 0, entry);
    latest.splice(count);
  }
  return latest;
}
