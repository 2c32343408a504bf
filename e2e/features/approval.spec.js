import {addDays, addMonths, getIsoWeek, getOsloDate} from '@domain/calendar';
import {expect, test} from '../support/fixtures';
import {shareReport} from '../support/media';
import {
  buildEntry,
  openApproval,
  openEmployeeHours,
  pollEntries,
} from '../support/time';

// The server's clock decides what a supervisor's phone keeps, so these tests use the real date.
const LAST_MONDAY = getIsoWeek(addDays(getOsloDate(Date.now()), -7)).firstDate;

/** Stores an entry of the worker as the administrator, by default a submitted one without flags. */
function storeEntry(company, fields) {
  return company.admin.saveRecord(
    'timeEntry',
    buildEntry(company, {
      userId: company.worker.user.id,
      date: LAST_MONDAY,
      breakMin: 30,
      status: 'submitted',
      ...fields,
    }),
  );
}

async function submitWeek(phone) {
  await phone.tapButton('Submit week');
  await phone.tapButton('Submit for approval');
}

test('a week is submitted, rejected with a reason, submitted again and approved', async ({
  company,
  openPhone,
}) => {
  await storeEntry(company, {status: 'draft'});
  const worker = await openPhone(company.worker);
  const supervisor = await openPhone(company.supervisor);

  await worker.tapButton(/Hours, week.*Not submitted yet/);
  await submitWeek(worker);
  await supervisor.tapButton(/Hours to approve/);
  await supervisor.tapButton('Reject');
  await supervisor.tapButton('Reject and send back');
  await expect(supervisor.getText('Give a reason.')).toBeVisible();
  await supervisor.tapButton('Wrong project');
  await supervisor.tapButton('Reject and send back');
  await worker.tapTab('Home');
  await worker.tapButton(/Hours, week.*Wrong project.*Rejected/);
  await submitWeek(worker);
  await supervisor.tapButton('Approve');

  await worker.tapButton(/07:00–15:00.*Approved/);
  await expect(worker.getText(/^Approved and locked/)).toBeVisible();
});

test('approving all without flags leaves a flagged week waiting', async ({
  company,
  openPhone,
}) => {
  await storeEntry(company, {userId: company.admin.user.id, start: '06:00'});
  await storeEntry(company, {end: '22:00'});
  const phone = await openPhone(company.supervisor);
  await openApproval(phone);

  await phone.tapButton('Approve all without flags');
  await phone.tapButton('Approve all');

  await pollEntries(company.admin).toMatchObject([
    {status: 'approved'},
    {status: 'submitted'},
  ]);
  await expect(
    phone.getText('Monday: over 13 h of work in 24 h.'),
  ).toBeVisible();
});

test('the limits of a union agreement remove a flag', async ({
  company,
  openPhone,
}) => {
  await storeEntry(company, {end: '22:00'});
  const phone = await openPhone(company.admin);
  await openEmployeeHours(phone, /Kari Nordmann/);

  await phone.tapButton(/over 13 h.*See the limits/);
  await phone.tapOption(/^Union agreement/);
  await expect(phone.getText('300 h')).toBeVisible();
  await phone.goBack();

  await expect(phone.getControl('button', /07:00–22:00/)).toBeVisible();
  await expect(phone.getText('See the limits')).toBeHidden();
});

test('an offline edit of hours that were approved meanwhile is refused and explained', async ({
  company,
  openPhone,
}) => {
  const entry = await storeEntry(company, {status: 'draft'});
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton(/Hours, week/);
  await phone.tapButton(/07:00–15:00/);
  await phone.fillField('End', '17');
  await phone.tapButton('Save');
  await company.admin.saveRecord('timeEntry', {...entry, status: 'approved'});

  await phone.setDeviceState({isOnline: true});
  await phone.tapButton(/07:00–17:00.*Needs fixing/);

  await expect(
    phone.getText(/^These hours were approved as 07:00–15:00/),
  ).toBeVisible();
  await phone.tapButton('Discard');
  await phone.page
    .getByRole('dialog')
    .getByText('Discard', {exact: true})
    .click();
  await expect(phone.getText('07:00–15:00')).toBeVisible();
});

test("an administrator's correction stays approved and shows in the change history", async ({
  company,
  openPhone,
}) => {
  await storeEntry(company, {status: 'approved'});
  const phone = await openPhone(company.admin);
  await openEmployeeHours(phone, /Kari Nordmann/);

  await phone.tapButton(/07:00–15:00/);
  await phone.tapButton('Correct hours');
  await phone.fillField('End', '16');
  await phone.tapButton('Save');

  await phone.tapButton(/07:00–16:00.*1:00 overtime.*Approved/);
  await phone.tapButton('Change history');
  await expect(phone.getText('Corrected after approval')).toBeVisible();
  await expect(phone.getText('15:00 → 16:00')).toBeVisible();
});

test('hours that an administrator adds for an employee go to approval', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await openEmployeeHours(phone, /Kari Nordmann.*No hours/);

  await phone.tapButton('Add hours');
  await phone.pickOption('Project', /P-102/);
  await phone.tapButton('Save');

  await pollEntries(company.worker).toMatchObject([
    {date: LAST_MONDAY, status: 'submitted'},
  ]);
});

test("a payout reduces an employee's time bank", async ({
  company,
  openPhone,
}) => {
  await storeEntry(company, {end: '19:00'});
  const phone = await openPhone(company.admin);
  await openEmployeeHours(phone, /Kari Nordmann.*\+4:00/);

  await phone.tapTab('Time bank');
  await phone.tapButton('Adjust time bank');
  await phone.fillField('Hours', '2,5');
  await phone.fillField('Reason', 'Paid with May');
  await phone.tapButton('Save');

  await expect
    .poll(() => company.worker.pullRecords('timeBank'))
    .toMatchObject([{balanceMin: 90}]);
  await expect(phone.getText('+1:30')).toBeVisible();
});

test('a timesheet older than the phone keeps needs a connection, and is then complete', async ({
  company,
  openPhone,
}) => {
  const monthCount = 15;
  await storeEntry(company, {
    date: addMonths(LAST_MONDAY, -monthCount),
    end: '15:45',
    status: 'approved',
  });
  const phone = await openPhone(company.supervisor);
  await phone.setDeviceState({isOnline: false});
  await openEmployeeHours(phone, /Kari Nordmann/);
  await phone.tapButton('Timesheet');

  for (let index = 0; index < monthCount; index++) {
    await phone.tapButton('Previous month');
  }
  await expect(phone.getText(/^No connection to the server/)).toBeVisible();
  await phone.setDeviceState({isOnline: true});
  await phone.tapButton('Try again');

  expect(await shareReport(phone)).toMatch(/07:00.*15:45.*0:30.*8:15/);
});
