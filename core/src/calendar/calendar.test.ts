import { describe, expect, it } from 'vitest';
import { addDays, timeAt, toIso } from '../time';
import { extendedBy, movedBy } from './drag';
import { closedMinutes, flagOf, hoursToShow, percentBooked, piecesOn } from './layout';
import { daysOf, periodTitle, stepPeriod } from './periods';

const ZONE = 'Europe/Warsaw';
const MONDAY = '2027-03-22';
const weekday = { open: '08:00', close: '16:00' };
const HOURS = {
  timezone: ZONE,
  closedDays: [],
  openingHours: [weekday, weekday, weekday, weekday, weekday, null, null],
};

function job(day: string, hour: number, minutes: number, status = 'confirmed') {
  const start = timeAt(day, hour * 60, ZONE);
  return {
    id: 'job',
    stationId: 'wash',
    start: toIso(start),
    end: toIso(start + minutes * 60_000),
    extensionMin: 0,
    status,
  };
}

describe('a job on a day', () => {
  it('is absent from the next day when it ends at midnight', () => {
    const rows = [job(MONDAY, 23, 60)];
    expect(piecesOn(MONDAY, rows, ZONE)).toMatchObject([{ start: 1380, end: 1440, dayCount: 1 }]);
    expect(piecesOn(addDays(MONDAY, 1), rows, ZONE)).toEqual([]);
  });

  it('fills the days in its middle', () => {
    expect(piecesOn(addDays(MONDAY, 1), [job(MONDAY, 9, 2880)], ZONE)).toMatchObject([
      { start: 0, end: 1440, dayNumber: 2, dayCount: 3 },
    ]);
  });

  it('follows the wall clock on the day that summer time starts', () => {
    expect(piecesOn('2027-03-28', [job('2027-03-28', 10, 90)], ZONE)).toMatchObject([
      { start: 600, end: 690 },
    ]);
  });

  it.each([
    ['confirmed', 10.05, null],
    ['confirmed', 10.25, 'Late'],
    ['in_progress', 10.5, null],
    ['in_progress', 11.25, 'Overrunning'],
    ['ready', 12, null],
  ])('that is %s at hour %d is flagged %s', (status, hour, flag) => {
    expect(flagOf(job(MONDAY, 10, 60, status), timeAt(MONDAY, hour * 60, ZONE))).toBe(flag);
  });
});

describe('opening hours', () => {
  it('leave the rest of the day closed', () => {
    expect(closedMinutes(MONDAY, HOURS)).toEqual([
      { start: 0, end: 480 },
      { start: 960, end: 1440 },
    ]);
    expect(closedMinutes(addDays(MONDAY, 6), HOURS)).toEqual([{ start: 0, end: 1440 }]);
  });

  it('are what the load is measured against, without cancelled jobs', () => {
    expect(percentBooked([MONDAY], [job(MONDAY, 12, 600), job(MONDAY, 8, 60, 'cancelled')], 2, HOURS)).toBe(
      25,
    );
  });

  it('widen in the week to show an early job', () => {
    expect(hoursToShow([MONDAY], [job(MONDAY, 6.5, 60)], HOURS)).toEqual({ start: 360, end: 960 });
  });
});

describe('dragging', () => {
  it('keeps the time of day over a change of the clocks', () => {
    expect(movedBy(job('2027-03-27', 10, 90), 2 * 1440, 'wash', ZONE).start).toBe('2027-03-29T08:00:00.000Z');
  });

  it('snaps to quarter hours, but keeps an odd start when only the station changes', () => {
    const odd = job(MONDAY, 10 + 1 / 6, 60);
    expect(movedBy(odd, 22, 'wash', ZONE).start).toBe(job(MONDAY, 10.5, 60).start);
    expect(movedBy(odd, 3, 'other', ZONE)).toMatchObject({ start: odd.start, stationId: 'other' });
  });

  it('extends by between nothing and eight hours', () => {
    expect(extendedBy(job(MONDAY, 10, 60), -30).extensionMin).toBe(0);
    expect(extendedBy(job(MONDAY, 10, 60), 900)).toMatchObject({
      extensionMin: 480,
      end: job(MONDAY, 10, 540).end,
    });
  });
});

it('steps through and names periods', () => {
  expect(daysOf('month', '2028-02-10')).toHaveLength(29);
  expect(stepPeriod('month', '2027-01-31', 1)).toBe('2027-02-28');
  expect(periodTitle('week', '2027-01-01')).toBe('28 Dec – 3 Jan');
});
