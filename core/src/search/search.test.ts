import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Booking } from '../bookings/model';
import { NO_VISITS, type Customer } from '../customers/model';
import type { Vehicle } from '../vehicles/model';
import { filterTest, presenceByCustomer, type CustomerFilter } from './browse';
import { buildDirectory, type Directory } from './directory';
import { highlight, type HighlightAs } from './highlight';
import { findMatches } from './match';
import { readQuery } from './query';
import { recentEntries } from './recent';
import { findSimilar } from './similar';

const SEEDED = { seed: 7219, numRuns: 300 };

const person = (name: string, fields: Partial<Customer> = {}): Customer => ({
  id: name,
  studioId: 'studio',
  name,
  phone: null,
  email: null,
  preferredChannel: 'sms',
  marketingConsent: false,
  consentChangedAt: null,
  notes: null,
  createdAt: '2020-01-01T00:00:00.000Z',
  ...NO_VISITS,
  ...fields,
});
const car = (customerId: string, plate: string, fields: Partial<Vehicle> = {}): Vehicle => ({
  id: plate,
  customerId,
  plate,
  formerPlates: [],
  make: '',
  model: '',
  year: null,
  colour: null,
  vin: null,
  notes: null,
  archived: false,
  qrToken: '',
  ...NO_VISITS,
  ...fields,
});
const names = (directory: Directory, typed: string) =>
  findMatches(directory, readQuery(typed)).map(({ entry }) => entry.customer.name);

const LUKASZ = 'Łukasz Wójcik';
const studio = buildDirectory(
  [
    person(LUKASZ, { phone: '+48512345678', email: 'l.w@example.com' }),
    person('Seán O’Brien', { phone: '+353871112233' }),
    person('Søren Straße'),
    person('Ольга Ёлкина'),
    person('王小明'),
    person('100% Shine'),
  ],
  [car(LUKASZ, 'KR7H219', { vin: 'WAUZZZ8R9DA054321', formerPlates: ['WX-4821K'] }), car(LUKASZ, 'GD90417')],
);

describe('matching', () => {
  test.each([
    ...['+48 512', '0048512', '512-345', '5678', '0512 345 678', '+48 (0) 512'],
    ...['lukasz', 'wojcik luk', 'WÓJCIK', 'ojci', 'l.w@ex', 'wojcik gd9'],
    ...['kr 7h2', 'KR-7H219', '7H2I9', 'gd9o4', 'wx4821k', 'da0543'],
  ])('%s finds Łukasz Wójcik alone', (typed) => expect(names(studio, typed)).toEqual([LUKASZ]));

  test.each([
    ["O'Brien", ['Seán O’Brien']],
    ['soren strasse', ['Søren Straße']],
    ['елкина', ['Ольга Ёлкина']],
    ['小明', ['王小明']],
    ['%', ['100% Shine']],
    ['_', []],
    ['\\', []],
    ['.*', []],
  ])('%s is taken as text', (typed, expected) => expect(names(studio, typed)).toEqual(expected));

  test('a plate, also a former one, names the vehicle', () => {
    const plates = (typed: string) =>
      findMatches(studio, readQuery(typed))[0]?.vehicles.map(({ plate }) => plate);
    expect([plates('gd9'), plates('wx48'), plates('lukasz')]).toEqual([['GD90417'], ['KR7H219'], []]);
  });

  test('exact matches come before prefixes, and prefixes before fragments', () => {
    const directory = buildDirectory(
      ['Hanna Ek', 'Annabel Ek', 'Zoe Anna', 'Anna'].map((name) => person(name)),
      [],
    );
    expect(names(directory, 'anna')).toEqual(['Anna', 'Zoe Anna', 'Annabel Ek', 'Hanna Ek']);
  });

  test('the plate as typed beats its look-alike, and a current plate beats a former one', () => {
    const directory = buildDirectory(
      ['A', 'B', 'C'].map((name) => person(name)),
      [car('A', 'X1', { formerPlates: ['PO123'] }), car('B', 'P0123'), car('C', 'PO123')],
    );
    expect(names(directory, 'po 123')).toEqual(['C', 'B', 'A']);
  });

  test.each(['Wojcki', 'lukazs wojcik', 'wujcik'])('%s is similar', (typed) => {
    expect(findSimilar(studio, readQuery(typed), []).map(({ entry }) => entry.customer.name)).toEqual([
      LUKASZ,
    ]);
  });

  test('a match is not repeated as similar', () => {
    const query = readQuery('wojcik');
    expect(findSimilar(studio, query, findMatches(studio, query))).toEqual([]);
  });

  test('any part of a plate or phone finds its owner, however it is spaced', () => {
    const plates = fc.stringMatching(/^[A-Z0-9]{4,8}$/);
    const phones = fc.stringMatching(/^[1-9][0-9]{9,12}$/);
    const cut = fc.tuple(fc.nat(3), fc.integer({ min: 1, max: 8 }), fc.constantFrom('', ' ', '-'));
    fc.assert(
      fc.property(plates, phones, cut, (plate, phone, [from, length, gap]) => {
        const directory = buildDirectory([person('Owner', { phone: `+${phone}` })], [car('Owner', plate)]);
        for (const whole of [plate.toLowerCase(), phone])
          expect(names(directory, [...whole.slice(from, from + length)].join(gap))).toEqual(['Owner']);
      }),
      SEEDED,
    );
  });

  test('any name is found by its words in reverse, and highlighting never changes it', () => {
    const words = fc.array(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 }), { maxLength: 3 });
    fc.assert(
      fc.property(words, (parts) => {
        const name = ['Kim', ...parts].join(' ');
        const typed = [...parts].reverse().concat('Kim').join(' ');
        expect(names(buildDirectory([person(name)], []), typed)).toEqual([name]);
        expect(
          highlight(name, readQuery(typed), 'words')
            .map(({ text }) => text)
            .join(''),
        ).toBe(name);
      }),
      SEEDED,
    );
  });
});

