import { MINUTE, overlaps, spanOf, toIso } from '@studio/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const KINDS = ['create', 'move', 'extend', 'push', 'block', 'cancel'] as const;
const MORNING = Date.parse('2087-03-19T07:00:00Z');
const quarter = (index: number) => toIso(MORNING + index * 15 * MINUTE);

const step = fc.record({
  kind: fc.constantFrom('create', ...KINDS),
  station: fc.nat(1),
  at: fc.nat(28),
  quarters: fc.integer({ min: 1, max: 6 }),
  pick: fc.nat(50),
});

test('no sequence of create, move, extend, push, block and cancel leaves an overlap', async () => {
  const succeeded = new Set<string>();
  let pushedBookings = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 30 }), async (steps) => {
      const { admin, stations, book, bookingBody } = await server.studio();
      let bookings = [await book(quarter(8)), await book(quarter(14))];

      for (const { kind, station, at, quarters, pick } of steps) {
        const place = { stationId: stations[station].id, start: quarter(at) };
        const target = bookings[pick % bookings.length];
        const path = `/bookings/${target.id}`;
        const extensionMin = Math.min(480, target.extensionMin + quarters * 15);
        const push = (moves: unknown[]) =>
          admin.send('POST', `${path}/running-late`, { extensionMin, moves });
        const { status } = await {
          create: () => admin.send('POST', '/bookings', bookingBody(place.start, place)),
          move: () => admin.send('PATCH', path, place),
          extend: () => admin.send('PATCH', path, { extensionMin }),
          block: () =>
            admin.send('POST', '/blocks', { ...place, end: quarter(at + quarters), label: 'Repairs' }),
          cancel: () => admin.send('POST', `${path}/status`, { status: 'cancelled' }),
          async push() {
            const preview = await push([]);
            if (preview.body.code !== 'plan_changed') return preview;
            const answer = await push(preview.body.moves);
            expect(answer.status).toBe(200);
            pushedBookings += preview.body.moves.length;
            return answer;
          },
        }[kind]();
        expect([200, 201, 409]).toContain(status);

        const { rows } = await admin.get('/sync');
        const now = rows.bookings.sort((a, b) =>
          `${a.start}${a.createdAt}`.localeCompare(`${b.start}${b.createdAt}`),
        );
        if (status === 409) expect(now).toEqual(bookings);
        else succeeded.add(kind);
        bookings = now;

        const held = [...bookings.filter((row) => row.status !== 'cancelled'), ...(rows.blocks ?? [])];
        const clashing = held.filter((a) =>
          held.some((b) => a !== b && a.stationId === b.stationId && overlaps(spanOf(a), spanOf(b))),
        );
        expect(clashing).toEqual([]);
      }
    }),
    { seed: 20270329, numRuns: 6, endOnFailure: true },
  );

  expect([...succeeded].sort()).toEqual([...KINDS].sort());
  expect(pushedBookings).toBeGreaterThan(0);
}, 180_000);
