import {setImmediate as flushPromises} from 'node:timers/promises';
import {createTestPhone, START_TIME} from '@dev/testing/createTestPhone';
import {addMinutes, HOUR_MS} from '@domain/calendar';
import {clockIn, clockOut} from '../time/clock';
import {checkInPeople, checkInUser, checkOutPerson} from './checkIns';
import {findClockOut} from './siteReads';

const SITE = {id: 'site-1', projectId: 'project-1'};
const SCAN = {site: SITE, method: 'qr', qrToken: 'token-1'};
const WORK = {projectId: SITE.projectId};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.device.setState({isLocationAllowed: false});
});

test('a scan saves the check-in with its token, and a running entry', async () => {
  await phone.dispatch(checkInUser(SCAN, WORK));

  expect(phone.listOutboxItems()).toMatchObject([
    {entity: 'checkIn', payload: {method: 'qr', qrToken: 'token-1'}},
    {entity: 'timeEntry', payload: {...WORK, status: 'running'}},
  ]);
});

test('nothing is saved if the clock cannot start', async () => {
  phone.server.storeRecord('timeEntry', {
    id: 'entry-1',
    userId: 'user-1',
    kind: 'vacation',
    status: 'draft',
    start: START_TIME,
    end: addMinutes(START_TIME, 450),
    breakMin: 0,
  });
  await phone.syncRecords();

  await expect(phone.dispatch(checkInUser(SCAN, WORK))).rejects.toMatchObject({
    code: 'overlaps_entry',
  });

  expect(phone.listOutboxItems()).toEqual([]);
});

test('no position is stored while location is denied', async () => {
  const {id} = await phone.dispatch(checkInUser(SCAN));
  await flushPromises();

  expect(await phone.getRecord('checkIn', id)).not.toHaveProperty('lat');
});

test('the position is added to the check-in and the entry when a fix arrives', async () => {
  phone.device.setState({
    isLocationAllowed: true,
    position: {lat: 63, lng: 10, accuracyM: 5},
  });

  await phone.dispatch(checkInUser(SCAN, WORK));
  await flushPromises();

  expect(await phone.listRecords('checkIn')).toMatchObject([{lat: 63}]);
  expect(await phone.listRecords('timeEntry')).toMatchObject([{startLat: 63}]);
});

test('a scan on another site closes the open check-in and moves the clock', async () => {
  await phone.dispatch(checkInUser(SCAN, WORK));
  phone.advanceClock(HOUR_MS);
  const switchedAt = addMinutes(START_TIME, 60);

  await phone.dispatch(
    checkInUser({...SCAN, site: {id: 'site-2'}}, {projectId: 'project-2'}),
  );

  expect(await phone.listRecords('checkIn')).toMatchObject([
    {siteId: 'site-1', outAt: switchedAt},
    {siteId: 'site-2', inAt: switchedAt},
  ]);
  expect(await phone.listRecords('timeEntry')).toMatchObject([
    {projectId: 'project-1', end: switchedAt},
    {projectId: 'project-2', status: 'running'},
  ]);
});

test('a clock that has run since yesterday is left for the user to end', async () => {
  const entry = await phone.dispatch(clockIn({projectId: 'project-2'}));
  phone.advanceClock(24 * HOUR_MS);

  await phone.dispatch(checkInUser(SCAN, WORK));

  expect(await phone.listRecords('checkIn')).toHaveLength(1);
  expect(await phone.listRecords('timeEntry')).toMatchObject([
    {id: entry.id, status: 'running'},
  ]);
});

test("checking in a guest closes only that guest's open check-in", async () => {
  await phone.dispatch(checkInUser(SCAN));
  await phone.dispatch(checkInPeople('site-1', [{guestId: 'guest-1'}]));
  await phone.dispatch(checkInPeople('site-1', [{guestId: 'guest-2'}]));

  await phone.dispatch(checkInPeople('site-2', [{guestId: 'guest-1'}]));

  const checkIns = await phone.listRecords('checkIn');
  expect(checkIns.filter(checkIn => checkIn.outAt)).toMatchObject([
    {siteId: 'site-1', guestId: 'guest-1'},
  ]);
});

test('a second check-out keeps the time of the first', async () => {
  const {id} = await phone.dispatch(checkInUser(SCAN));
  await phone.dispatch(checkOutPerson(id));
  phone.advanceClock(HOUR_MS);

  await phone.dispatch(checkOutPerson(id));

  expect((await phone.getRecord('checkIn', id)).outAt).toBe(START_TIME);
});

test.each([
  [-1, 'out_before_in'],
  [61, 'out_in_future'],
])(
  'after an hour, a departure %d minutes from the check-in is %s',
  async (minuteCount, code) => {
    const {id} = await phone.dispatch(checkInUser(SCAN));
    phone.advanceClock(HOUR_MS);

    await expect(
      phone.dispatch(checkOutPerson(id, addMinutes(START_TIME, minuteCount))),
    ).rejects.toMatchObject({code});
  },
);

describe('after a clock-out', () => {
  let morningCheckIn;

  beforeEach(async () => {
    morningCheckIn = await phone.dispatch(checkInUser(SCAN, WORK));
    phone.advanceClock(8 * HOUR_MS);
    await phone.dispatch(clockOut());
    phone.advanceClock(HOUR_MS);
  });

  test('findClockOut returns its time for an earlier check-in', async () => {
    expect(await findClockOut(phone.workspace.reader, morningCheckIn)).toBe(
      addMinutes(START_TIME, 480),
    );
  });

  test('findClockOut returns null for a later check-in', async () => {
    const checkIn = await phone.dispatch(checkInUser(SCAN));

    expect(await findClockOut(phone.workspace.reader, checkIn)).toBeNull();
  });
});
