import { newPassword } from '@studio/core/auth/api';
import { studioProfile } from '@studio/core/studios/api';
import { userFields } from '@studio/core/users/api';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { issuePasswordLink } from '../auth/passwordLinks';
import { hashPassword, setPassword } from '../auth/passwords';
import { createScope, type Scope } from '../scope';
import type { Services } from '../services';
import { insertUser } from '../users/accounts';

export const newStudio = studioProfile.extend({
  adminName: userFields.shape.name,
  adminEmail: userFields.shape.email,
  adminPassword: newPassword.optional(),
});

export type CreatedStudio = { studioId: string; adminId: string; inviteUrl: string | null };

/**
 * Creates a studio and its first administrator, who gets the given password or else an invite link.
 * `furnish` adds to it in the same transaction.
 */
export async function createStudio(
  services: Services,
  { adminName, adminEmail, adminPassword, ...profile }: z.output<typeof newStudio>,
  furnish?: (scope: Scope) => Promise<void>,
): Promise<CreatedStudio> {
  const studioId = randomUUID();
  const passwordHash = adminPassword && (await hashPassword(adminPassword));
  return services.db.read({ studioId }, async ({ tx }) => {
    await tx.insertInto('changeCounters').values({ studioId }).execute();
    await sql`select enter_studio(${studioId}, null, true)`.execute(tx);
    await tx
      .insertInto('studios')
      .values({ ...profile, id: studioId })
      .execute();
    const admin = await insertUser(tx, { name: adminName, email: adminEmail, role: 'admin' });
    const scope = createScope(services, studioId, { tx, role: 'admin' }, admin.id);
    if (passwordHash) await setPassword(tx, admin.id, passwordHash);
    await furnish?.(scope);
    return {
      studioId,
      adminId: admin.id,
      inviteUrl: passwordHash ? null : await issuePasswordLink(scope, admin),
    };
  });
}
