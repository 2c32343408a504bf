import {START_TIME, TEST_USER} from '@dev/testing/createTestPhone';
import {createEntry, createTimePhone, MONDAY} from '@dev/testing/timeEntries';
import {HOUR_MS, MINUTE_MS, toInstant} from '@domain/calendar';
import {readDraft, writeDraft} from '../drafts';
import {attachPosition, clockIn, clockOut, setOnBreak} from './clock';
import {saveEntries} from './entries';

const WORK = {projectId: 'project-1', jobId: 'job-1'};
const POSITION = {lat: 63.3, lng: 9.8, accuracyM: 8};

let phone;

beforeEach(async () => {
  phone = await createTimePhone();
});

function listEntries() {
  return phone.listRecords('timeEntry');
}

async function clockWork(durationMs, next) {
  await phone.dispatch(clockIn(WORK));
  phone.advanceClock(durationMs);
  return phone.dispatch(clockOut(next));
}

describe('clocking in', () => {
  test('starts an entry at the whole minute', async () => {
    phone.advanceClock(40_000);

    await phone.dispatch(clockIn(WORK));

    expect(await listEntries()).toMatchObject([
      {...WORK, userId: TEST_USER.id, start: START_TIME, status: 'running'},
    ]);
  });

  test('twice at once starts one entry', async () => {
    await Promise.allSettled([
      phone.dispatch(clockIn(WORK)),
      phone.dispatch(clockIn(WORK)),
    ]);

    expect(await listEntries()).toHaveLength(1);
  });

  test('is not blocked by time off next week', async () => {
    await phone.dispatch(
      saveEntries([
        createEntry('2026-05-11', '07:00-14:30', {kind: 'timeOff'}),
      ]),
    );

    expect(await phone.dispatch(clockIn(WORK))).toMatchObject({
      status: 'running',
    });
  });

  test('does not wait for a position', async () => {
    phone.services.location.getPosition = () => new Promise(() => {});

    expect(await phone.dispatch(clockIn(WORK))).toMatchObject({
      status: 'running',
    });
  });

  test('survives a restart', async () => {
    await phone.dispatch(clockIn(WORK));

    await phone.restartApp();

    expect(await listEntries()).toMatchObject([
      {status: 'running', syncState: 'pending'},
    ]);
  });
});

describe('a position', () => {
  test('that arrives after clocking out leaves the entry stopped', async () => {
    const {entry} = await clockWork(HOUR_MS);
    phone.device.setState({position: POSITION});

    await phone.dispatch(attachPosition(entry.id));

    expect(await listEntries()).toMatchObject([
      {status: 'draft', startLat: 63.3, startLng: 9.8},
    ]);
  });

  test('is not stored without permission', async () => {
    phone.device.setState({position: POSITION, isLocationAllowed: false});
    const entry = await phone.dispatch(clockIn(WORK));

    await phone.dispatch(attachPosition(entry.id));

    expect(await phone.getRecord('timeEntry', entry.id)).not.toHaveProperty(
      'startLat',
    );
  });
});

describe('clocking out', () => {
  test('after 8 hours stores 30 minutes of overtime and no break', async () => {
    await clockWork(8 * HOUR_MS);

    expect(await listEntries()).toMatchObject([
      {status: 'draft', overtimeMin: 30, breakMin: 0},
    ]);
  });

  test('within the first minute removes the entry', async () => {
    await clockWork(59_000);

    expect(await listEntries()).toEqual([]);
  });

  test.each([
    [16 * HOUR_MS, 'stopped'],
    [16 * HOUR_MS + MINUTE_MS, 'needsEndTime'],
    [-HOUR_MS, 'needsEndTime'],
  ])('after %i ms has the outcome %s', async (durationMs, outcome) => {
    expect(await clockWork(durationMs)).toMatchObject({outcome});
  });

  test('asks for the end time if it would overlap', async () => {
    await phone.dispatch(saveEntries([createEntry(MONDAY, '12:00-13:00')]));

    expect(await clockWork(8 * HOUR_MS)).toMatchObject({
      outcome: 'needsEndTime',
      reason: 'overlap',
    });
  });

  test('keeps only the note of a form draft', async () => {
    const draftKey = `timeEntry/${(await phone.dispatch(clockIn(WORK))).id}`;
    await phone.dispatch(
      writeDraft(draftKey, {end: '', breakMin: '0', note: 'Rock'}),
    );
    phone.advanceClock(HOUR_MS);

    await phone.dispatch(clockOut());

    expect(await phone.dispatch(readDraft(draftKey))).toEqual({note: 'Rock'});
  });
});

