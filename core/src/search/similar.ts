import Fuse from 'fuse.js';
import type { Directory } from './directory';
import { listed, type Match } from './match';
import type { Query } from './query';

const SHORTEST_MISTYPED_WORD = 4;
const MOST_WORDS = 4;
const MOST_SIMILAR = 10;
const FUSE_OPTIONS = { includeScore: true, threshold: 0.4, ignoreLocation: true, isCaseSensitive: true };

const vocabularies = new WeakMap<Directory, string[]>();

function vocabularyOf(directory: Directory): string[] {
  const words = vocabularies.get(directory) ?? [...new Set(directory.flatMap((entry) => entry.nameWords))];
  vocabularies.set(directory, words);
  return words;
}

/** A cheap test that spares Fuse nearly all of the vocabulary. */
function couldBe(typed: string, word: string): boolean {
  if (Math.abs(word.length - typed.length) > 2) return false;
  let allowed = typed.length > 6 ? 2 : 1;
  for (const letter of typed) if (!word.includes(letter) && --allowed < 0) return false;
  return true;
}

/** The name words that a typed word may stand for, each with its distance from 0 to 1. */
function readingsOf(typed: string, vocabulary: string[]): Map<string, number> {
  const readings = new Map<string, number>();
  if (typed.length >= SHORTEST_MISTYPED_WORD) {
    const candidates = vocabulary.filter((word) => couldBe(typed, word));
    for (const { item, score = 1 } of new Fuse(candidates, FUSE_OPTIONS).search(typed))
      readings.set(item, score + Math.abs(item.length - typed.length) / 100);
  }
  for (const word of vocabulary) if (word.startsWith(typed)) readings.set(word, 0);
  return readings;
}

/** Customers whose name is a typo away, closest first, leaving out those already found. Numbers are never guessed at. */
export function findSimilar(directory: Directory, query: Query, found: readonly Match[]): Match[] {
  const { words, text } = query;
  if (text.length < SHORTEST_MISTYPED_WORD || words.length > MOST_WORDS || /[\d@%_\\]/.test(text)) return [];
  const vocabulary = vocabularyOf(directory);
  const readings = words.map((word) => readingsOf(word, vocabulary));
  const shown = new Set(found.map((match) => match.entry));

  const close = [];
  for (const entry of directory) {
    let distance = 0;
    for (const reading of readings) {
      let nearest = Infinity;
      for (const word of entry.nameWords) nearest = Math.min(nearest, reading.get(word) ?? Infinity);
      distance += nearest;
    }
    if (distance < Infinity && !shown.has(entry)) close.push({ entry, distance });
  }
  return close
    .sort((a, b) => a.distance - b.distance || (a.entry.sortKey < b.entry.sortKey ? -1 : 1))
    .slice(0, MOST_SIMILAR)
    .map(({ entry }) => listed(entry));
}
