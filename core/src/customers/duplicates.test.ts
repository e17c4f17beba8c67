import { expect, test } from 'vitest';
import { findDuplicates } from './duplicates';
import type { Customer } from './model';

const likenesses = (...people: Partial<Customer>[]) =>
  findDuplicates(
    people.map((fields, index) => ({ id: `${index}`, createdAt: `${index}`, ...fields }) as Customer),
  ).map(({ shared }) => shared);

test('a name matches in any order and without accents', () => {
  expect(likenesses({ name: 'Łukasz Wójcik' }, { name: 'wojcik, lukasz' })).toEqual([['name']]);
});

test('a pair is listed once, with all that it shares', () => {
  const anna = { name: 'Anna Nowak', phone: '+48600100200', email: 'anna@example.com' };
  expect(likenesses(anna, anna)).toEqual([['phone', 'email', 'name']]);
});

test('walk-ins, and namesakes with different phones, are no duplicates', () => {
  expect(likenesses({ name: 'Walk-in' }, { name: 'Walk-in' })).toEqual([]);
  expect(
    likenesses({ name: 'Jan Kot', phone: '+48600100200' }, { name: 'Jan Kot', phone: '+48600100300' }),
  ).toEqual([]);
});
