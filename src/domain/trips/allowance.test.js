import shared from '../../../server/testdata/allowance-cases.json';
import {calculateAllowance, sumTotalNok} from './allowance';

test.each(shared.cases)('allowance of $name', ({trip, rates, expected}) => {
  expect(
    calculateAllowance({...shared.trip, ...trip}, {...shared.rates, ...rates}),
  ).toMatchObject(expected);
});

test('a total has no floating-point error', () => {
  expect(sumTotalNok([{mileageNok: 0.1}, {perDiemNok: 0.2}])).toBe(0.3);
});
