import {TEST_PASSWORD} from '@dev/support/accounts';
import {runSql} from '@dev/support/postgres';
import {expect, test} from '../support/fixtures';
import {receiveSharedFile} from '../support/media';
import {clockIn} from '../support/time';

function disableWorker({admin, worker}) {
  return admin.sendJson('PATCH', `/users/${worker.user.id}`, {active: false});
}

async function clockInOffline(phone) {
  await phone.setDeviceState({isOnline: false});
  await clockIn(phone);
}

test('sign-in with a wrong password says so', async ({company, openPhone}) => {
  const phone = await openPhone();

  await phone.submitCredentials(company.worker.user.email, 'incorrect');

  await expect(phone.getText('Wrong e-mail or password.')).toBeVisible();
});

test('sign-in without a network says so', async ({company, openPhone}) => {
  const phone = await openPhone();
  await phone.setDeviceState({isOnline: false});

  await phone.submitCredentials(company.worker.user.email);

  await expect(phone.getText(/^No connection to the server/)).toBeVisible();
});

test('sign-in to a disabled account says so', async ({company, openPhone}) => {
  await disableWorker(company);
  const phone = await openPhone();

  await phone.submitCredentials(company.worker.user.email);

  await expect(phone.getText(/^This account is disabled/)).toBeVisible();
});

test('work saved under an expired session is sent after signing in again', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone(company.worker);
  await clockInOffline(phone);
  await runSql(server.databaseUrl, 'DELETE FROM sessions WHERE user_id = $1', [
    company.worker.user.id,
  ]);
  await phone.setDeviceState({isOnline: true});

  await phone.tapButton(/Your session has expired/);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.tapButton('Sign in');

  await expect(phone.getControl('button', /^Everything is sent/)).toBeVisible();
  expect(await company.admin.pullRecords('timeEntry')).toMatchObject([
    {status: 'running'},
  ]);
});

test('a disabled user can share their unsent work as a file', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await clockInOffline(phone);
  await disableWorker(company);
  await phone.setDeviceState({isOnline: true});

  const {text} = await receiveSharedFile(phone, () =>
    phone.tapButton(/Share unsent work/),
  );

  expect(JSON.parse(text).items[0]).toMatchObject({entity: 'timeEntry'});
});

test('sign-out with unsent work needs a confirmation that names the loss', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await clockInOffline(phone);
  await phone.openTile('Profile and settings');

  await phone.tapButton('Sign out');
  await expect(phone.getText(/^1 change has not been sent/)).toBeVisible();
  await phone.tapButton('Delete and sign out');

  await expect(phone.getControl('button', 'Sign in')).toBeVisible();
});

test('the chosen language survives a restart', async ({company, openPhone}) => {
  const phone = await openPhone(company.worker);
  await phone.openTile('Profile and settings');
  await phone.tapOption('Norsk');
  await phone.tapButton('Tilbake');

  await phone.page.reload();

  await expect(phone.getControl('tab', 'Hjem')).toBeVisible();
});
