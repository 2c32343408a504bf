import {countDisplayedPhotos, openDeviation} from '../support/deviations';
import {expect, test} from '../support/fixtures';
import {takePhoto} from '../support/media';

test('acceptance 3: a near miss appears as open, and its two photos display after an offline restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await phone.tapTab('Safety');
  await expect(phone.getText('No open deviations')).toBeVisible();

  await phone.tapButton('Report');
  await phone.tapOption('Near miss');
  await takePhoto(phone);
  await takePhoto(phone);
  await phone.fillField('What happened?', 'Bucket swung over walkway');
  await phone.tapButton('Stopped the work');
  await phone.tapButton('Send report');

  await expect(
    phone.getControl('button', /^Bucket swung.*Near miss.*Open.*Pending sync/),
  ).toBeVisible();
  await phone.restartApp();
  await openDeviation(phone, 'Bucket swung');
  await expect.poll(() => countDisplayedPhotos(phone)).toBe(2);

  await phone.setDeviceState({isOnline: true});

  await expect(phone.getControl('heading', 'Deviation #1')).toBeVisible();
  expect(await company.supervisor.pullRecords('deviation')).toMatchObject([
    {
      type: 'nearMiss',
      status: 'open',
      immediateAction: 'Stopped the work.',
      photoKeys: [expect.any(String), expect.any(String)],
    },
  ]);
});
