import type { Edit } from './slice';

export type Revision = Pick<Edit, 'label' | 'request' | 'effects'>;
export type Fields = Record<string, unknown>;
type Body = Fields & { was?: Fields };

/** A booking's place is one decision, so these are given up together. */
const PLACE = ['start', 'end', 'stationId'];

export const bodyOf = ({ request }: Revision): Body => (request.body ?? {}) as Body;

/** The colleague's values of the fields that clashed. */
export const theirFields = ({ problem }: Edit): Fields => (problem?.current ?? {}) as Fields;

const without = (fields: Fields, names: string[]): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));

function revise(edit: Edit, body: Body, show: (set: Fields) => Fields = (set) => set): Revision {
  return {
    label: edit.label,
    request: { ...edit.request, body },
    effects: edit.effects.map((effect) => ('set' in effect ? { ...effect, set: show(effect.set) } : effect)),
  };
}

export const unchanged = ({ label, request, effects }: Edit): Revision => ({ label, request, effects });

export function keepingMine(edit: Edit): Revision {
  const body = bodyOf(edit);
  return revise(edit, { ...body, was: { ...body.was, ...theirFields(edit) } });
}

/** The part of the edit that did not clash, or null if there is none. */
export function keepingTheirs(edit: Edit): Revision | null {
  const clashed = Object.keys(theirFields(edit));
  const yielded = clashed.some((field) => PLACE.includes(field)) ? [...clashed, ...PLACE] : clashed;
  const { was = {}, ...mine } = bodyOf(edit);
  const rest = without(mine, yielded);
  if (Object.keys(rest).length === 0) return null;
  return revise(edit, { ...rest, was: without(was, yielded) }, (set) => without(set, yielded));
}

export function movedTo(edit: Edit, slot: { start: string; end: string }, label: string): Revision {
  const body = bodyOf(edit);
  const moved = { ...body, start: slot.start, ...('end' in body && { end: slot.end }) };
  return { ...revise(edit, moved, (set) => ({ ...set, ...slot })), label };
}

/** A held edit expects to replace the refused one's values. It must expect those that will stand instead. */
function rebase(held: Edit, refused: Edit, revision: Revision | null): Edit {
  const body = bodyOf(held);
  if (!body.was || held.request.url !== refused.request.url) return held;
  const standing: Fields = { ...bodyOf(refused).was, ...(revision && bodyOf(revision)) };
  const was = Object.fromEntries(
    Object.entries(body.was).map(([field, value]) => [
      field,
      field in bodyOf(refused) && field in standing ? standing[field] : value,
    ]),
  );
  return { ...held, request: { ...held.request, body: { ...body, was } } };
}

/** The outbox with a refused edit replaced or removed, and the edits that it held back set free. */
export function replaceEdit(edits: Edit[], refused: Edit, next: (Revision & { key: string }) | null): Edit[] {
  return edits.flatMap((edit) => {
    if (edit.key === refused.key) return next ? [{ ...next, after: edit.after }] : [];
    if (!edit.after?.includes(refused.key)) return [edit];
    const after = edit.after.flatMap((key) => (key === refused.key ? (next?.key ?? []) : key));
    // One that builds on a later edit as well already expects that edit's values.
    return [{ ...(edit.after.at(-1) === refused.key ? rebase(edit, refused, next) : edit), after }];
  });
}
