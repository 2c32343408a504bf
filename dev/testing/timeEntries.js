import {addDays, toInstant} from '@domain/calendar';
import {createTestPhone, TEST_USER} from './createTestPhone';

/** The date of `START_TIME`. */
export const MONDAY = '2026-05-04';

/** Returns a draft work entry of `TEST_USER`. `times` is like `07:00-15:30`, and may end the next day. */
export function createEntry(date, times, fields = {}) {
  const [start, end] = times.split('-');
  const {userId = TEST_USER.id} = fields;
  return {
    id: `${userId} ${date} ${start}`,
    userId,
    kind: 'work',
    projectId: 'project-1',
    date,
    start: toInstant(date, start),
    end: toInstant(end < start ? addDays(date, 1) : date, end),
    breakMin: 0,
    note: '',
    status: 'draft',
    overtimeMin: 0,
    ...fields,
  };
}

/** Returns the same entry on each of `dayCount` consecutive dates. */
export function createDailyEntries(firstDate, dayCount, times, fields) {
  return Array.from({length: dayCount}, (_, index) =>
    createEntry(addDays(firstDate, index), times, fields),
  );
}

/** Stores `recordsByEntity` on the phone's server, and pulls them. */
export async function receiveRecords(phone, recordsByEntity) {
  for (const [entity, records] of Object.entries(recordsByEntity)) {
    records.forEach(record => phone.server.storeRecord(entity, record));
  }
  await phone.syncRecords();
}

/** Returns a test phone without a position, whose company follows the statutory limits. */
export async function createTimePhone(role = 'worker') {
  const phone = await createTestPhone({user: {...TEST_USER, role}});
  phone.device.setState({position: null});
  await receiveRecords(phone, {
    company: [{id: TEST_USER.companyId, workingTimeLimits: 'statutory'}],
    project: [
      {id: 'project-1', number: '100', name: 'Culvert', status: 'active'},
    ],
  });
  return phone;
}
