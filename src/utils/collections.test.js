import {sortBy} from './collections';

test('sortBy keeps the order of items with equal keys', () => {
  expect(sortBy(['b2', 'a2', 'b1', 'a1'], item => item[0])).toEqual([
    'a2',
    'a1',
    'b2',
    'b1',
  ]);
});
