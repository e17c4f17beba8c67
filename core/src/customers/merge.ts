import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { byId, id } from '../contract/fields';
import { customerSchema, WALK_IN, type Customer } from './model';

export const mergeCustomer = endpoint({
  method: 'POST',
  path: '/customers/:id/merge',
  summary: 'Move everything of a duplicate to this customer, and remove the duplicate',
  access: 'admin',
  params: byId,
  body: z.object({ duplicateId: id('Choose the duplicate') }),
  response: customerSchema,
});

export type Details = Pick<
  Customer,
  'name' | 'phone' | 'email' | 'preferredChannel' | 'marketingConsent' | 'consentChangedAt' | 'notes'
>;

const NOTED_AS = { name: 'Also known as', phone: 'Other phone', email: 'Other email' } as const;
type Contact = keyof typeof NOTED_AS;
const CONTACTS = Object.keys(NOTED_AS) as Contact[];

/** Note lines for the names and contacts in `other` that `kept` has no room for. */
function displaced(kept: Pick<Details, Contact>, other: Partial<Pick<Details, Contact>>): string[] {
  return CONTACTS.filter((field) => other[field] && ![kept[field], WALK_IN].includes(other[field])).map(
    (field) => `${NOTED_AS[field]}: ${other[field]}`,
  );
}

const joinNotes = (...notes: (string | null | undefined)[]): string | null =>
  [...new Set(notes)].filter(Boolean).join('\n') || null;

/** The kept record wins, and what does not fit goes into its note. The later decision on consent stands. */
export function mergedDetails(kept: Details, duplicate: Details): Details {
  const contacts = {
    name: kept.name === WALK_IN ? duplicate.name : kept.name,
    phone: kept.phone ?? duplicate.phone,
    email: kept.email ?? duplicate.email,
  };
  const decided = (duplicate.consentChangedAt ?? '') > (kept.consentChangedAt ?? '') ? duplicate : kept;
  return {
    ...contacts,
    preferredChannel: (kept.phone || kept.email ? kept : duplicate).preferredChannel,
    marketingConsent: decided.marketingConsent,
    consentChangedAt: decided.consentChangedAt,
    notes: joinNotes(kept.notes, duplicate.notes, ...displaced(contacts, duplicate)),
  };
}

/** An edit made to a record that has since been merged, rewritten so that it erases nothing its author never saw. */
export function lateEdit(
  kept: Details,
  changes: Partial<Details>,
  was: Record<string, unknown> = {},
): Partial<Details> {
  const unseen = CONTACTS.filter((field) => changes[field] !== undefined && kept[field] !== was[field]);
  const after = { ...kept, ...changes };
  const lost = displaced(after, Object.fromEntries(unseen.map((field) => [field, kept[field]])));
  const rewritten = changes.notes !== undefined && typeof was.notes === 'string' ? was.notes : null;
  const rest =
    rewritten === null ? kept.notes : `\n${kept.notes ?? ''}\n`.replace(`\n${rewritten}\n`, '\n').trim();
  return { ...changes, notes: joinNotes(rest, changes.notes, ...lost) };
}
