import type { Role } from '@studio/core/users/model';
import type pg from 'pg';
import { builderFor, prepared } from './statements';
import type { Tx } from './tables';

/** Whose transaction it is. With a session, the user must still be signed in and active. */
export type Actor = { studioId: string; sessionId?: string };
export type Entered = { tx: Tx; role: Role | null };
export type Writing = Entered & { version: number };

export type Transactions = {
  /** Sees one studio's rows. */
  read: <T>(actor: Actor, work: (entered: Entered) => Promise<T>) => Promise<T>;
  /** As `read`, under the studio's write lock. Keep slow work, such as PDFs and sending, outside. */
  write: <T>(actor: Actor, work: (writing: Writing) => Promise<T>) => Promise<T>;
  /** One statement for a hot path, sent together with the statements that open and close its transaction. */
  readOnce: <Row extends pg.QueryResultRow>(
    actor: Actor,
    text: string,
    values: readonly unknown[],
  ) => Promise<Row[]>;
  /** Sees every studio. Only for finding which studio a sign-in, a public token or a job belongs to. */
  acrossStudios: <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;
};

type EnterRow = { user_role: Role | null; version: number };

const enter = (actor: Actor, writing: boolean): pg.QueryConfig =>
  prepared('select * from enter_studio($1, $2, $3)', [actor.studioId, actor.sessionId ?? null, writing]);

/** The embedded database has one connection, so `work` must never open a second transaction. */
export function createTransactions(pool: pg.Pool, onWritten: (studioId: string) => void): Transactions {
  async function withClient<T>(work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    let broken = false;
    try {
      return await work(client);
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  function transact<T>(first: pg.QueryConfig, work: (tx: Tx, entered: EnterRow) => Promise<T>): Promise<T> {
    return withClient(async (client) => {
      const [, { rows }] = await Promise.all([client.query('begin'), client.query<EnterRow>(first)]);
      const result = await work(builderFor(client), rows[0] as EnterRow);
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('A statement failed, and the transaction was rolled back');
      return result;
    });
  }

  return {
    read: (actor, work) => transact(enter(actor, false), (tx, row) => work({ tx, role: row.user_role })),
    async write(actor, work) {
      const result = await transact(enter(actor, true), (tx, row) =>
        work({ tx, role: row.user_role, version: row.version }),
      );
      onWritten(actor.studioId);
      return result;
    },
    readOnce: <Row extends pg.QueryResultRow>(actor: Actor, text: string, values: readonly unknown[]) =>
      withClient(async (client) => {
        const [, , { rows }] = await Promise.all([
          client.query('begin'),
          client.query(enter(actor, false)),
          client.query<Row>(prepared(text, values)),
          client.query('commit'),
        ]);
        return rows;
      }),
    acrossStudios: (work) => transact({ text: 'select' }, work),
  };
}
