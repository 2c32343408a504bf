import {
  createTestPhone,
  START_TIME,
  TEST_USER,
} from '@dev/testing/createTestPhone';
import {toInstant} from '@domain/calendar';
import {createDeviation} from '@domain/deviations/deviation';
import {createI18n} from '@translations/i18n';
import {saveRecord} from '../records';
import {rejectRecords} from '../review';
import {
  listNotifications,
  markNotificationsAsRead,
  raiseNotifications,
  watchNotifications,
} from './notifications';

const {t} = createI18n('en');
const REJECTED = {userId: TEST_USER.id, status: 'draft', rejectReason: 'Why?'};
const DEVIATION = createDeviation({
  user: {id: 'user-2'},
  now: START_TIME,
  id: 'deviation-1',
  number: 7,
  title: 'Ice',
  assigneeId: TEST_USER.id,
  assignedById: 'user-2',
});
const SJA = {
  id: 'form-1',
  kind: 'sja',
  title: 'Lifting',
  userId: 'user-2',
  date: '2026-05-04',
  createdAt: START_TIME,
  status: 'draft',
  contentRevisionId: 'revision-2',
  participantIds: [TEST_USER.id],
  externalParticipants: [],
  absentIds: [],
  steps: [],
  findings: [],
  agenda: [],
};
const TRIP = {
  ...REJECTED,
  id: 'trip-1',
  date: '2026-05-04',
  from: 'Orkanger',
  to: 'Hitra',
};

let phone;
let scheduleLocal;

function buildEntry(date) {
  const [start, end] = ['07:00', '15:00'].map(time => toInstant(date, time));
  return {...REJECTED, id: date, date, start, end, kind: 'work', breakMin: 0};
}

async function receiveRecords(entity, ...records) {
  records.forEach(record => phone.server.storeRecord(entity, record));
  await phone.syncRecords();
  await phone.dispatch(raiseNotifications(t));
}

function listShownTexts() {
  return scheduleLocal.mock.calls.map(([, , text]) => text);
}

beforeEach(async () => {
  phone = await createTestPhone();
  scheduleLocal = jest.spyOn(phone.services.push, 'scheduleLocal');
});

test('the first sync fills the inbox without showing notifications', async () => {
  await receiveRecords('deviation', DEVIATION);

  expect(listShownTexts()).toEqual([]);
  expect(await listNotifications(phone.workspace)).toMatchObject([
    {id: 'deviationAssigned/deviation-1', isRead: false},
  ]);
});

describe('after the first sync', () => {
  beforeEach(async () => {
    phone.dispatch(watchNotifications(t));
    await phone.dispatch(raiseNotifications(t));
  });

  test.each([
    ['Deviation #7 is assigned to you: Ice', 'deviation', DEVIATION],
    ['An SJA needs your signature: Lifting', 'safetyForm', SJA],
    ['Week 18 was sent back: Why?', 'timeEntry', buildEntry('2026-04-27')],
    ['The trip Orkanger – Hitra was sent back: Why?', 'trip', TRIP],
  ])(
    '"%s" is shown once for a %s that changes',
    async (text, entity, record) => {
      await receiveRecords(entity, record);
      await receiveRecords(entity, {...record, projectId: 'project-1'});

      expect(listShownTexts()).toEqual([text]);
    },
  );

  test('the title of an incident is not shown', async () => {
    await receiveRecords('deviation', {...DEVIATION, type: 'incident'});

    expect(listShownTexts()).toEqual(['Deviation #7 is assigned to you']);
  });

  test('rejected entries give one notification for each week', async () => {
    const dates = ['2026-04-26', '2026-04-27', '2026-04-28'];

    await receiveRecords('timeEntry', ...dates.map(buildEntry));
    await receiveRecords('timeEntry', buildEntry('2026-05-03'));

    expect(listShownTexts()).toEqual([
      'Week 18 was sent back: Why?',
      'Week 17 was sent back: Why?',
    ]);
  });

  test('a week that is submitted and rejected again is notified again', async () => {
    const entry = buildEntry('2026-04-27');
    await receiveRecords('timeEntry', entry);
    await phone.dispatch(
      saveRecord('timeEntry', {...entry, status: 'submitted'}),
    );
    await phone.syncRecords();

    await receiveRecords('timeEntry', entry);

    expect(listShownTexts()).toHaveLength(2);
  });

  test('nothing is repeated after a restart', async () => {
    await receiveRecords('deviation', DEVIATION);

    await phone.restartApp();
    await receiveRecords('deviation', DEVIATION);

    expect(listShownTexts()).toHaveLength(1);
  });

  test("the user's own rejection on this phone is not notified", async () => {
    await phone.dispatch(
      rejectRecords('timeEntry', [buildEntry('2026-04-27')], 'My mistake'),
    );

    await receiveRecords('timeEntry');

    expect(await listNotifications(phone.workspace)).toEqual([]);
  });

  test.each([
    ['deviation', {...DEVIATION, assignedById: TEST_USER.id}],
    ['safetyForm', {...SJA, userId: TEST_USER.id}],
  ])(
    "the user's own %s from another phone is not notified",
    async (entity, record) => {
      await receiveRecords(entity, record);

      expect(await listNotifications(phone.workspace)).toEqual([]);
    },
  );

  test("a colleague's rejected week is not notified", async () => {
    await receiveRecords('timeEntry', {
      ...buildEntry('2026-04-27'),
      userId: 'user-2',
    });

    expect(await listNotifications(phone.workspace)).toEqual([]);
  });

  test('the author of an SJA is notified when their signature is outdated', async () => {
    phone.server.storeRecord('safetyFormSignature', {
      id: 'signature-1',
      safetyFormId: SJA.id,
      userId: TEST_USER.id,
      contentRevisionId: 'revision-1',
      signedAt: START_TIME,
    });

    await receiveRecords('safetyForm', {...SJA, userId: TEST_USER.id});

    expect(listShownTexts()).toEqual(['An SJA needs your signature: Lifting']);
  });

  test('without permission a notification reaches only the inbox', async () => {
    phone.device.setState({areNotificationsAllowed: false});

    await receiveRecords('deviation', DEVIATION);

    expect(listShownTexts()).toEqual([]);
    expect(await listNotifications(phone.workspace)).toHaveLength(1);
  });

  test('marking one notification as read leaves the others unread', async () => {
    await receiveRecords('deviation', DEVIATION);
    await receiveRecords('safetyForm', SJA);

    await phone.dispatch(markNotificationsAsRead(['sjaToSign/form-1']));

    expect(await listNotifications(phone.workspace)).toMatchObject([
      {kind: 'sjaToSign', isRead: true},
      {kind: 'deviationAssigned', isRead: false},
    ]);
  });

  test('a notification counts as read once its deviation is closed', async () => {
    await receiveRecords('deviation', DEVIATION);

    await receiveRecords('deviation', {...DEVIATION, status: 'closed'});

    expect(await listNotifications(phone.workspace)).toMatchObject([
      {isRead: true},
    ]);
  });

  test('a notification disappears when access to its deviation is revoked', async () => {
    await receiveRecords('deviation', DEVIATION);

    phone.server.deleteRecord('deviation', DEVIATION.id);
    await receiveRecords('deviation');

    expect(await listNotifications(phone.workspace)).toEqual([]);
  });
});
