import { ruleRefuses } from '@studio/core/contract/problem';
import type { User } from '@studio/core/users/model';
import type { Tx } from '../database/tables';

/** Emails are unique across studios, which only the constraint can see. */
export function explainTakenEmail(error: unknown): never {
  if ((error as { constraint?: string }).constraint !== 'one_account_per_email') throw error;
  const message = 'This email has an account already';
  throw ruleRefuses('duplicate_email', message, { fields: { email: message } });
}

export async function insertUser(
  tx: Tx,
  fields: Pick<User, 'name' | 'email' | 'role'> & { id?: string },
): Promise<User> {
  const user = await tx
    .insertInto('users')
    .values(fields)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(explainTakenEmail);
  await tx.insertInto('credentials').values({ userId: user.id }).execute();
  return user;
}

/** Refuses unless the studio has another administrator who can sign in. */
export async function requireAnotherAdmin(tx: Tx, userId: string): Promise<void> {
  const other = await tx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('joinedAt', 'is not', null)
    .where('id', '<>', userId)
    .executeTakeFirst();
  if (!other)
    throw ruleRefuses(
      'last_admin',
      'The studio needs an active administrator. Make somebody else one first.',
    );
}
