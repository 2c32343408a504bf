import * as yup from 'yup';
import {MILEAGE_RATE_FIELDS, PER_DIEM_RATE_FIELDS} from '../trips/allowance';
import {text} from '../validation';

/** The kinds of pay, by the unit of their quantity. */
export const WAGE_KINDS_BY_UNIT = {
  hours: [
    'ordinaryHours',
    'overtimeSupplement',
    'timeOff',
    'bankPayout',
    'vacation',
    'sickLeave',
  ],
  km: Object.keys(MILEAGE_RATE_FIELDS),
  days: Object.keys(PER_DIEM_RATE_FIELDS),
};

const WAGE_KINDS = Object.values(WAGE_KINDS_BY_UNIT).flat();

export function getWageUnit(kind) {
  return Object.keys(WAGE_KINDS_BY_UNIT).find(unit =>
    WAGE_KINDS_BY_UNIT[unit].includes(kind),
  );
}

/** Returns an object that has `getValue(kind)` for each kind of pay. */
export function mapWageKinds(getValue) {
  return Object.fromEntries(WAGE_KINDS.map(kind => [kind, getValue(kind)]));
}

/** Of two wage types for a kind, the server has refused the one without a version. */
export function findWageType(wageTypes, kind) {
  const matches = wageTypes.filter(wageType => wageType.kind === kind);
  return matches.find(({version}) => version) ?? matches[0];
}

export const wageNumbersSchema = yup.object(
  mapWageKinds(() =>
    text.matches(/^[0-9A-Za-z][0-9A-Za-z._-]{0,19}$/, {
      message: 'errors.invalid_wage_number',
      excludeEmptyString: true,
    }),
  ),
);
