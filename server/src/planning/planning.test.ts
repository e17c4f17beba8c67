import { describe, expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
// Warsaw is at +01:00 until summer time begins on 30 March 2087.
const at = (clock: string, day = '2087-03-19') => new Date(`${day}T${clock}:00+01:00`).toISOString();

async function planningStudio() {
  const studio = await server.studio();
  const blockBody = (start: string, end: string) => ({
    stationId: studio.stations[0].id,
    label: 'Lunch',
    start,
    end,
  });
  return {
    ...studio,
    blockBody,
    block: (start: string, end: string) => studio.admin.post('/blocks', blockBody(start, end)),
    read: ({ id }) => studio.admin.get(`/bookings/${id}`),
  };
}

describe('blocked time', () => {
  test('refuses bookings until it is moved or removed', async () => {
    const { admin, block, book, bookingBody } = await planningStudio();
    const lunch = await block(at('12:00'), at('13:00'));
    expect(await admin.send('POST', '/bookings', bookingBody(at('11:00')))).toMatchObject({
      status: 409,
      body: { code: 'station_busy', nextFreeSlot: { start: at('13:00') } },
    });
    await admin.patch(`/blocks/${lunch.id}`, { start: at('12:30'), end: at('13:30') });
    await book(at('11:00'));
    await admin.delete(`/blocks/${lunch.id}`);
    await book(at('12:30'));
  });

  test('cannot cover a booking, end before it starts or last over 14 days', async () => {
    const { admin, block, blockBody, book } = await planningStudio();
    await book(at('10:00'));
    const lunch = await block(at('12:00'), at('13:00'));
    const answers = [
      await admin.send('POST', '/blocks', blockBody(at('11:00'), at('12:00'))),
      await admin.send('PATCH', `/blocks/${lunch.id}`, { start: at('11:00') }),
      await admin.send('PATCH', `/blocks/${lunch.id}`, { end: at('12:00') }),
      await admin.send('POST', '/blocks', blockBody(at('14:00'), at('14:00', '2087-04-03'))),
      await admin.send('POST', '/blocks', blockBody('soon', at('14:00'))),
    ];
    expect(answers.map(({ status }) => status)).toEqual([409, 409, 400, 400, 400]);
  });

  test('belongs to its studio', async () => {
    const lunch = await (await planningStudio()).block(at('12:00'), at('13:00'));
    const { admin } = await server.emptyStudio();
    expect((await admin.send('DELETE', `/blocks/${lunch.id}`)).status).toBe(404);
  });
});

describe('running late', () => {
  test('pushes later bookings as far as needed, over blocked time, and only as previewed', async () => {
    const { admin, block, book, read } = await planningStudio();
    const [late, second, third, untouched] = await Promise.all(
      ['08:00', '09:30', '11:00', '16:00'].map((clock) => book(at(clock))),
    );
    await block(at('12:30'), at('13:00'));
    const path = `/bookings/${late.id}/running-late`;
    const moves = [
      { id: second.id, start: at('10:00') },
      { id: third.id, start: at('13:00') },
    ];

    expect(await admin.send('POST', path, { extensionMin: 30, moves: moves.slice(0, 1) })).toMatchObject({
      status: 409,
      body: { code: 'plan_changed', moves },
    });
    expect([await read(late), await read(second)]).toEqual([late, second]);

    await admin.post(path, { extensionMin: 30, moves });
    await admin.post(path, { extensionMin: 30, moves });
    expect(await Promise.all([late, second, third, untouched].map(read))).toMatchObject([
      { end: at('10:00'), extensionMin: 30 },
      { start: at('10:00'), end: at('11:30') },
      { start: at('13:00'), end: at('14:30') },
      untouched,
    ]);
  });

  test('never pushes work that has started', async () => {
    const { admin, book } = await planningStudio();
    const [late, started] = [await book(at('08:00')), await book(at('09:30'))];
    for (const status of ['confirmed', 'in_progress'])
      await admin.post(`/bookings/${started.id}/status`, { status });
    const answer = await admin.send('POST', `/bookings/${late.id}/running-late`, {
      extensionMin: 15,
      moves: [],
    });
    expect(answer).toMatchObject({ status: 409, body: { code: 'station_busy' } });
  });
});

describe('repeats', () => {
  const weekly = { everyWeeks: 1, until: '2087-04-09' };

  test('keep the wall time across summer time, and save nothing until clashing dates are skipped', async () => {
    const { admin, book, read } = await planningStudio();
    const first = await book(at('10:00'));
    await book('2087-04-02T10:30:00+02:00');
    const path = `/bookings/${first.id}/repeat`;
    expect(await admin.send('POST', path, weekly)).toMatchObject({
      status: 409,
      body: { code: 'repeat_clashes', days: ['2087-04-02'] },
    });
    const { items } = await admin.post(path, { ...weekly, skip: ['2087-04-02'] });
    const { seriesId } = await read(first);
    expect(items).toMatchObject([
      { start: '2087-03-26T09:00:00.000Z', seriesId, total: '180.00' },
      { start: '2087-04-09T08:00:00.000Z', seriesId, total: '180.00' },
    ]);
  });

  test('run for at most a year', async () => {
    const { admin, book } = await planningStudio();
    const path = `/bookings/${(await book(at('10:00'))).id}/repeat`;
    expect((await admin.send('POST', path, { everyWeeks: 1, until: '2088-03-20' })).status).toBe(400);
    expect((await admin.post(path, { everyWeeks: 1, until: '2088-03-19' })).items).toHaveLength(52);
  });

  test('are cancelled from one booking on, leaving earlier and unrelated ones', async () => {
    const { admin, book, read } = await planningStudio();
    const first = await book(at('10:00'));
    const unrelated = await book(at('15:00', '2087-04-09'));
    const { items } = await admin.post(`/bookings/${first.id}/repeat`, weekly);
    await admin.post(`/bookings/${items[1].id}/cancel-following`);
    const after = await Promise.all([first, ...items, unrelated].map(read));
    expect(after.map(({ status }) => status)).toEqual([
      'pending',
      'pending',
      'cancelled',
      'cancelled',
      'pending',
    ]);
  });
});
