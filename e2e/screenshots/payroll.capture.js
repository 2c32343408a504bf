import {sharePayrollFile} from '../support/payroll';
import {buildEntry} from '../support/time';
import {captureScreen, test} from './fixtures';

test('payroll export', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ingrid);
  const {t} = phone;
  await phone.openTile(t('payroll.title'));
  await phone.getText(t('payroll.approvedHours')).waitFor();
  await captureScreen(phone, 'payroll-export');
  await phone
    .getText(t('wageKinds.mileage'))
    .evaluate(element => element.scrollIntoView());
  await captureScreen(phone, 'payroll-export-lines');
  await phone.openPicker(t('payroll.format'));
  await captureScreen(phone, 'payroll-formats');
  await phone.tapOption(/^Tripletex/);
  await phone.tapButton(new RegExp(t('payroll.changeCount', {count: 1})));
  await captureScreen(phone, 'payroll-changes');
  await phone.tapButton(t('payroll.exportChanges'));
  await captureScreen(phone, 'payroll-overlap');
  await sharePayrollFile(phone);
  await phone.getText(t('payroll.everythingExported')).waitFor();
  await captureScreen(phone, 'payroll-exported');
  await phone.tapTab(t('payroll.history'));
  await captureScreen(phone, 'payroll-history');
  await phone.tapButton(t('payroll.wageTypes'));
  await captureScreen(phone, 'payroll-wage-types');
});

test('payroll in a new company', async ({company, openPhone}) => {
  const {admin, supervisor, worker} = company;
  await admin.saveRecord(
    'timeEntry',
    buildEntry(company, {status: 'approved'}),
  );
  await worker.saveRecord(
    'timeEntry',
    buildEntry(company, {status: 'submitted'}),
  );
  await supervisor.saveRecord('timeEntry', buildEntry(company));
  const phone = await openPhone(admin);
  const {t} = phone;
  await phone.setClock('2026-11-20', '12:00');
  await phone.restartApp();
  await phone.openTile(t('payroll.title'));
  await captureScreen(phone, 'payroll-empty');
  await phone.tapButton(t('payroll.nextPeriod'));
  await phone.pickOption(t('payroll.format'), /^Visma/);
  await captureScreen(phone, 'payroll-missing-wage-types');
  await phone.tapButton(new RegExp(t('payroll.unapprovedLeftOut')));
  await captureScreen(phone, 'payroll-unapproved');
  await phone.goBack();
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton(t('payroll.nextPeriod'));
  await captureScreen(phone, 'payroll-offline');
});
