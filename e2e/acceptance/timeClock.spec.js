import {expect, test} from '../support/fixtures';
import {clockIn, MONDAY} from '../support/time';

test('acceptance 1: an offline day of 8 hours is stored with 30 minutes of overtime, and syncs', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await phone.setClock(MONDAY, '07:00');

  await clockIn(phone);
  await phone.setClock(MONDAY, '15:00');
  await phone.tapButton('Clock out');

  await expect(phone.getControl('button', /^1 change not sent/)).toBeVisible();
  await phone.tapTab('Hours');
  await expect(
    phone.getControl('button', /P-102.*8:00.*0:30 overtime.*Pending sync/),
  ).toBeVisible();

  await phone.setDeviceState({isOnline: true});

  await phone.tapTab('Home');
  await expect(phone.getControl('button', /^Everything is sent/)).toBeVisible();
  expect(await company.worker.pullRecords('timeEntry')).toMatchObject([
    {projectId: company.projects['P-102'].id, overtimeMin: 30, status: 'draft'},
  ]);
});

test('acceptance 2: a second clock-in prompts to stop the running entry', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await clockIn(phone);

  await phone.tapTab('Hours');
  await phone.tapButton('Clock in');

  await expect(
    phone.getControl('button', 'Stop the running entry'),
  ).toBeVisible();
  await phone.tapButton('Cancel');
  await phone.syncNow();
  expect(await company.worker.pullRecords('timeEntry')).toMatchObject([
    {status: 'running'},
  ]);
});
