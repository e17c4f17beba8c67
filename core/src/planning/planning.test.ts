import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextFreeSlot } from '../bookings/slots';
import { fitsOpeningHours, type Hours } from '../studios/hours';
import { addDays, MINUTE, minuteToClock, overlaps, toIso, type Span } from '../time';
import { firstFreeSlots } from './freeSlots';
import type { Occupant } from './occupancy';
import { planPush } from './push';

const SEEDED = { seed: 20270328, numRuns: 300 };
const QUARTER = 15 * MINUTE;
/** Two days before Warsaw changes to summer time. */
const FIRST_DAY = '2027-03-26';
const ORIGIN = Date.parse(FIRST_DAY);
const ALWAYS_OPEN: Hours = { timezone: 'Europe/Warsaw', openingHours: null, closedDays: [] };

const spans = (longest: number) =>
  fc
    .tuple(fc.nat(400), fc.integer({ min: 1, max: longest }))
    .map(([at, length]) => ({ start: ORIGIN + at * QUARTER, end: ORIGIN + (at + length) * QUARTER }));

const workingDay = fc
  .tuple(fc.nat(48), fc.integer({ min: 4, max: 48 }))
  .map(([open, length]) => ({ open: minuteToClock(open * 15), close: minuteToClock((open + length) * 15) }));

const anyHours = fc.record({
  timezone: fc.constantFrom('Europe/Warsaw', 'America/New_York', 'Asia/Kathmandu'),
  openingHours: fc.option(
    fc.array(fc.option(workingDay), { minLength: 7, maxLength: 7 }).filter((week) => week.some(Boolean)),
  ),
  closedDays: fc.array(
    fc.nat(8).map((days) => addDays(FIRST_DAY, days)),
    { maxLength: 3 },
  ),
});

function tryEveryQuarter(wanted: Span, busy: Span[], hours: Hours): Span {
  for (let shift = 0; ; shift += QUARTER) {
    const slot = { start: wanted.start + shift, end: wanted.end + shift };
    if (!busy.some((span) => overlaps(span, slot)) && fitsOpeningHours(slot, hours)) return slot;
  }
}

const occupant = (id: string, stationId: string, from: number, to: number, movable = true): Occupant => ({
  id,
  stationId,
  name: id,
  movable,
  start: ORIGIN + from * QUARTER,
  end: ORIGIN + to * QUARTER,
});

test('the next free slot is the one that trying every quarter of an hour finds', () => {
  fc.assert(
    fc.property(
      spans(60),
      fc.array(spans(40), { maxLength: 25, size: 'max' }),
      anyHours,
      (wanted, busy, hours) => {
        expect(nextFreeSlot(wanted, busy, hours)).toEqual(tryEveryQuarter(wanted, busy, hours));
      },
    ),
    SEEDED,
  );
});

test('opening at 08:00 on the day that summer time begins is 06:00Z', () => {
  const hours = { ...ALWAYS_OPEN, openingHours: Array(7).fill({ open: '08:00', close: '18:00' }) };
  const search = { from: Date.parse('2027-03-27T20:00:00Z'), minutes: 90, stationIds: ['a'], count: 1 };
  expect(firstFreeSlots(search, [], hours).map(({ start }) => toIso(start))).toEqual([
    '2027-03-28T06:00:00.000Z',
  ]);
});

test('free slots come soonest first across stations', () => {
  const busy = [occupant('x', 'a', 0, 6), occupant('y', 'b', 2, 4)];
  const slots = firstFreeSlots(
    { from: ORIGIN, minutes: 60, stationIds: ['a', 'b'], count: 3 },
    busy,
    ALWAYS_OPEN,
  );
  expect(slots.map(({ stationId, start }) => [stationId, (start - ORIGIN) / QUARTER])).toEqual([
    ['b', 4],
    ['a', 6],
    ['b', 8],
  ]);
});

test('a push leaves no overlap, and moves only waiting bookings, later and at their length', () => {
  const neighbour = fc.record({
    gap: fc.nat(3),
    length: fc.integer({ min: 1, max: 8 }),
    movable: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(neighbour), fc.integer({ min: 1, max: 8 }), (row, quarters) => {
      let cursor = 4;
      const others = row.map(({ gap, length, movable }, index) =>
        occupant(String(index), 'a', (cursor += gap), (cursor += length), movable),
      );
      const late = {
        id: 'late',
        stationId: 'a',
        start: toIso(ORIGIN),
        end: toIso(ORIGIN + 4 * QUARTER),
        extensionMin: 0,
      };
      const { end, moves, obstacle } = planPush(late, quarters * 15, others);
      if (obstacle) return !obstacle.movable && obstacle.start < end && moves.length === 0;

      const after = [
        { start: ORIGIN, end },
        ...others.map((other) => moves.find((move) => move.occupant === other) ?? other),
      ];
      expect(after.filter((a) => after.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
      return moves.every(
        (move) =>
          move.occupant.movable &&
          move.start > move.occupant.start &&
          move.end - move.occupant.end === move.start - move.occupant.start,
      );
    }),
    SEEDED,
  );
});