test.each<[string, string, HighlightAs, string[]]>([
  [LUKASZ, 'wojc luk', 'words', ['Łuk', 'Wójc']],
  ['Hanna Anna', 'ann', 'words', ['Ann']],
  ['Straße', 'strass', 'words', ['Straß']],
  ['KR-7H219', 'r7h2i', 'code', ['R-7H21']],
  ['+48 512 345 678', '0048512', 'phone', ['48 512']],
])('highlights %s for %s', (text, typed, as, expected) => {
  expect(highlight(text, readQuery(typed), as).flatMap((piece) => (piece.marked ? piece.text : []))).toEqual(
    expected,
  );
});

describe('browsing', () => {
  const now = Date.parse('2027-03-10T09:00:00Z');
  const visited = (name: string, day: string) => person(name, { lastVisitAt: `${day}T10:00:00.000Z` });
  const directory = buildDirectory(
    [
      visited('Away', '2026-09-09'),
      visited('Back', '2026-01-01'),
      visited('Here', '2027-03-09'),
      visited('Lately', '2026-09-11'),
      person('Never'),
    ],
    [],
  );
  const booking = (customerId: string, status: string, day: string) =>
    ({ customerId, status, start: `${day}T10:00:00.000Z`, end: `${day}T11:00:00.000Z` }) as Booking;
  const presence = presenceByCustomer(
    [
      booking('Here', 'ready', '2027-03-09'),
      booking('Back', 'confirmed', '2027-03-12'),
      booking('Away', 'cancelled', '2027-03-12'),
    ],
    now,
  );

  test.each<[CustomerFilter, string]>([
    ['inStudio', 'Here'],
    ['booked', 'Back'],
    ['lapsed', 'Away'],
  ])('%s is %s', (filter, name) => {
    expect(directory.filter(filterTest(filter, presence, now, 'Europe/Warsaw'))).toMatchObject([
      { customer: { name } },
    ]);
  });

  test('recent customers are the last seen', () => {
    expect(recentEntries(directory, 2).map(({ customer }) => customer.name)).toEqual(['Here', 'Lately']);
  });
});
