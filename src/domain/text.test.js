import {sortBy} from '@utils/collections';
import {matchesSearch, toSortKey} from './text';

const sortByKey = texts => sortBy(texts, toSortKey);

test.each([
  ['åse', 'ÅSE Lillevik'],
  ['ŁUK', 'łukasz'],
  ['SÆTHER tor', 'Tor Erik Sæther'],
  ['a\u030ase', 'Åse'],
])('the search %j matches %j', (query, text) => {
  expect(matchesSearch(query, text)).toBe(true);
});

test('a search needs every word to match', () => {
  expect(matchesSearch('tor holm', 'Tor Erik Sæther')).toBe(false);
});

test('names sort in Norwegian order', () => {
  expect(
    sortByKey(['Åse', 'Øystein', 'Marek', 'Ægir', 'Łukasz', 'Zofia', 'anne']),
  ).toEqual(['anne', 'Łukasz', 'Marek', 'Zofia', 'Ægir', 'Øystein', 'Åse']);
});

test('numbers sort by value', () => {
  expect(sortByKey(['P-102', 'P-20', '100', '9'])).toEqual([
    '9',
    '100',
    'P-20',
    'P-102',
  ]);
});
