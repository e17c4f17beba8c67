import type { Studio } from '@studio/core/studios/model';
import type { Role } from '@studio/core/users/model';
import type { Tx } from './database/tables';
import type { Entered } from './database/transactions';
import type { Services } from './services';

/** One open studio transaction, and who it is for. */
export type Scope = {
  tx: Tx;
  services: Services;
  studioId: string;
  /** Null in jobs and on public pages. */
  user: { id: string; role: Role } | null;
  /** The studio's row, read on first use. */
  studio: () => Promise<Studio>;
};

export type UserScope = Scope & { user: NonNullable<Scope['user']> };

export function createScope(
  services: Services,
  studioId: string,
  { tx, role }: Entered,
  userId?: string,
): Scope {
  let studio: Promise<Studio> | undefined;
  return {
    tx,
    services,
    studioId,
    user: userId && role ? { id: userId, role } : null,
    studio: () =>
      (studio ??= tx.selectFrom('studios').selectAll().where('id', '=', studioId).executeTakeFirstOrThrow()),
  };
}

/** A transaction in one studio on behalf of nobody, for jobs, commands and public pages. */
export function inStudio<T>(
  services: Services,
  studioId: string,
  mode: 'read' | 'write',
  work: (scope: Scope) => Promise<T>,
): Promise<T> {
  return services.db[mode]({ studioId }, (entered) => work(createScope(services, studioId, entered)));
}
