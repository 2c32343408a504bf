import {captureScreen, test} from './fixtures';

test('privacy', async ({company, openPhone}) => {
  const phone = await openPhone(company.worker);
  const {t} = phone;
  await phone.openTile(t('privacy.title'));
  for (const section of ['collected', 'position', 'readers']) {
    await phone.tapTab(t(`privacy.sections.${section}`));
    await captureScreen(phone, `privacy-${section}`);
  }
  await phone.tapButton(t('privacy.export.title'));
  await captureScreen(phone, 'privacy-export');
  await phone.tapButton(t('common.cancel'));
  await phone.setDeviceState({isOnline: false});
  await captureScreen(phone, 'privacy-offline');
});
