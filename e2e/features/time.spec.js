import {addDays, toInstant} from '@domain/calendar';
import {expect, test} from '../support/fixtures';
import {
  addEntry,
  buildEntry,
  clockIn,
  MONDAY,
  pollEntries,
} from '../support/time';

const TUESDAY = addDays(MONDAY, 1);

async function openClockedInPhone(openPhone, session) {
  const phone = await openPhone(session);
  await phone.setClock(MONDAY, '07:00');
  await clockIn(phone);
  return phone;
}

function pollNotifications(phone) {
  return expect.poll(async () => (await phone.getDeviceState()).notifications);
}

test('clocking in on the last project takes two taps', async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecord('timeEntry', buildEntry(company));
  const phone = await openPhone(company.worker);
  await phone.setClock(TUESDAY, '07:00');

  await phone.tapButton('Clock in');
  await phone.tapButton(/^Clock in at/);

  await expect(phone.page.getByRole('timer')).toBeVisible();
  await pollEntries(company.worker).toMatchObject([
    {date: MONDAY},
    {projectId: company.projects['P-102'].id, status: 'running'},
  ]);
});

test('clocking out takes one tap', async ({company, openPhone}) => {
  const phone = await openClockedInPhone(openPhone, company.worker);
  await phone.setClock(MONDAY, '12:00');

  await phone.tapButton('Clock out');

  await pollEntries(company.worker).toMatchObject([
    {status: 'draft', startLat: 63.3069},
  ]);
});

test('a day with a break and a project switch becomes two entries', async ({
  company,
  openPhone,
}) => {
  const phone = await openClockedInPhone(openPhone, company.worker);

  await phone.setClock(MONDAY, '11:00');
  await phone.tapButton('Break');
  await expect(phone.getText('On break since 11:00')).toBeVisible();
  await phone.setClock(MONDAY, '11:30');
  await phone.tapButton('Resume');
  await expect(phone.getText('Clocked in at 07:00')).toBeVisible();
  await phone.setClock(MONDAY, '13:00');
  await phone.tapButton(/^Switch project/);
  await phone.fillSearch('culv');
  await phone.tapOption(/100 Culvert/);
  await phone.tapButton(/^Switch at/);
  await expect(phone.getText('Clocked in at 13:00')).toBeVisible();
  await phone.setClock(MONDAY, '16:00');
  await phone.tapButton('Clock out');

  await pollEntries(company.worker).toMatchObject([
    {projectId: company.projects['P-102'].id, breakMin: 30, overtimeMin: 0},
    {projectId: company.projects['100'].id, breakMin: 0, overtimeMin: 60},
  ]);
});

test('clocking in schedules a reminder for 16 hours later', async ({
  company,
  openPhone,
}) => {
  const phone = await openClockedInPhone(openPhone, company.worker);

  await pollNotifications(phone).toMatchObject([
    {date: toInstant(MONDAY, '23:00')},
  ]);
});

test('clocking out cancels the reminder', async ({company, openPhone}) => {
  const phone = await openClockedInPhone(openPhone, company.worker);
  await pollNotifications(phone).toHaveLength(1);

  await phone.tapButton('Clock out');

  await pollNotifications(phone).toEqual([]);
});

test('clocking out after more than 16 hours asks for the real end time', async ({
  company,
  openPhone,
}) => {
  const phone = await openClockedInPhone(openPhone, company.worker);
  await phone.setClock(TUESDAY, '08:00');

  await phone.tapButton('Clock out');
  await expect(phone.getText(/When did you actually stop/)).toBeVisible();
  await phone.fillField('End', '1530');
  await phone.tapButton('Save');

  await pollEntries(company.worker).toMatchObject([
    {status: 'draft', overtimeMin: 60},
  ]);
});

test('a running clock and a pending entry survive an offline restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await phone.setClock(MONDAY, '12:00');
  await clockIn(phone);
  await addEntry(phone, {start: '7', end: '11'});
  await expect(phone.getText('Hours saved')).toBeVisible();

  await phone.restartApp();

  await expect(phone.getText('Clocked in at 12:00')).toBeVisible();
  await phone.tapTab('Hours');
  await expect(
    phone.getControl('button', /07:00–11:00.*Pending sync/),
  ).toBeVisible();
  await phone.setDeviceState({isOnline: true});
  await pollEntries(company.worker).toMatchObject([
    {status: 'draft'},
    {status: 'running'},
  ]);
});

test('an entry that is changed to time off and then deleted leaves the time bank as it was', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setClock(MONDAY, '16:00');
  await addEntry(phone, {start: '7', end: '9'});

  await phone.tapButton(/07:00–09:00/);
  await phone.tapOption('Time off');
  await phone.tapButton('Save');
  await expect(phone.getText('−2:00')).toBeVisible();
  await phone.tapButton(/Time off.*07:00–09:00/);
  await phone.tapButton('Delete');
  await phone.page
    .getByRole('dialog')
    .getByText('Delete', {exact: true})
    .click();

  await expect(phone.getText('No hours this week.')).toBeVisible();
  await pollEntries(company.worker).toEqual([]);
  expect(await company.worker.pullRecords('timeBank')).toMatchObject([
    {balanceMin: 0},
  ]);
});

test('an entry that overlaps one from another phone fails alone, and is edited from Sync', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await phone.setClock(MONDAY, '20:00');
  await company.worker.saveRecord(
    'timeEntry',
    buildEntry(company, {start: '14:00', end: '16:00'}),
  );
  await addEntry(phone, {start: '7', end: '1530'});
  await addEntry(phone, {start: '17', end: '18'});

  await phone.setDeviceState({isOnline: true});
  await phone.openTile('Sync');
  await expect(
    phone.getText('Overlaps 14:00–16:00, logged on another phone.'),
  ).toBeVisible();
  await pollEntries(company.worker).toHaveLength(2);
  await phone.tapButton('Edit');
  await phone.fillField('End', '14');
  await phone.tapButton('Save');

  await expect(phone.getText('Everything is sent')).toBeVisible();
  await pollEntries(company.worker).toHaveLength(3);
});

test('clocking in after a short rest warns, and still starts the clock', async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecord(
    'timeEntry',
    buildEntry(company, {start: '17:00', end: '22:00'}),
  );
  const phone = await openPhone(company.worker);
  await phone.setClock(TUESDAY, '07:00');

  await phone.tapButton('Clock in');
  await expect(phone.getText(/Tuesday: only 9:00 rest/)).toBeVisible();
  await phone.tapButton(/^Clock in at/);

  await expect(phone.getText('Clocked in at 07:00')).toBeVisible();
});
