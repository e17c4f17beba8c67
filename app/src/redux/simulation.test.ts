import { createCustomer, updateCustomer } from '@studio/core/customers/api';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { serverForSuite } from '../../../server/src/testing/suite';
import { memoryStorage } from '../services/testing/memoryStorage';

const server = await serverForSuite();

function seeded(seed: number) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Starts the app's real store over a phone's disk. `fate` decides what becomes of each request. */
async function boot(account, values: Map<string, string>, fate: () => string) {
  const disk = memoryStorage(values);
  const session = { server: server.url, user: account.user, tokens: { accessToken: account.token } };
  let alive = true;
  const forever = new Promise(() => undefined);
  vi.resetModules();
  vi.doMock('../infrastructure/ids', () => ({ newId: randomUUID }));
  vi.doMock('../infrastructure/connectivity', () => ({ onConnectionChange: () => () => undefined }));
  vi.doMock('../infrastructure/storage', () => ({ storage: disk }));
  vi.doMock('../infrastructure/secrets', () => ({ readSecret: async () => JSON.stringify(session) }));
  const { createClient, ...rest } = await vi.importActual('../api/client');
  async function adapter({ method, url, params = {}, data, headers }) {
    const outcome = fate();
    if (!alive) await forever;
    if (outcome === 'dropped') throw new Error(outcome);
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== undefined));
    const key = { 'idempotency-key': headers['Idempotency-Key'] ?? '' };
    const answer = await account.send(method.toUpperCase(), `${url}?${query}`, data && JSON.parse(data), key);
    if (!alive) await forever;
    if (outcome === 'answer lost') throw new Error(outcome);
    return { status: answer.status, data: answer.body, headers: Object.fromEntries(answer.headers) };
  }
  vi.doMock('../api/client', () => ({
    ...rest,
    createClient: (given) => createClient({ ...given, adapter }),
  }));
  const { store } = await import('./store');
  const { queueEdit } = await import('./writes');
  await store.dispatch((await import('./session/actions')).restoreSession());
  return {
    disk,
    state: store.getState,
    queue: (endpoint, input, effect) =>
      store.dispatch(queueEdit(endpoint, input, { label: input.body.notes, effects: [effect] })),
    kill() {
      alive = false;
      disk.write = disk.remove = () => forever;
    },
  };
}

test('three phones on a bad network, with restarts, end equal to the server and lose no edit', async () => {
  const studio = await server.studio();
  const { id } = studio.customer;
  const [network, users] = [seeded(20_241), seeded(777_013)];
  let stormy = true;
  const fate = () => (stormy && ['dropped', 'answer lost'][Math.floor(network() * 6)]) || 'delivered';
  const accounts = [studio.admin, await studio.addEmployee(), await studio.addEmployee()];
  const phones = [];
  for (const account of accounts) phones.push(await boot(account, new Map(), fate));

  const added = [];
  const noted = [];
  for (let step = 0; step < 45; step++) {
    const [which, roll, notes] = [step % 3, users(), `Edit ${step}`];
    const phone = phones[which];
    if (roll < 0.15) {
      phone.kill();
      phones[which] = await boot(accounts[which], phone.disk.values, fate);
    } else if (roll < 0.6) {
      // Without an id, only the idempotency key keeps a repeat from adding the customer twice.
      const body = { name: notes, notes };
      await phone.queue(createCustomer, { body }, { table: 'customers', id: randomUUID(), create: body });
      added.push(notes);
    } else {
      const was = { notes: phone.state().copy.tables.customers.get(id)?.notes ?? null };
      await phone.queue(
        updateCustomer,
        { params: { id }, body: { notes, was } },
        { table: 'customers', id, set: { notes } },
      );
      noted.push(notes);
    }
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
  stormy = false;

  const { nextToSend } = await import('./outbox/order');
  await vi.waitFor(
    async () => {
      for (const phone of phones) expect(nextToSend(phone.state().outbox)).toBeUndefined();
      const { customers } = (await studio.admin.get('/sync')).rows;
      for (const phone of phones)
        expect(phone.state().copy.tables.customers).toEqual(new Map(customers.map((row) => [row.id, row])));
      expect(customers.map(({ name }) => name).sort()).toEqual([...added, studio.customer.name].sort());
    },
    { timeout: 90_000, interval: 300 },
  );
  const listed = phones.flatMap((phone) => phone.state().outbox.filter((edit) => !edit.appliedAt));
  const answers = await server.services.db.acrossStudios((tx) =>
    tx.selectFrom('storedAnswers').select('answer').execute(),
  );
  const applied = answers.map(({ answer }) => answer).filter((answer) => answer.id === id);
  expect([...applied.map(({ notes }) => notes), ...listed.map(({ label }) => label)].sort()).toEqual(
    noted.sort(),
  );
  phones.forEach((phone) => phone.kill());
}, 180_000);

test('an edit that cannot be saved is reported and not shown', async () => {
  const { admin, customer } = await server.studio();
  const { id } = customer;
  const phone = await boot(admin, new Map(), () => 'delivered');
  phone.disk.full = true;
  const set = { notes: 'No wax' };
  await expect(
    phone.queue(updateCustomer, { params: { id }, body: set }, { table: 'customers', id, set }),
  ).rejects.toThrow('no storage left');
  expect(phone.state().outbox).toEqual([]);
  phone.kill();
});
