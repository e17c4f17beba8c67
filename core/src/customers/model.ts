import { z } from 'zod';

export const WALK_IN = 'Walk-in';

export const contactChannel = z.enum(['email', 'sms'], 'Choose email or sms');
export type ContactChannel = z.output<typeof contactChannel>;

/** Kept by the server from the whole history. A visit is a booking on which work began. */
export const visitFigures = z.object({
  visits: z.number(),
  /** The total of ready and released bookings. */
  spent: z.string(),
  noShows: z.number(),
  lastVisitAt: z.string().nullable(),
  lastServiceIds: z.array(z.string()),
});
export type VisitFigures = z.output<typeof visitFigures>;
export const NO_VISITS: VisitFigures = {
  visits: 0,
  spent: '0.00',
  noShows: 0,
  lastVisitAt: null,
  lastServiceIds: [],
};

export const customerSchema = z.object({
  id: z.string(),
  studioId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  preferredChannel: contactChannel,
  marketingConsent: z.boolean(),
  consentChangedAt: z.string().nullable(),
  /** The pinned note. */
  notes: z.string().nullable(),
  createdAt: z.string(),
  ...visitFigures.shape,
});
export type Customer = z.output<typeof customerSchema>;

/** The channel of a new customer who named none: the one that can reach them. */
export function defaultChannel(contacts: { phone?: string | null; email?: string | null }): ContactChannel {
  return contacts.email && !contacts.phone ? 'email' : 'sms';
}
