import {getNextProjectNumber} from './projects';

test.each([
  [undefined, '100'],
  ['999', '1000'],
  ['P-009', 'P-010'],
  ['2026-14', '2026-15'],
  ['Internal', ''],
])('the project number after %s is "%s"', (lastNumber, expected) => {
  expect(getNextProjectNumber(lastNumber)).toBe(expected);
});
