import {parseDecimal, parseTimeOfDay} from './input';

test.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  [' 1 250 ', 1250],
  ['1\u00a0250,50', 1250.5],
  ['−3', -3],
  [',5', 0.5],
  ['', NaN],
  ['1.250,5', NaN],
  ['7,5 t', NaN],
  ['1e3', NaN],
])('parseDecimal(%j) is %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['7', '07:00'],
  ['15', '15:00'],
  ['730', '07:30'],
  ['1530', '15:30'],
  ['7.30', '07:30'],
  [' 07:30 ', '07:30'],
  ['24', '00:00'],
  ['25', null],
  ['7:60', null],
  ['7,5', null],
])('parseTimeOfDay(%j) is %s', (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toBe(expectedTime);
});
