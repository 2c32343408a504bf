import {captureScreen, test} from './fixtures';

test('own certificates', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await phone.openTile(t('certificates.title'));
  await captureScreen(phone, 'certificates-list');
  await phone.tapButton(
    new RegExp(`^${phone.t('certificates.presets.machineOperator')}`),
  );
  await captureScreen(phone, 'certificates-detail');
  await phone.tapButton(t('certificates.present'));
  await captureScreen(phone, 'certificates-presentation');
  await phone.goBack();
  await phone.goBack();
  await phone.setDeviceState({areNotificationsAllowed: false});
  await phone.tapButton(
    new RegExp(`^${phone.t('certificates.presets.firstAid')}`),
  );
  await captureScreen(phone, 'certificates-expired');
  await phone.tapButton(t('certificates.renew'));
  await captureScreen(phone, 'certificates-renewal');
});

test('the certificates of all employees', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ingrid);
  const {t} = phone;
  await phone
    .getText(t('certificates.employeeCertificates'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'certificates-home');
  await phone.openTile(t('certificates.title'));
  await captureScreen(phone, 'certificates-empty');
  await phone.tapTab(t('certificates.allEmployees'));
  await captureScreen(phone, 'certificates-employees');
  await phone.tapButton(t('certificates.add'));
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'certificates-form-errors');
  await phone.openPicker(t('certificates.operatorClasses'));
  await phone.getControl('checkbox', /^M2/).click();
  await captureScreen(phone, 'certificates-classes');
});
