import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';

const CHANNEL = 'studio_changed';
const BATCH_MS = 25;
const RECONNECT_MS = 1000;

/** Tells waiting polls that a studio was written to, by this process or by another server. */
export type ChangeFeed = {
  announce: (studioId: string) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (studioId: string, listener: () => void) => () => void;
  close: () => Promise<void>;
};

type Relay = { send: (studioId: string) => void; close: () => Promise<void> };

/** NOTIFY goes out after the commit and in batches, because inside a transaction it serialises all commits. */
function relayThroughPostgres(url: string, events: EventEmitter): Relay {
  const self = randomUUID();
  const unsent = new Set<string>();
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  function connect(): void {
    const own = (client = new pg.Client({ connectionString: url, pipeline: true }));
    const reconnect = (): void => {
      if (client !== own) return;
      client = undefined;
      retry = setTimeout(connect, RECONNECT_MS);
    };
    own.on('error', reconnect).on('notification', ({ payload = '' }) => {
      const [sender, studioId = ''] = payload.split(' ');
      if (sender !== self) events.emit(studioId);
    });
    own
      .connect()
      .then(() => own.query(`listen ${CHANNEL}`))
      // Anything may have changed while nobody listened.
      .then(() => events.eventNames().forEach((studioId) => events.emit(studioId)), reconnect);
  }

  function flush(): void {
    const payloads = [...unsent].map((studioId) => `${self} ${studioId}`);
    unsent.clear();
    // If this is lost, the other servers' polls find the change when they time out.
    client
      ?.query(`select pg_notify('${CHANNEL}', p) from unnest($1::text[]) p`, [payloads])
      .catch(() => undefined);
  }

  connect();
  return {
    send(studioId) {
      if (unsent.size === 0) setTimeout(flush, BATCH_MS);
      unsent.add(studioId);
    },
    async close() {
      const last = client;
      client = undefined;
      clearTimeout(retry);
      await last?.end();
    },
  };
}

export function openChangeFeed(databaseUrl: string | undefined): ChangeFeed {
  const events = new EventEmitter().setMaxListeners(0);
  const relay = databaseUrl ? relayThroughPostgres(databaseUrl, events) : undefined;
  return {
    announce(studioId) {
      events.emit(studioId);
      relay?.send(studioId);
    },
    subscribe(studioId, listener) {
      events.on(studioId, listener);
      return () => events.off(studioId, listener);
    },
    close: async () => relay?.close(),
  };
}
