import {addDays, addMonths, getMonth, toInstant} from '@domain/calendar';

const WAGE_TYPE_NUMBERS = {
  ordinaryHours: '2001',
  overtimeSupplement: '2005',
  timeOff: '2010',
  bankPayout: '2011',
  vacation: '2020',
  sickLeave: '2030',
  mileage: '1005',
  passenger: '1006',
  trailer: '1007',
  forestRoad: '1008',
  dayTrip6to12h: '1020',
  dayTripOver12h: '1021',
  hotel: '1022',
};

/**
 * Exports the month before last, then approves one more trip in it.
 *
 * @param {import('./index').Seed} seed
 */
export async function seedPayroll({people: {ingrid, per}, today}) {
  const {firstDate, lastDate} = getMonth(addMonths(today, -2));
  await ingrid.saveRecords(
    'wageType',
    Object.entries(WAGE_TYPE_NUMBERS).map(([kind, number]) => ({kind, number})),
  );
  await ingrid.saveRecord(
    'payrollExport',
    {
      from: firstDate,
      to: lastDate,
      format: 'tripletex',
    },
    {modifiedAt: toInstant(addDays(lastDate, 4), '09:40')},
  );
  await ingrid.saveRecord('trip', {
    userId: per.user.id,
    date: lastDate,
    startTime: '07:00',
    endTime: '14:30',
    from: 'Orkanger',
    to: 'Støren',
    km: 104,
    purpose: 'Hente hydraulikkslanger',
    status: 'approved',
  });
}
