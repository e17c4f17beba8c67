import { foldCode, foldText } from './fold';
import type { Query } from './query';

export type Piece = { text: string; marked: boolean };
export type HighlightAs = 'words' | 'code' | 'phone';

function needlesOf(query: Query, as: HighlightAs): string[] {
  if (as === 'words') return query.words;
  return as === 'code' ? [query.code] : [query.digits, query.dialled];
}

/** Splits text, as it is written, into the pieces that the query matched and the rest. */
export function highlight(text: string, query: Query, as: HighlightAs): Piece[] {
  const letters = [...text];
  const fold = as === 'words' ? foldText : foldCode;
  const origins: number[] = [];
  let folded = '';
  letters.forEach((letter, at) => {
    folded += as === 'words' && /[\s-]/.test(letter) ? ' ' : fold(letter);
    while (origins.length < folded.length) origins.push(at);
  });

  const marks = letters.map(() => false);
  for (const needle of needlesOf(query, as)) {
    const wordStart = ` ${folded}`.indexOf(` ${needle}`);
    const start = wordStart >= 0 ? wordStart : folded.indexOf(needle);
    if (needle === '' || start < 0) continue;
    marks.fill(true, origins[start], (origins[start + needle.length - 1] ?? 0) + 1);
  }

  const pieces: Piece[] = [];
  letters.forEach((letter, at) => {
    const last = pieces.at(-1);
    const marked = marks[at] === true;
    if (last?.marked === marked) last.text += letter;
    else pieces.push({ text: letter, marked });
  });
  return pieces;
}
