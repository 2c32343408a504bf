import {listMissingRateYears, mapRateFields, rateTableSchema} from './rates';

test.each([
  ['2027-11-30', []],
  ['2027-12-01', [2028]],
  ['2028-01-01', [2028]],
  ['2026-12-01', []],
])('on %s the years without rates are %j', (today, expectedYears) => {
  expect(listMissingRateYears([{year: 2027}, {year: 2026}], today)).toEqual(
    expectedYears,
  );
});

test.each([
  ['4,35', true],
  ['1 000', true],
  ['0', true],
  ['3,505', false],
  ['1.050', false],
  ['-1', false],
  ['', false],
])('validity of the rate "%s" is %s', (typedRate, expected) => {
  const values = {year: '2028', ...mapRateFields(() => typedRate)};

  expect(rateTableSchema.isValidSync(values)).toBe(expected);
});
