import {TEST_USER} from '@dev/testing/createTestPhone';
import {
  createEntry,
  createTimePhone,
  MONDAY,
  receiveRecords,
} from '@dev/testing/timeEntries';
import {deleteRecord, saveRecord} from '../records';
import {getBankBalance, listBankLines} from './bankReads';
import {saveEntries} from './entries';

const COLLEAGUE = {...TEST_USER, id: 'user-2'};

describe.each([
  ["the user's own", TEST_USER.id],
  ["a colleague's", COLLEAGUE.id],
])('%s time bank', (_name, userId) => {
  const morning = createEntry(MONDAY, '07:00-12:00', {userId});
  const afternoon = createEntry(MONDAY, '13:00-18:00', {
    userId,
    overtimeMin: 150,
  });
  const opening = {
    id: 'adjustment-1',
    userId,
    kind: 'openingBalance',
    date: '2026-01-01',
    amountMin: 600,
  };
  let phone;

  beforeEach(async () => {
    phone = await createTimePhone('admin');
    await receiveRecords(phone, {
      user: [COLLEAGUE],
      timeEntry: [morning, afternoon],
      timeBankAdjustment: [opening],
      timeBank: [{id: userId, balanceMin: 750}],
    });
  });

  const getBalance = () => getBankBalance(phone.workspace, userId);

  test('is overtime plus adjustments', async () => {
    expect(await getBalance()).toBe(750);
  });

  test('lists its lines newest first', async () => {
    expect(
      await listBankLines(phone.workspace, {userId, limit: 10}),
    ).toMatchObject([
      {kind: 'overtime', amountMin: 150},
      {kind: 'openingBalance', amountMin: 600},
    ]);
  });

  test('subtracts unsynced time off', async () => {
    await phone.dispatch(
      saveEntries([
        createEntry('2026-05-05', '07:00-09:00', {userId, kind: 'timeOff'}),
      ]),
    );

    expect(await getBalance()).toBe(630);
  });

  test('subtracts an unsynced payout', async () => {
    await phone.dispatch(
      saveRecord('timeBankAdjustment', {
        ...opening,
        id: 'adjustment-2',
        kind: 'payout',
        amountMin: -60,
      }),
    );

    expect(await getBalance()).toBe(690);
  });

  test("loses the day's overtime when another entry is deleted", async () => {
    await phone.dispatch(deleteRecord('timeEntry', morning));

    expect(await getBalance()).toBe(600);
  });

  test("loses the day's overtime when another entry moves to another day", async () => {
    const moved = createEntry('2026-05-06', '07:00-12:00', {
      userId,
      id: morning.id,
    });

    await phone.dispatch(saveEntries([moved]));

    expect(await getBalance()).toBe(600);
  });
});
