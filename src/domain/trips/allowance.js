// Amounts are kroner in records, and integer øre in arithmetic.
import {groupBy, sumBy} from '@utils/collections';
import {getPerDiemBasis} from './trips';

/** @typedef {import('@api/types').Schemas['AllowanceLine']} AllowanceLine */

/** The field of a rate table that pays each kind of mileage. */
export const MILEAGE_RATE_FIELDS = {
  mileage: 'perKm',
  passenger: 'perPassengerKm',
  trailer: 'perTrailerKm',
  forestRoad: 'perForestRoadKm',
};

/** The field of a rate table that pays each kind of per diem. */
export const PER_DIEM_RATE_FIELDS = {
  dayTrip6to12h: 'dayTrip6to12h',
  dayTripOver12h: 'dayTripOver12h',
  hotel: 'overnightPerDay',
  withoutCooking: 'overnightWithoutCooking',
  withCooking: 'overnightWithCooking',
};

const MEAL_DEDUCTION_PERCENTS = {breakfast: 20, lunch: 30, dinner: 50};
export const MEALS = Object.keys(MEAL_DEDUCTION_PERCENTS);

export const toOre = kroner => Math.round(kroner * 100);
export const toKroner = ore => ore / 100;
export const toTenths = (km = 0) => Math.round(km * 10);

export function getTotalOre({mileageNok = 0, perDiemNok = 0}) {
  return toOre(mileageNok) + toOre(perDiemNok);
}

/** Returns what trips, or allowances, pay together. */
export function sumTotalNok(trips) {
  return toKroner(sumBy(trips, getTotalOre));
}

function listMileageLines(trip, rates) {
  const tenthsByKind = {
    mileage: toTenths(trip.km),
    passenger: toTenths(trip.km) * (trip.passengers ?? 0),
    trailer: toTenths(trip.trailerKm),
    forestRoad: toTenths(trip.forestRoadKm),
  };
  return Object.entries(tenthsByKind)
    .filter(([, tenths]) => tenths > 0)
    .map(([kind, tenths]) => {
      const rateNok = rates[MILEAGE_RATE_FIELDS[kind]];
      const amountNok = toKroner(Math.round((tenths * toOre(rateNok)) / 10));
      return {kind, quantity: tenths / 10, rateNok, amountNok};
    });
}

function getMealDeductionPercent(meals = []) {
  return sumBy(
    MEALS.filter(meal => meals.includes(meal)),
    meal => MEAL_DEDUCTION_PERCENTS[meal],
  );
}

/** A reduced rate is rounded to whole kroner. */
function deductMeals(rateNok, percent) {
  return percent === 0
    ? rateNok
    : Math.round((toOre(rateNok) * (100 - percent)) / 10_000);
}

/** Returns one line for each distinct meal deduction, in order of first day. */
function listPerDiemLines(trip, rates) {
  const {kind, dayCount} = getPerDiemBasis(trip);
  const percents = Array.from({length: dayCount}, (_, dayIndex) =>
    getMealDeductionPercent(trip.providedMeals?.[dayIndex]),
  );
  return [...groupBy(percents, percent => percent)].map(([percent, days]) => {
    const rateNok = deductMeals(rates[PER_DIEM_RATE_FIELDS[kind]], percent);
    return {
      kind,
      quantity: days.length,
      rateNok,
      amountNok: toKroner(toOre(rateNok) * days.length),
      mealDeductionPercent: percent || undefined,
    };
  });
}

function sumLines(lines) {
  return toKroner(sumBy(lines, line => toOre(line.amountNok)));
}

/**
 * @param {import('./trips').Trip} trip
 * @param {Record<string, number> | undefined} rates Without rates, the allowance is empty.
 * @returns {{allowanceLines: AllowanceLine[], mileageNok: number, perDiemNok: number}}
 */
export function calculateAllowance(trip, rates) {
  const mileageLines = rates ? listMileageLines(trip, rates) : [];
  const perDiemLines = rates ? listPerDiemLines(trip, rates) : [];
  return {
    allowanceLines: [...mileageLines, ...perDiemLines],
    mileageNok: sumLines(mileageLines),
    perDiemNok: sumLines(perDiemLines),
  };
}
