import {MILEAGE_RATE_FIELDS} from '@domain/trips/allowance';
import {getEndDate} from '@domain/trips/trips';

/** Returns `format` with the formatters that trip screens and reports share. */
export function createTripFormatters({t, format}) {
  const {formatAmount, formatDate, formatNumber, formatPeriod} = format;
  const formatKm = km => t('trips.km', {distance: formatNumber(km)});
  const formatTime = (date, time) =>
    t('common.dateAtTime', {date: formatDate(date, 'medium'), time});

  /**
   * @param {import('@domain/trips/allowance').AllowanceLine} line
   * @param {import('@domain/trips/trips').Trip} trip
   * @returns {{label: string, calculation: string}}
   */
  function describeLine({kind, quantity, rateNok, mealDeductionPercent}, trip) {
    const rate = formatAmount(rateNok);
    if (kind === 'passenger') {
      const factor = trip.passengers > 1 ? `${trip.passengers} × ` : '';
      return {
        label: t('trips.passengerCount', {count: trip.passengers}),
        calculation: `${factor}${formatKm(trip.km)} × ${rate}`,
      };
    }
    const count = kind in MILEAGE_RATE_FIELDS ? formatKm(quantity) : quantity;
    const deduction = mealDeductionPercent
      ? ` (${t('trips.mealDeduction', {percent: mealDeductionPercent})})`
      : '';
    return {
      label: t(`wageKinds.${kind}`),
      calculation: `${count} × ${rate}${deduction}`,
    };
  }

  return {
    ...format,
    describeLine,
    formatKm,
    formatKroner: kroner => t('trips.kroner', {amount: formatAmount(kroner)}),
    formatDeparture: trip => formatTime(trip.date, trip.startTime),
    formatReturn: trip => formatTime(getEndDate(trip), trip.endTime),
    /** Formats `4–7 January` for an overnight trip, and `4 January, 06:30–15:00` for a day trip. */
    formatTripDates: trip =>
      trip.overnight
        ? formatPeriod({firstDate: trip.date, lastDate: trip.endDate})
        : `${formatDate(trip.date)}, ${trip.startTime}–${trip.endTime}`,
  };
}
