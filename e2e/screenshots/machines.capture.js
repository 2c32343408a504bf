import {shareReport} from '../support/media';
import {captureReport, captureScreen, test} from './fixtures';

test('machines as an operator', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await phone.getControl('button', /^Volvo EC220/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'machines-home');
  await phone.tapTab(t('machines.title'));
  await captureScreen(phone, 'machines-list');
  await phone.tapButton(/^Volvo EC220/);
  await captureScreen(phone, 'machines-card');
  await phone.getText(t('machines.operatorClass')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'machines-card-details');
  await phone.tapButton(t('machines.history.open'));
  await captureScreen(phone, 'machines-check-history');
  await phone.goBack();
  await phone.tapTab(t('machines.maintenance.title'));
  await captureScreen(phone, 'machines-maintenance');
  await captureReport(phone, 'machines-maintenance', await shareReport(phone));
  await phone.tapButton(/^500-timersservice/);
  await captureScreen(phone, 'machines-maintenance-locked');
  await phone.goBack();
  await phone.tapButton(t('machines.maintenance.add'));
  await captureScreen(phone, 'machines-maintenance-form');
  await phone.goBack();
  await phone.tapTab(t('certificates.title'));
  await captureScreen(phone, 'machines-certificates');
  await phone.tapButton(t('machines.label.title'));
  await captureScreen(phone, 'machines-label');
  await captureReport(
    phone,
    'machines-label',
    await shareReport(phone, t('machines.label.print')),
  );
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton(/^Linde H30/);
  await captureScreen(phone, 'machines-card-warnings');
});

test('machines as a supervisor', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.tapTab(t('machines.title'));
  await phone.tapButton(/^Kubota KX057/);
  await captureScreen(phone, 'machines-card-photo');
  await phone.tapButton(t('machines.photo'));
  await captureScreen(phone, 'photo-viewer');
  await phone.goBack();
  await phone.tapButton(t('machines.edit'));
  await captureScreen(phone, 'machines-form');
  await phone
    .getText(t('machines.checks.machineMonthly.template'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'machines-form-checks');
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton(/^Hydrema 912G/);
  await captureScreen(phone, 'machines-out-of-service');
  await phone.tapButton(t('machines.release.action'));
  await captureScreen(phone, 'machines-release');
  await phone.tapButton(t('common.close'));
  await phone.goBack();
  await phone.tapButton(/^Tysse 6260/);
  await captureScreen(phone, 'machines-card-unscheduled');
  await phone.tapTab(t('machines.maintenance.title'));
  await captureScreen(phone, 'machines-maintenance-empty');
  await phone.goBack();
  await phone.tapOption(t('machines.filters.mine.label'));
  await captureScreen(phone, 'machines-list-empty');
  await phone.tapOption(t('machines.filters.archived.label'));
  await phone.tapButton(/^Hitachi ZX130/);
  await captureScreen(phone, 'machines-card-archived');
});
