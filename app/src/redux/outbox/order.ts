import type { Edit, Effect } from './slice';

export const isWaiting = (edit: Edit): boolean => edit.appliedAt === undefined && !edit.problem;

function overwrites(later: Effect, earlier: Effect): boolean {
  if (later.id !== earlier.id) return false;
  return (
    !('set' in later && 'set' in earlier) || Object.keys(later.set).some((field) => field in earlier.set)
  );
}

/** The keys of the waiting edits that a new one builds on: it names a row they create, or changes a field again. */
export function prerequisitesOf(edit: Pick<Edit, 'request' | 'effects'>, edits: Edit[]): string[] {
  const request = JSON.stringify(edit.request);
  const buildsOn = (earlier: Effect): boolean =>
    ('create' in earlier && request.includes(earlier.id)) ||
    edit.effects.some((effect) => overwrites(effect, earlier));
  return edits.filter((other) => isWaiting(other) && other.effects.some(buildsOn)).map(({ key }) => key);
}

/** The waiting edits that build, directly or not, on a refused one. */
export function heldEdits(edits: Edit[]): Edit[] {
  const stuck = new Set<string>();
  for (const { key, problem, after } of edits)
    if (problem || after?.some((earlier) => stuck.has(earlier))) stuck.add(key);
  return edits.filter((edit) => isWaiting(edit) && stuck.has(edit.key));
}

export function nextToSend(edits: Edit[]): Edit | undefined {
  const held = new Set(heldEdits(edits));
  return edits.find((edit) => isWaiting(edit) && !held.has(edit));
}
