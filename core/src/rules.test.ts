import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPhone } from './customers/phones';
import { html } from './html';
import { formatMoney, readDecimal, sumMoney } from './money';
import { addDays, dayOf, formatClock, minuteOfDay, timeAt, toIso } from './time';

const SEEDED = { seed: 1 };
const fromCents = (cents: number) => `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
const cents = fc.nat(9_999_999_999);

test('sums of money equal sums of whole cents', () => {
  fc.assert(
    fc.property(
      fc.array(cents),
      (all) => void expect(sumMoney(all.map(fromCents))).toBe(fromCents(all.reduce((a, b) => a + b, 0))),
    ),
    SEEDED,
  );
});

test('an amount reads back however it is grouped', () => {
  const typings = (amount: string) => [
    amount,
    amount.replace('.', ','),
    formatMoney(amount),
    formatMoney(amount).replaceAll(',', ' ').replace('.', ','),
  ];
  fc.assert(
    fc.property(
      cents.map(fromCents),
      (amount) => void expect(typings(amount).map(readDecimal)).toEqual(Array(4).fill(amount)),
    ),
    SEEDED,
  );
});

test.each(['1,250', '1.250', '-5', '1e3', ''])('%j is not read as an amount', (typed) => {
  expect(readDecimal(typed)).toBeNull();
});

test('a daytime wall clock survives the trip through an instant, in any zone', () => {
  const zones = fc.constantFrom('Europe/Warsaw', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(zones, fc.nat(800), fc.integer({ min: 240, max: 1439 }), (zone, offset, minute) => {
      const day = addDays('2027-01-01', offset);
      const time = timeAt(day, minute, zone);
      expect([dayOf(time, zone), minuteOfDay(time, zone)]).toEqual([day, minute]);
    }),
    SEEDED,
  );
});

test('summer time moves the instant, and a skipped time moves forward', () => {
  expect(toIso(timeAt('2027-03-29', 600, 'Europe/Warsaw'))).toBe('2027-03-29T08:00:00.000Z');
  expect(formatClock(timeAt('2027-03-28', 150, 'Europe/Warsaw'), 'Europe/Warsaw')).toBe('03:30');
});

test.each(['512 345 678', '512-345-678', '0048 512 345 678', '+48 (512) 345 678', '48512345678'])(
  '%s is one phone',
  (typed) => {
    expect(readPhone(typed, 'PL')).toBe('+48512345678');
  },
);

test('a foreign number without its country code is not guessed', () => {
  expect(readPhone('905-555-1234', 'PL')).toBeNull();
});

test('inserted text stays text in a page', () => {
  expect(html`${'<b>&'}`.markup).toBe('&#60;b&#62;&#38;');
});
