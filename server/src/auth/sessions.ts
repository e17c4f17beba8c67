import type { SignedIn } from '@studio/core/auth/api';
import { toIso } from '@studio/core/time';
import { requireRow } from '../database/rows';
import type { Scope } from '../scope';
import type { Services } from '../services';
import { accountDisabled, signInAgain } from './refusals';

export async function startSession({ tx, services, studioId }: Scope, userId: string): Promise<SignedIn> {
  const user = await requireRow(tx, 'users', userId);
  if (!user.active) throw accountDisabled();
  const session = await tx
    .insertInto('sessions')
    .values({ userId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    ...(await services.tokens.issue({ studioId, userId, sessionId: session.id, generation: 0 })),
    user,
  };
}

/**
 * Rotates a refresh token. The previous one keeps working until its successor is used, so a lost answer costs nothing.
 * Any older one must be a copy, and ends the session.
 */
export async function refreshSession({ db, tokens }: Services, refreshToken: string): Promise<SignedIn> {
  const { studioId, userId, sessionId, generation: presented } = await tokens.readRefresh(refreshToken);
  const generation = presented + 1;
  const user = await db.read({ studioId, sessionId }, async ({ tx }) => {
    const { numUpdatedRows } = await tx
      .updateTable('sessions')
      .set({ generation, refreshedAt: toIso(Date.now()) })
      .where('id', '=', sessionId)
      .where('generation', '<=', generation)
      .executeTakeFirst();
    if (numUpdatedRows > 0) return requireRow(tx, 'users', userId);
    await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
    return undefined;
  });
  if (!user) throw signInAgain();
  return { ...(await tokens.issue({ studioId, userId, sessionId, generation })), user };
}
