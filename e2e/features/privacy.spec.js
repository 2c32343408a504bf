import {expect, test} from '../support/fixtures';
import {receiveSharedFile} from '../support/media';

test('the export reaches the share sheet as an archive with the user’s photo', async ({
  company,
  openPhone,
}) => {
  const photoKey = await company.worker.uploadSampleMedia('operator-card.jpg');
  await company.worker.saveRecord('certificate', {
    name: 'Hot work',
    issuedOn: '2020-01-01',
    photoKey,
  });
  const phone = await openPhone(company.worker);
  await phone.openTile('Privacy');
  await phone.tapButton('Export my data');

  const file = await receiveSharedFile(phone, () =>
    phone.tapButton('Make the file'),
  );

  expect(file.mimeType).toBe('application/zip');
  expect(atob(file.base64)).toContain(`media/${photoKey}`);
});

test('offline, the export is disabled and says why', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});

  await phone.openTile('Privacy');

  await expect(phone.getControl('button', 'Export my data')).toBeDisabled();
  await expect(
    phone.getText('The export needs coverage or Wi-Fi.'),
  ).toBeVisible();
});
