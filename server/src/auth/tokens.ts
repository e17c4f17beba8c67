import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { randomBytes, webcrypto } from 'node:crypto';
import type { Transactions } from '../database/transactions';
import { signInAgain } from './refusals';

export type Caller = { studioId: string; userId: string; sessionId: string };
export type RefreshClaims = Caller & { generation: number };

export type Tokens = {
  issue: (claims: RefreshClaims) => Promise<{ accessToken: string; refreshToken: string }>;
  readAccess: (token: string) => Promise<Caller>;
  readRefresh: (token: string) => Promise<RefreshClaims>;
};

const LIFETIME = { access: '15 minutes', refresh: '90 days' };
type Use = keyof typeof LIFETIME;
type Payload = RefreshClaims & { exp: number };

/** The secret is made at first start and kept in the database, where every server finds the same one. */
async function loadKey(db: Transactions): Promise<webcrypto.CryptoKey> {
  const { tokenSecret } = await db.acrossStudios(async (tx) => {
    await tx
      .insertInto('serverState')
      .values({ tokenSecret: randomBytes(32).toString('hex') })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return tx.selectFrom('serverState').select('tokenSecret').executeTakeFirstOrThrow();
  });
  return webcrypto.subtle.importKey(
    'raw',
    Buffer.from(tokenSecret, 'hex'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
}

export async function openTokens(db: Transactions): Promise<Tokens> {
  const key = await loadKey(db);
  const verified = new LRUCache<string, Payload>({ max: 10_000 });

  const sign = (use: Use, claims: RefreshClaims): Promise<string> =>
    new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(claims.userId)
      .setAudience(use)
      .setExpirationTime(LIFETIME[use])
      .sign(key);

  async function verify(use: Use, token: string): Promise<Payload> {
    try {
      return (await jwtVerify<Payload>(token, key, { audience: use, algorithms: ['HS256'] })).payload;
    } catch {
      throw signInAgain();
    }
  }

  return {
    issue: async (claims) => ({
      accessToken: await sign('access', claims),
      refreshToken: await sign('refresh', claims),
    }),
    async readAccess(token) {
      const known = verified.get(token);
      if (known && known.exp * 1000 > Date.now()) return known;
      const payload = await verify('access', token);
      verified.set(token, payload);
      return payload;
    },
    readRefresh: (token) => verify('refresh', token),
  };
}
