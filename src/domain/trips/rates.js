import * as yup from 'yup';
import {decimal, largeDecimal} from '../validation';
import {
  MILEAGE_RATE_FIELDS,
  PER_DIEM_RATE_FIELDS,
  toKroner,
  toOre,
} from './allowance';
import {getYear} from './trips';

export const RATE_FIELDS = {...MILEAGE_RATE_FIELDS, ...PER_DIEM_RATE_FIELDS};

/** Returns an object that has `getValue(field, kind)` for each rate field. */
export function mapRateFields(getValue) {
  return Object.fromEntries(
    Object.entries(RATE_FIELDS).map(([kind, field]) => [
      field,
      getValue(field, kind),
    ]),
  );
}

function createRateSchema(kind) {
  return (kind in PER_DIEM_RATE_FIELDS ? largeDecimal : decimal)
    .required()
    .min(0)
    .max(100_000)
    .test({
      message: 'errors.too_many_decimals',
      skipAbsent: true,
      test: kroner => toKroner(toOre(kroner)) === kroner,
    });
}

export const rateTableSchema = yup.object({
  year: decimal.required().test({
    message: 'errors.invalid_year',
    test: year => Number.isInteger(year) && year >= 2000 && year <= 2100,
  }),
  ...mapRateFields((_field, kind) => createRateSchema(kind)),
});

/**
 * Returns the rates that pay `trip`, or undefined if its year has none.
 * An approved trip keeps the rates of its approval, also when an administrator corrects it.
 *
 * @param {import('./trips').Trip} trip
 * @param {import('./trips').Trip | null} storedTrip The trip before the edit.
 * @param {import('@api/types').Schemas['RateTable'][]} rateTables
 */
export function selectRates(trip, storedTrip, rateTables) {
  const year = getYear(trip.date);
  if (storedTrip?.status === 'approved' && getYear(storedTrip.date) === year) {
    return storedTrip.rates;
  }
  const tables = rateTables.filter(table => table.year === year);
  // Of two tables for a year, the server has refused the one without a version.
  const table = tables.find(({version}) => version) ?? tables[0];
  return table && mapRateFields(field => table[field]);
}

/** Returns the years that need a table: this one, and from December the next. */
export function listMissingRateYears(rateTables, today) {
  const thisYear = getYear(today);
  const isDecember = today.slice(5, 7) === '12';
  return (isDecember ? [thisYear, thisYear + 1] : [thisYear]).filter(
    year => !rateTables.some(table => table.year === year),
  );
}
