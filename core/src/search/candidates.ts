import type { Directory, Entry } from './directory';
import type { Query } from './query';

/** Every entry's text in one string, which scans far faster than as many small ones. */
type Joined = { text: string; ends: number[] };
const joined = new WeakMap<Directory, Joined>();

function joinedOf(directory: Directory): Joined {
  let known = joined.get(directory);
  if (!known) {
    let end = 0;
    const texts = directory.map((entry) => entry.everything);
    known = { text: texts.join('\n'), ends: texts.map((text) => (end += text.length + 1)) };
    joined.set(directory, known);
  }
  return known;
}

function positionsContaining({ text, ends }: Joined, part: string): number[] {
  const positions = [];
  for (let position = 0, from = 0; position < ends.length; position++) {
    const at = text.indexOf(part, from);
    if (at < 0) break;
    while ((from = ends[position] ?? Infinity) <= at) position++;
    positions.push(position);
  }
  return positions;
}

/** The entries that could match, in the directory's order. */
export function candidatesFor(directory: Directory, { wordCodes, digits, dialled }: Query): Entry[] {
  const word = wordCodes.reduce((a, b) => (b.length > a.length ? b : a));
  const parts = digits === '' || dialled === word ? [word] : [word, dialled];
  const positions = new Set(parts.flatMap((part) => positionsContaining(joinedOf(directory), part)));
  return Array.from(Uint32Array.from(positions).sort(), (position) => directory[position] as Entry);
}
