import { hash, verify } from '@node-rs/argon2';
import { toIso } from '@studio/core/time';
import { randomUUID } from 'node:crypto';
import type { Tx } from '../database/tables';

// Keyboards differ in how they compose accented letters.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

let decoy: Promise<string> | undefined;

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await (decoy ??= hashPassword(randomUUID()))), password.normalize('NFKC'));
}

/** Stores the password, voids any invite or reset link, and ends the user's sessions except `keepSessionId`. */
export async function setPassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
  keepSessionId?: string,
): Promise<void> {
  await tx
    .updateTable('credentials')
    .set({ passwordHash, linkHash: null, linkExpiresAt: null })
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('users')
    .set({ joinedAt: toIso(Date.now()) })
    .where('id', '=', userId)
    .where('joinedAt', 'is', null)
    .execute();
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keepSessionId ?? null)
    .execute();
}
