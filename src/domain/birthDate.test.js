import {parseBirthDate} from './birthDate';

const TODAY = '2026-06-15';

test.each([
  '01.02.1965',
  ' 1.2.65 ',
  '010265',
  '01021965',
  '1,2,1965',
  '01/02/1965',
  '1965-02-01',
])('%s is 1 February 1965', typed => {
  expect(parseBirthDate(typed, TODAY)).toBe('1965-02-01');
});

test('a two-digit year is the latest one that is not in the future', () => {
  expect(parseBirthDate('010208', TODAY)).toBe('2008-02-01');
});

test.each(['31.02.1965', '01.02.2065', '01.02.1865', '10265', 'Kari'])(
  '%s is refused',
  typed => {
    expect(parseBirthDate(typed, TODAY)).toBeNull();
  },
);
