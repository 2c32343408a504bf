import {
  buildCertificate,
  listCertificateAlerts,
  openPhoneOnMonday,
} from '../support/certificates';
import {expect, test} from '../support/fixtures';

async function listAlertDates(phone) {
  return (await listCertificateAlerts(phone)).map(({date}) =>
    date.slice(0, 10),
  );
}

async function openPhoneWithAlert({company, openPhone}) {
  await company.worker.saveRecord('certificate', buildCertificate(20));
  const phone = await openPhoneOnMonday(openPhone, company.worker);
  await expect.poll(() => listAlertDates(phone)).toEqual(['2026-11-15']);
  return phone;
}

test('a tapped alert opens the certificate, and renewing it moves the alerts', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneWithAlert({company, openPhone});
  const [{id}] = await listCertificateAlerts(phone);

  await phone.setDeviceState({tappedNotification: {id}});
  await phone.tapButton('Renew');
  await phone.tapButton('Save');

  await expect(phone.getText('Until 2 Nov 2031')).toBeVisible();
  await expect
    .poll(() => listAlertDates(phone))
    .toEqual(['2031-09-03', '2031-10-03', '2031-10-26']);
});

test('deleting a certificate cancels its alerts', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneWithAlert({company, openPhone});

  await phone.tapButton(/^Hot work/);
  await phone.tapButton('Delete');
  await expect(phone.getText('Delete the certificate?')).toBeVisible();
  await phone.tapButton('Delete');

  await expect.poll(() => listAlertDates(phone)).toEqual([]);
});

test('signing out cancels the alerts', async ({company, openPhone}) => {
  const phone = await openPhoneWithAlert({company, openPhone});

  await phone.openTile(phone.t('settings.title'));
  await phone.tapButton('Sign out');
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.tapButton('Sign out');

  await expect.poll(() => listAlertDates(phone)).toEqual([]);
});

test('a card photo that was never opened is shown to an inspector offline', async ({
  company,
  openPhone,
}) => {
  const {supervisor, worker} = company;
  const phone = await openPhoneOnMonday(openPhone, worker);
  const photoKey = await supervisor.uploadSampleMedia('operator-card.jpg');
  const download = phone.page.waitForResponse(`**/media/${photoKey}`);
  await supervisor.saveRecord(
    'certificate',
    buildCertificate(20, {userId: worker.user.id, photoKey}),
  );
  await (await download).finished();
  await phone.setDeviceState({isOnline: false});

  await phone.tapButton(/^Hot work/);
  await phone.tapButton('Show inspector');

  await expect(phone.getText('Valid')).toBeVisible();
  await expect(
    phone.getControl('button', 'Photo of the card').locator('img'),
  ).toHaveAttribute('src', /^data:image\/jpeg/);
});

test('a preset sets the expiry date from the issue date', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneOnMonday(openPhone, company.supervisor);
  await phone.tapButton('Certificates');
  await phone.tapTab('All employees');

  await phone.tapButton('Add certificate');
  await phone.pickOption('Employee', /^Kari Nordmann/);
  await phone.tapButton('HMS card');
  await phone.pickDate('Issued', '2024-10-15');
  await phone.tapButton('Save');

  await phone.tapOption('Expired');
  await expect(
    phone.getControl('button', /^HMS card Kari Nordmann Expired 15 October/),
  ).toBeVisible();
});
