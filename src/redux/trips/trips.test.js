import {createTestPhone, TEST_USER} from '@dev/testing/createTestPhone';
import shared from '../../../server/testdata/allowance-cases.json';
import {listRecentTrips} from './tripReads';
import {saveRateTable, saveTrip, submitTrip} from './trips';

const RATE_TABLE = {...shared.rates, id: 'rates-2026'};
const TRIP = {
  ...shared.trip,
  id: 'trip-1',
  userId: TEST_USER.id,
  km: 100,
  status: 'draft',
};
const OVERNIGHT_TRIP = {
  ...TRIP,
  id: 'overnight',
  overnight: true,
  lodging: 'hotel',
  date: '2026-04-01',
  endDate: '2026-05-04',
  endTime: '09:00',
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.dispatch(saveRateTable(RATE_TABLE));
});

test('a submitted trip has its allowance before it syncs', async () => {
  await phone.dispatch(submitTrip({...TRIP, passengers: 1}));

  expect(await phone.getRecord('trip', TRIP.id)).toMatchObject({
    status: 'submitted',
    mileageNok: 450,
    syncState: 'pending',
  });
});

test('a trip in a year without rates is kept as a draft', async () => {
  const isSubmitted = await phone.dispatch(
    submitTrip({...TRIP, date: '2030-01-07'}),
  );

  expect(isSubmitted).toBe(false);
  expect(await phone.listRecords('trip')).toMatchObject([{status: 'draft'}]);
});

test('a corrected trip keeps the rates of its approval', async () => {
  const approvedTrip = {...TRIP, status: 'approved'};
  await phone.dispatch(saveTrip(approvedTrip));
  await phone.dispatch(saveRateTable({...RATE_TABLE, perKm: 5}));

  await phone.dispatch(saveTrip({...approvedTrip, km: 200}));

  expect((await phone.getRecord('trip', TRIP.id)).mileageNok).toBe(700);
});

test.each([
  ['an overnight trip that began weeks earlier', OVERNIGHT_TRIP],
  [
    "the previous evening's day trip",
    {...TRIP, id: 'evening', date: '2026-05-03', startTime: '22:00'},
  ],
])('a trip with per diem is refused during %s', async (_name, otherTrip) => {
  await phone.dispatch(saveTrip(otherTrip));

  await expect(
    phone.dispatch(saveTrip({...TRIP, endTime: '15:00'})),
  ).rejects.toMatchObject({code: 'overlaps_trip'});
});

test.each([
  ['a trip without per diem', TRIP],
  [
    'a trip from the time of return',
    {...TRIP, startTime: '09:00', endTime: '18:00'},
  ],
  ['an edit of itself', {...OVERNIGHT_TRIP, purpose: 'Course'}],
])('an overnight trip does not block %s', async (_name, trip) => {
  await phone.dispatch(saveTrip(OVERNIGHT_TRIP));

  await phone.dispatch(saveTrip(trip));

  expect(await phone.getRecord('trip', trip.id)).toMatchObject(trip);
});

test('recent trips hold the latest trip of each route', async () => {
  const laterTrip = {...TRIP, id: 'later', date: '2026-05-05', to: 'hitra'};
  await phone.dispatch(saveTrip(TRIP));
  await phone.dispatch(saveTrip(laterTrip));

  expect(await listRecentTrips(phone.workspace)).toMatchObject([laterTrip]);
});

test('a second rate table for a year is refused', async () => {
  await expect(
    phone.dispatch(saveRateTable({...RATE_TABLE, id: 'second'})),
  ).rejects.toMatchObject({code: 'rate_year_taken', field: 'year'});
});
