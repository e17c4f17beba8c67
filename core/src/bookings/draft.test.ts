import { expect, test } from 'vitest';
import { toIso } from '../time';
import { suggestedStart } from './draft';
import { freedEnd } from './freeing';

const hours = {
  timezone: 'Europe/Warsaw',
  closedDays: [],
  openingHours: Array.from({ length: 7 }, () => ({ open: '08:00', close: '18:00' })),
};
const now = Date.parse('2027-03-26T09:02:30Z');

test('a new booking starts about now today, and at opening on the day that the clocks change', () => {
  expect(suggestedStart('2027-03-26', now, hours)).toBe('2027-03-26T09:05:00.000Z');
  expect(suggestedStart('2027-03-28', now, hours)).toBe('2027-03-28T06:00:00.000Z');
});

test('only a booking that is under way can be cut short, and never to nothing', () => {
  const freed = (start: string, end: string) =>
    freedEnd(
      { start: toIso(Date.parse(`2027-03-26T${start}Z`)), end: toIso(Date.parse(`2027-03-26T${end}Z`)) },
      now,
    );
  expect(freed('08:00', '10:00')).toBe('2027-03-26T09:02:00.000Z');
  expect(freed('09:02', '10:00')).toBe('2027-03-26T09:03:00.000Z');
  expect(freed('09:30', '10:00')).toBeNull();
  expect(freed('08:00', '09:00')).toBeNull();
});
