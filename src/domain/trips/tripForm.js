import * as yup from 'yup';
import {addDays, countDaysBetween} from '../calendar';
import {
  largeDecimal,
  reference,
  requiredText,
  text,
  timeOfDay,
} from '../validation';
import {toTenths} from './allowance';
import {getPerDiemBasis, MAX_NIGHT_COUNT} from './trips';

export const MAX_PASSENGER_COUNT = 50;

const distance = largeDecimal
  .min(0)
  .max(20_000)
  .transform(km => km && toTenths(km) / 10);

const partOfDistance = distance
  .default(0)
  .test(
    'part',
    'errors.exceeds_distance',
    (km, {parent}) => !km || km <= parent.km,
  );

export const tripFormSchema = yup.object({
  from: requiredText,
  to: requiredText,
  startTime: timeOfDay.required(),
  endTime: timeOfDay.required(),
  endDate: yup
    .string()
    .test('nights', 'errors.invalid_return_date', (endDate, {parent}) => {
      const nightCount = countDaysBetween(parent.date, endDate);
      return (
        !parent.overnight || (nightCount >= 1 && nightCount <= MAX_NIGHT_COUNT)
      );
    }),
  lodging: yup.string().when('overnight', {
    is: true,
    then: field => field.required('errors.lodging_required'),
  }),
  km: distance.required('errors.distance_required'),
  trailerKm: partOfDistance,
  forestRoadKm: partOfDistance,
  passengerNames: text,
  purpose: text,
  projectId: reference,
});

const previewSchema = tripFormSchema
  .omit(['from', 'to'])
  .shape({km: distance.default(0)});

/** Returns a trip for the form to complete. Its times are empty, since they decide the per diem. */
export function createEmptyTrip({id, userId, date, projectId}) {
  return {id, userId, date, projectId, status: 'draft'};
}

/**
 * Returns a new draft like `trip` that starts on `date`. Provided meals seldom repeat, and are left
 * out. So is a project that is not among `activeProjects`.
 */
export function repeatTrip(trip, {id, userId, date}, activeProjects) {
  const {version, rejectReason, providedMeals, syncState, ...content} = trip;
  const endDate =
    trip.endDate && addDays(date, countDaysBetween(trip.date, trip.endDate));
  const projectId = activeProjects.find(
    project => project.id === trip.projectId,
  )?.id;
  return {...content, id, userId, date, endDate, projectId, status: 'draft'};
}

/**
 * @param {import('./trips').Trip} trip
 * @param {(value?: number) => string} formatNumberInput
 */
export function toTripFormValues(trip, formatNumberInput) {
  return {
    id: trip.id,
    version: trip.version,
    overnight: Boolean(trip.overnight),
    from: trip.from ?? '',
    to: trip.to ?? '',
    date: trip.date,
    startTime: trip.startTime ?? '',
    endDate: trip.endDate ?? addDays(trip.date, 1),
    endTime: trip.endTime ?? '',
    lodging: trip.lodging ?? '',
    providedMeals: trip.providedMeals ?? [],
    km: formatNumberInput(trip.km),
    trailerKm: formatNumberInput(trip.trailerKm || undefined),
    forestRoadKm: formatNumberInput(trip.forestRoadKm || undefined),
    passengers: trip.passengers ?? 0,
    passengerNames: trip.passengerNames ?? '',
    purpose: trip.purpose ?? '',
    projectId: trip.projectId ?? '',
  };
}

/** Applies values cast by `tripFormSchema` to `trip`, without those of fields that the form hides. */
export function applyTripFormValues(trip, values) {
  const {overnight, passengers, providedMeals} = values;
  return {
    ...trip,
    ...values,
    projectId: values.projectId,
    endDate: overnight ? values.endDate : undefined,
    lodging: overnight ? values.lodging : undefined,
    passengerNames: passengers > 0 ? values.passengerNames : '',
    providedMeals: providedMeals.slice(0, getPerDiemBasis(values).dayCount),
  };
}

/** Returns what the typed values would save, or null while the allowance cannot be calculated. */
export function previewTripFormValues(trip, typedValues) {
  return previewSchema.isValidSync(typedValues)
    ? applyTripFormValues(trip, previewSchema.cast(typedValues))
    : null;
}

/** Returns the meals of `dayCount` days, with `meal` provided or not on those at `dayIndexes`. */
export function setMealProvided(
  providedMeals,
  {dayCount, dayIndexes, meal, isProvided},
) {
  return Array.from({length: dayCount}, (_, dayIndex) => {
    const meals = providedMeals[dayIndex] ?? [];
    if (!dayIndexes.includes(dayIndex)) {
      return meals;
    }
    const otherMeals = meals.filter(other => other !== meal);
    return isProvided ? [...otherMeals, meal] : otherMeals;
  });
}
