import {createTestPhone, TEST_USER} from '@dev/testing/createTestPhone';
import {addDays} from '@domain/calendar';
import {buildEmployeeQuery, listCertificatesToRenew} from './certificateReads';

const TODAY = '2026-05-04';
const USERS = [TEST_USER, {id: 'user-2', name: 'Åse Lillevik'}];

const MACHINES = [
  {id: 'own', status: 'active', responsibleUserId: TEST_USER.id},
  {id: 'other', status: 'active'},
  {id: 'sold', status: 'archived'},
];

/** `[name, remainingDayCount, fields]` */
const CERTIFICATES = [
  ['First aid', -1, {userId: 'user-2'}],
  ['Own inspection', 1, {machineId: 'own'}],
  ['Other inspection', 2, {machineId: 'other'}],
  ['Sold inspection', 3, {machineId: 'sold'}],
  ['Hot work', 30, {userId: TEST_USER.id}],
  ['Crane', 31, {userId: TEST_USER.id, operatorClasses: ['G1']}],
  ['Slinging', 90, {userId: 'user-2', operatorClasses: ['G11']}],
];

const listNames = certificates => certificates.map(({name}) => name);

let reader;

beforeAll(async () => {
  const phone = await createTestPhone();
  for (const machine of MACHINES) {
    phone.server.storeRecord('machine', {name: machine.id, ...machine});
  }
  for (const [name, dayCount, fields] of CERTIFICATES) {
    phone.server.storeRecord('certificate', {
      id: name,
      name,
      issuedOn: '2020-01-01',
      expiresOn: addDays(TODAY, dayCount),
      operatorClasses: [],
      ...fields,
    });
  }
  await phone.syncRecords();
  reader = phone.workspace.reader;
});

test.each([
  ['worker', ['Hot work', 'Own inspection']],
  ['supervisor', ['Hot work', 'Own inspection', 'Other inspection']],
])('a %s is asked to renew %j', async (role, expectedNames) => {
  const context = {user: {...TEST_USER, role}, today: TODAY};

  expect(listNames(await listCertificatesToRenew(reader, context))).toEqual(
    expectedNames,
  );
});

test.each([
  [{}, ['First aid', 'Hot work', 'Crane', 'Slinging']],
  [{validity: 'expiring'}, ['Hot work']],
  [{validity: 'expired'}, ['First aid']],
  [{operatorClass: 'G1'}, ['Crane']],
  [{search: 'åse'}, ['First aid', 'Slinging']],
  [{search: 'HOT'}, ['Hot work']],
])('the employee filter %j selects %j', async (filter, expectedNames) => {
  const query = buildEmployeeQuery(USERS, {
    validity: 'all',
    today: TODAY,
    ...filter,
  });

  expect(listNames(await reader.listRecords(query))).toEqual(expectedNames);
});
