import {formatLocalizedNumber} from './numberFormat';

test.each([
  [1.5, '+1,5'],
  [0, '0'],
  [-1.5, '−1,5'],
])('signDisplay exceptZero formats %d as %s', (value, expectedText) => {
  expect(formatLocalizedNumber('nb', value, {signDisplay: 'exceptZero'})).toBe(
    expectedText,
  );
});

test('a cached format is not reused for another language or other options', () => {
  const texts = [
    formatLocalizedNumber('nb', 2.5),
    formatLocalizedNumber('en', 2.5),
    formatLocalizedNumber('en', 2.5, {minimumFractionDigits: 2}),
  ];

  expect(texts).toEqual(['2,5', '2.5', '2.50']);
});
