import type { SignedIn } from '@studio/core/auth/api';
import { Refusal } from '@studio/core/contract/problem';
import { DAY, toIso } from '@studio/core/time';
import type { User } from '@studio/core/users/model';
import { hash, randomBytes } from 'node:crypto';
import type { Tx } from '../database/tables';
import { publicBase } from '../http/links';
import { inStudio, type Scope } from '../scope';
import type { Services } from '../services';
import { hashPassword, setPassword } from './passwords';
import { startSession } from './sessions';

const INVITE_LIFETIME = 7 * DAY;
const RESET_LIFETIME = DAY;

const deadLink = (): Refusal =>
  new Refusal(400, {
    code: 'invalid_link',
    message: 'This link was used or has expired',
    fields: { token: 'Ask your administrator for a new link' },
  });

/**
 * Makes the single-use link that sets a user's password, replacing any earlier one.
 * Without a public address it is a bare path, which the app and the command line complete with the address they use.
 */
export async function issuePasswordLink(scope: Scope, user: User): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  const linkExpiresAt = toIso(Date.now() + (user.joinedAt ? RESET_LIFETIME : INVITE_LIFETIME));
  await scope.tx
    .updateTable('credentials')
    .set({ linkHash: hash('sha256', token), linkExpiresAt })
    .where('userId', '=', user.id)
    .execute();
  return `${(await publicBase(scope)) ?? ''}/invite/${token}`;
}

export function findLinkOwner(
  tx: Tx,
  token: string,
): Promise<{ studioId: string; userId: string } | undefined> {
  return tx
    .selectFrom('credentials')
    .select(['studioId', 'userId'])
    .where('linkHash', '=', hash('sha256', token))
    .where('linkExpiresAt', '>', toIso(Date.now()))
    .executeTakeFirst();
}

export async function redeemPasswordLink(
  services: Services,
  token: string,
  password: string,
): Promise<SignedIn> {
  const owner = await services.db.acrossStudios((tx) => findLinkOwner(tx, token));
  if (!owner) throw deadLink();
  const passwordHash = await hashPassword(password);
  return inStudio(services, owner.studioId, 'write', async (scope) => {
    // Looked up again under the write lock, so that two uses at once cannot both succeed.
    if (!(await findLinkOwner(scope.tx, token))) throw deadLink();
    await setPassword(scope.tx, owner.userId, passwordHash);
    return startSession(scope, owner.userId);
  });
}