describe('after clocking out at 13:00:40', () => {
  beforeEach(() => clockWork(6 * HOUR_MS + 40_000));

  test('a manual entry from 13:00 is accepted', async () => {
    await phone.dispatch(saveEntries([createEntry(MONDAY, '13:00-14:00')]));

    expect(await listEntries()).toHaveLength(2);
  });

  test('a manual entry from 12:59 is refused', async () => {
    await expect(
      phone.dispatch(saveEntries([createEntry(MONDAY, '12:59-14:00')])),
    ).rejects.toMatchObject({code: 'overlaps_entry'});
  });

  test('an edit of only the note is accepted', async () => {
    const [entry] = await listEntries();

    await phone.dispatch(saveEntries([{...entry, note: 'Edited'}]));

    expect(await listEntries()).toMatchObject([{note: 'Edited'}]);
  });
});

describe('breaks', () => {
  async function startBreakAfter(workMs, breakMs) {
    phone.advanceClock(workMs);
    await phone.dispatch(setOnBreak(true));
    phone.advanceClock(breakMs);
  }

  beforeEach(() => phone.dispatch(clockIn(WORK)));

  test('add up', async () => {
    await startBreakAfter(2 * HOUR_MS, 10 * MINUTE_MS);
    await phone.dispatch(setOnBreak(false));
    await startBreakAfter(2 * HOUR_MS, 30 * MINUTE_MS);
    await phone.dispatch(setOnBreak(false));

    expect(await listEntries()).toMatchObject([
      {status: 'running', breakMin: 40},
    ]);
  });

  test('end at clock-out', async () => {
    await startBreakAfter(4 * HOUR_MS, 20 * MINUTE_MS);

    await phone.dispatch(clockOut());

    expect(await listEntries()).toMatchObject([
      {end: toInstant(MONDAY, '11:20'), breakMin: 20},
    ]);
  });

  test('of over an hour are not deducted at clock-out without a question', async () => {
    await startBreakAfter(4 * HOUR_MS, HOUR_MS + MINUTE_MS);

    expect(await phone.dispatch(clockOut())).toMatchObject({
      outcome: 'needsEndTime',
      reason: 'longBreak',
    });
  });

  test('of any length end at a project switch', async () => {
    await startBreakAfter(4 * HOUR_MS, 2 * HOUR_MS);

    await phone.dispatch(clockOut({projectId: 'project-2'}));

    expect(await listEntries()).toMatchObject([
      {breakMin: 120},
      {status: 'running'},
    ]);
  });
});

describe('switching project', () => {
  test('leaves no gap between the entries', async () => {
    await clockWork(2 * HOUR_MS + 30_000, {projectId: 'project-2'});

    expect(await listEntries()).toMatchObject([
      {projectId: 'project-1', end: toInstant(MONDAY, '09:00')},
      {
        projectId: 'project-2',
        start: toInstant(MONDAY, '09:00'),
        status: 'running',
      },
    ]);
  });

  test('starts the clock if another phone has stopped it', async () => {
    await phone.dispatch(clockOut({projectId: 'project-2'}));

    expect(await listEntries()).toMatchObject([
      {projectId: 'project-2', status: 'running'},
    ]);
  });

  test('within the first minute ends a break', async () => {
    await phone.dispatch(clockIn(WORK));
    await phone.dispatch(setOnBreak(true));

    await phone.dispatch(clockOut({projectId: 'project-2'}));

    expect((await listEntries())[0]).not.toHaveProperty('breakStartedAt');
  });

  test('within the first minute moves the entry, without the job', async () => {
    await clockWork(20_000, {projectId: 'project-2'});

    expect(
      (await listEntries()).map(({projectId, jobId}) => ({projectId, jobId})),
    ).toEqual([{projectId: 'project-2'}]);
  });
});
