import {createCompany} from '@dev/support/accounts';
import {addDays} from '@domain/calendar';
import {addEmployee} from '../support/administration';
import {createEmailDomain, expect, test} from '../support/fixtures';
import {receiveCode, submitCode} from '../support/mail';
import {openPayroll, sharePayrollFile} from '../support/payroll';
import {clockIn, MONDAY} from '../support/time';

const FRIDAY = addDays(MONDAY, 4);
// On Friday the worker leaves at 13:00, and remembers to clock out in the evening.
const CLOCK_OUT_TIMES = ['14:30', '14:30', '15:00', '14:30', '19:00'];

async function setUpCompany(phone, workerEmail) {
  await phone.tapButton(/^Add your projects/);
  await phone.tapButton('Add project');
  await phone.fillField('Project name', 'Nordli fjøs');
  await phone.tapButton('Save');
  await phone.getControl('button', 'Add job').waitFor();
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton(/^Add your employees/);
  await addEmployee(phone, {
    name: 'Jan Kowalski',
    email: workerEmail,
    employeeNumber: '17',
  });
  await expect(
    phone.getControl('button', /^Jan Kowalski.*Invited/),
  ).toBeVisible();
  await phone.goBack();
}

async function recordWeek(phone) {
  for (const [dayIndex, clockOutTime] of CLOCK_OUT_TIMES.entries()) {
    const date = addDays(MONDAY, dayIndex);
    await phone.setClock(date, '07:00');
    await clockIn(phone, /Nordli fjøs/);
    await phone.setClock(date, clockOutTime);
    await phone.tapButton('Clock out');
    await phone.getControl('button', 'Clock in').waitFor();
  }
}

async function submitWeek(phone) {
  await phone.tapTab('Hours');
  await phone.tapButton('Submit week');
  await phone.tapButton('Submit for approval');
  await phone.tapTab('Home');
}

test('a new company pays an invited worker for their corrected first week', async ({
  server,
  openPhone,
}) => {
  const domain = createEmailDomain();
  const email = `jan@${domain}`;
  const adminPhone = await openPhone(
    await createCompany(server, {
      name: 'Nordli Maskin AS',
      adminName: 'Ingrid Nordli',
      adminEmail: `ingrid@${domain}`,
    }),
  );
  const workerPhone = await openPhone();

  await test.step('the administrator adds a project and invites a worker', () =>
    setUpCompany(adminPhone, email));

  await test.step('the worker chooses a password and submits a week', async () => {
    await workerPhone.tapButton('I have a code');
    await submitCode(workerPhone, {
      email,
      code: await receiveCode(server, email),
      password: 'żółta koparka',
    });
    await workerPhone.waitForHome();
    await recordWeek(workerPhone);
    await submitWeek(workerPhone);
  });

  await test.step('the administrator rejects it', async () => {
    await adminPhone.setClock(FRIDAY, '20:00');
    await adminPhone.tapTab('Hours');
    await adminPhone.tapTab('Approval');
    await adminPhone.tapButton('Reject');
    await adminPhone.fillField('Reason', 'You left at 13 on Friday');
    await adminPhone.tapButton('Reject and send back');
  });

  await test.step('the worker reads the reason on Home and corrects Friday', async () => {
    await workerPhone.tapButton(/You left at 13 on Friday/);
    await workerPhone.tapButton(/07:00–19:00/);
    await workerPhone.fillField('End', '13');
    await workerPhone.tapButton('Save');
    await submitWeek(workerPhone);
  });

  await adminPhone.tapButton('Approve');
  await expect(adminPhone.getControl('button', 'Approve')).toBeHidden();
  await adminPhone.syncNow();
  await openPayroll(adminPhone, {from: MONDAY, to: FRIDAY});

  const {text} = await sharePayrollFile(adminPhone);
  expect(text.trim().split('\n')).toEqual([
    'employeeId,date,projectNumber,hours,overtimeHours',
    '17,2026-11-02,100,7.50,0.00',
    '17,2026-11-03,100,7.50,0.00',
    '17,2026-11-04,100,8.00,0.50',
    '17,2026-11-05,100,7.50,0.00',
    '17,2026-11-06,100,6.00,0.00',
  ]);
});
