import { sync } from '@studio/core/sync/api';
import type { Api } from '../http/api';
import { callerOf } from '../http/authenticate';
import { readChanges } from './readChanges';

export function addSyncRoutes(api: Api): void {
  const { db } = api.services;
  const waiting = new Set<() => void>();
  let epoch = '';
  let closing = false;

  api.fastify.addHook('onReady', async () => {
    ({ epoch } = await db.acrossStudios((tx) =>
      tx.selectFrom('serverState').select('epoch').executeTakeFirstOrThrow(),
    ));
  });
  api.fastify.addHook('preClose', (closed) => {
    closing = true;
    waiting.forEach((wake) => wake());
    closed();
  });

  api.exchange(sync, async ({ query: { cursor, wait = 0 }, request, reply, read }) => {
    const readPage = () => read(({ tx }) => readChanges(tx, epoch, cursor));
    if (wait === 0) return readPage();

    // Subscribed before the first read, so that no change falls between the two. No connection is held while waiting.
    let wake = (): void => undefined;
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const unsubscribe = db.changes.subscribe(callerOf(request).studioId, wake);
    const timer = setTimeout(wake, wait * 1000);
    waiting.add(wake);
    reply.raw.once('close', wake);
    try {
      const page = await readPage();
      if (page.cursor !== cursor) return page;
      await woken;
      return reply.raw.destroyed ? page : await readPage();
    } finally {
      // Kept alive, the connection would hold up the shutdown until it timed out.
      if (closing) void reply.header('connection', 'close');
      unsubscribe();
      clearTimeout(timer);
      waiting.delete(wake);
    }
  });
}
