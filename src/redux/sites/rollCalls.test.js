import {createTestPhone, START_TIME} from '@dev/testing/createTestPhone';
import {HOUR_MS} from '@domain/calendar';
import {listMissingPeople, togglePerson} from '@domain/sites/rollCall';
import {checkInPeople, checkInUser, checkOutPerson} from './checkIns';
import {finishRollCall, openRollCall, storeRollCall} from './rollCalls';

const GUEST = {
  id: 'guest-1',
  kind: 'subcontractor',
  name: 'Per Holm',
  employer: 'Holm Elektro',
};

let phone, ownCheckIn;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.device.setState({isLocationAllowed: false});
  phone.server.storeRecord('company', {id: 'company-1', name: 'Test AS'});
  await phone.syncRecords();
  ownCheckIn = await phone.dispatch(
    checkInUser({site: {id: 'site-1'}, method: 'manual'}),
  );
});

async function readRollCall() {
  return (await phone.dispatch(openRollCall('site-1'))).rollCall;
}

async function markUserAsAccounted() {
  const rollCall = togglePerson(await readRollCall(), 'user-1', START_TIME);
  await phone.dispatch(storeRollCall(rollCall));
  return rollCall;
}

function checkInGuest(siteId) {
  return phone.dispatch(checkInPeople(siteId, [{guestId: GUEST.id}], [GUEST]));
}

async function listMissingNames() {
  return listMissingPeople(await readRollCall()).map(person => person.name);
}

test('a roll call starts with the people on that site as missing', async () => {
  await checkInGuest('site-2');

  expect(await listMissingNames()).toEqual(['Kari Nordmann']);
});

test('an accounted person stays accounted after a restart', async () => {
  await markUserAsAccounted();

  await phone.restartApp();

  expect(await listMissingNames()).toEqual([]);
});

test('a person who checks in during the roll call is added as missing', async () => {
  await markUserAsAccounted();

  await checkInGuest('site-1');

  expect(await listMissingNames()).toEqual(['Per Holm']);
});

test('a person who checks out during the roll call is still missing', async () => {
  await phone.dispatch(storeRollCall(await readRollCall()));

  await phone.dispatch(checkOutPerson(ownCheckIn.id));

  expect(await listMissingNames()).toEqual(['Kari Nordmann']);
});

test('a roll call that was idle for an hour is not resumed', async () => {
  await markUserAsAccounted();

  phone.advanceClock(HOUR_MS);

  expect(await listMissingNames()).toEqual(['Kari Nordmann']);
});

test('a finished roll call is not resumed', async () => {
  await phone.dispatch(finishRollCall(await markUserAsAccounted(), ''));

  expect(await listMissingNames()).toEqual(['Kari Nordmann']);
});

test('a second toggle makes the person missing again', async () => {
  const rollCall = togglePerson(
    await markUserAsAccounted(),
    'user-1',
    START_TIME,
  );

  expect(listMissingPeople(rollCall)).toMatchObject([{id: 'user-1'}]);
});

test('a check-in whose guest has not been pulled is counted', async () => {
  await phone.dispatch(checkInPeople('site-1', [{guestId: 'guest-9'}]));

  expect(await listMissingNames()).toHaveLength(2);
});
