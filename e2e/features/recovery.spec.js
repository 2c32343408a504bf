import {expect, test} from '../support/fixtures';
import {causeRenderError} from '../support/recovery';

async function startOfflineReport(phone) {
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton('Report');
  await phone.fillField('What did you see?', 'Loose guard rail');
}

test('a form keeps its text across a rendering error and a restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await startOfflineReport(phone);

  await causeRenderError(phone);
  await phone.tapButton('Restart Feltvern');
  await phone.tapButton('Report');

  await expect(phone.getControl('textbox', 'What did you see?')).toHaveValue(
    'Loose guard rail',
  );
});

test('unsent work syncs while the restart screen is shown', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await startOfflineReport(phone);
  await phone.tapButton('Send report');
  await phone.waitForHome();
  await causeRenderError(phone);

  await phone.setDeviceState({isOnline: true});

  await expect
    .poll(() => company.supervisor.pullRecords('deviation'))
    .toMatchObject([{title: 'Loose guard rail'}]);
});
