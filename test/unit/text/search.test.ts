import fc from 'fast-check';

import { createSearchMatcher, sortByName } from '@/lib/text/search';
import { assertProperty } from '@/test/support/properties';

const NAMES = ['김하늘', '한지우', 'Núñez, José', '<b>Al</b> & "Bo"', 'Liam O’Brien', 'Nguyễn Đức'];

test.each([
  ['nunez', 'Núñez, José'],
  ['  JOSE   nuñez ', 'Núñez, José'],
  ['하', '김하늘'],
  ['김 하늘', '김하늘'],
  ['하늘'.normalize('NFD'), '김하늘'],
  ['<b>', '<b>Al</b> & "Bo"'],
  ["o'brien, liam", 'Liam O’Brien'],
  ['liamobrien', 'Liam O’Brien'],
  ['nguyen duc', 'Nguyễn Đức'],
])('%j matches only %j', (query, expected) => {
  const matchesQuery = createSearchMatcher(query);
  expect(NAMES.filter((name) => matchesQuery(name))).toEqual([expected]);
});

test('a blank query matches everything', () => {
  expect(createSearchMatcher('  ')('Mina')).toBe(true);
});

test('a query is literal text, not a pattern', () => {
  expect(createSearchMatcher('.*')('Mina')).toBe(false);
});

test('the words of a query may match different fields', () => {
  expect(createSearchMatcher('mina sunflower')('Mina Kang', 'Sunflower')).toBe(true);
});

test('any text matches itself', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(createSearchMatcher(text)(text)).toBe(true);
    }),
  );
});

test('sortByName ignores case and accents and orders numbers by value', () => {
  const items = ['Zoe', '3-10', 'émile', '3-2', 'Ava'].map((name) => ({ name }));
  expect(sortByName(items).map(({ name }) => name)).toEqual(['3-2', '3-10', 'Ava', 'émile', 'Zoe']);
});
