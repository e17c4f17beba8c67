import type { Directory } from './directory';
import type { Query } from './query';

const STEM = 3;
const STEMS_KEPT = 2000;
const byStem = new WeakMap<Directory, Map<string, Directory>>();

function containing(entries: Directory, word: string, digits: string | undefined): Directory {
  return entries.filter(
    (entry) => entry.everything.includes(word) || (digits !== undefined && entry.phone.includes(digits)),
  );
}

/** The entries that could match. Those for a query's first characters are kept, so later keystrokes skip the full scan. */
export function candidatesFor(directory: Directory, query: Query): Directory {
  const word = query.wordCodes.reduce((a, b) => (b.length > a.length ? b : a));
  const digits = query.digits === '' ? undefined : query.dialled;
  const stems = [word.slice(0, STEM), digits?.slice(0, STEM)] as const;
  const key = JSON.stringify(stems);

  const known = byStem.get(directory) ?? new Map<string, Directory>();
  byStem.set(directory, known);
  if (known.size >= STEMS_KEPT) known.clear();
  const near = known.get(key) ?? containing(directory, ...stems);
  known.set(key, near);
  return containing(near, word, digits);
}
