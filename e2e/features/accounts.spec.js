import {TEST_PASSWORD} from '@dev/support/accounts';
import {ApiSession} from '@dev/support/ApiSession';
import {expect, test} from '../support/fixtures';
import {receiveCode, submitCode} from '../support/mail';
import {clockIn} from '../support/time';

const NEW_PASSWORD = 'blåbær på fjellet';

async function requestCode(phone, server, email) {
  await phone.fillField('E-mail', email);
  await phone.tapButton('Forgot password?');
  await phone.tapButton('Send code');
  await phone.getControl('textbox', 'Code').waitFor();
  return receiveCode(server, email);
}

test('a forgotten password is replaced with the mailed code, and no other', async ({
  company,
  server,
  openPhone,
}) => {
  const {email} = company.worker.user;
  const phone = await openPhone();
  const code = await requestCode(phone, server, email);

  await submitCode(phone, {email, code: '00000000', password: NEW_PASSWORD});
  await expect(phone.getText(/^The code is wrong/)).toBeVisible();

  await submitCode(phone, {email, code, password: NEW_PASSWORD});
  await phone.waitForHome();
});

test('a reset after the session has ended keeps unsent work', async ({
  company,
  server,
  openPhone,
}) => {
  const {id, email} = company.worker.user;
  const phone = await openPhone(company.worker);
  await company.admin.sendJson('PATCH', `/users/${id}`, {
    password: 'forgotten by everyone',
  });
  await clockIn(phone);
  await phone.tapButton(/Sign in again/);

  await submitCode(phone, {
    email,
    code: await requestCode(phone, server, email),
    password: NEW_PASSWORD,
  });

  await expect(phone.getControl('button', /^Everything is sent/)).toBeVisible();
  expect(await company.admin.pullRecords('timeEntry')).toMatchObject([
    {userId: id, status: 'running'},
  ]);
});

test('a user changes their password', async ({company, server, openPhone}) => {
  const {id, email} = company.worker.user;
  const phone = await openPhone(company.worker);

  await phone.openTile('Profile and settings');
  await phone.tapButton('Change password');
  await phone.fillField('Current password', TEST_PASSWORD);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.tapButton('Save');

  await expect(phone.getText('Password saved')).toBeVisible();
  expect(
    await ApiSession.logIn(server.apiUrl, email, NEW_PASSWORD),
  ).toMatchObject({user: {id}});
});

test('an administrator sets a password for an employee', async ({
  company,
  server,
  openPhone,
}) => {
  const {id, email} = company.worker.user;
  const phone = await openPhone(company.admin);

  await phone.openTile('Employees');
  await phone.tapButton(/^Kari Nordmann/);
  await phone.tapButton(/^Set a password/);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.tapButton('Save');

  await expect(phone.getText('Password saved')).toBeVisible();
  expect(
    await ApiSession.logIn(server.apiUrl, email, NEW_PASSWORD),
  ).toMatchObject({user: {id}});
});
