import { z } from 'zod';

export const role = z.enum(['admin', 'employee'], 'Choose admin or employee');
export type Role = z.output<typeof role>;

export const userSchema = z.object({
  id: z.string(),
  studioId: z.string(),
  /** The `sub` of the user's access tokens. */
  authSubject: z.string(),
  name: z.string(),
  email: z.string(),
  role,
  active: z.boolean(),
  pushToken: z.string().nullable(),
  /** When the invite was accepted. */
  joinedAt: z.string().nullable(),
});
export type User = z.output<typeof userSchema>;
