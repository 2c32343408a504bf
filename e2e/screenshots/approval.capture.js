import {addDays, getIsoWeek} from '@domain/calendar';
import {expect} from '../support/fixtures';
import {shareReport} from '../support/media';
import {openApproval, openEmployeeHours} from '../support/time';
import {captureReport, captureScreen, test} from './fixtures';

test('reviewing weeks', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await openApproval(phone);
  await phone.getControl('button', t('review.approve')).waitFor();
  await captureScreen(phone, 'approval-list');
  await phone.tapButton(t('approval.approveUnflagged'));
  await phone.page.getByRole('dialog').waitFor();
  await captureScreen(phone, 'approval-bulk');
  await phone.tapButton(t('approval.approveAll'));
  await phone
    .getControl('button', t('approval.approveUnflagged'))
    .waitFor({state: 'hidden'});
  await captureScreen(phone, 'approval-flagged');
  await phone.tapButton(t('review.reject'));
  await phone.tapButton(t('review.sendBack'));
  await captureScreen(phone, 'approval-reject');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(/Jan Kowalski/);
  await captureScreen(phone, 'approval-week');
  await phone.tapButton(t('review.approve'));
  await phone.goBack();
  await captureScreen(phone, 'approval-empty');
  await phone.tapButton(new RegExp(t('approval.employees')));
  await captureScreen(phone, 'approval-missing');
});

test('corrections', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ingrid);
  const {t} = phone;
  await openEmployeeHours(phone, /Jan Kowalski/);
  await phone.tapButton(t('review.approve'));
  await phone.tapButton(/07:00–22:00/);
  await captureScreen(phone, 'approval-entry');
  await phone.tapButton(t('time.correct'));
  await phone.fillField(t('time.end'), '2130');
  await phone.fillField(t('time.break'), '60');
  await captureScreen(phone, 'approval-correction');
  await phone.tapButton(t('common.save'));
  await phone.tapButton(/07:00–21:30/);
  await phone.tapButton(t('entryHistory.title'));
  await phone.getText(t('entryHistory.actions.corrected')).waitFor();
  await captureScreen(phone, 'approval-history');
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton(t('timesheet.title'));
  await captureScreen(phone, 'approval-timesheet');
  await captureReport(phone, 'timesheet', await shareReport(phone));
  await phone.setDeviceState({isOnline: false});
  for (let monthCount = 0; monthCount < 14; monthCount++) {
    await phone.tapButton(t('common.previousMonth'));
  }
  await captureScreen(phone, 'approval-timesheet-offline');
  await phone.goBack();
  await phone.tapTab(t('time.bank'));
  await phone.tapButton(t('adjustment.title'));
  await phone.tapOption(t('time.bankLines.correction'));
  await phone.fillField(t('adjustment.hours'), '2,5');
  await phone.fillField(t('review.reason'), 'Kurs på kveldstid');
  await captureScreen(phone, 'approval-adjustment');
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'approval-bank');
  await phone.goBack();
  await phone.goBack();
  await phone.openTile(t('limits.title'));
  await captureScreen(phone, 'approval-limits');
});

test('a rejected week', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.per);
  const {t} = phone;
  const {number} = getIsoWeek(addDays(seed.today, -7));
  const row = phone.getControl(
    'button',
    new RegExp(t('time.weekHours', {number})),
  );
  await expect(row).toBeVisible();
  await captureScreen(phone, 'approval-rejected-home');
  await row.click();
  await captureScreen(phone, 'approval-rejected-week');
  await phone.tapButton(t('time.submitWeek'));
  await captureScreen(phone, 'approval-submit');
  await phone.tapButton(t('time.submitConfirm'));
  await phone.tapButton(new RegExp(`07:00.*${t('reviewStatuses.submitted')}`));
  await captureScreen(phone, 'approval-locked-entry');
});

test('an edit of hours that were approved meanwhile', async ({
  seed,
  openPhone,
}) => {
  const {per, ingrid} = seed.people;
  const phone = await openPhone(per);
  const {t} = phone;
  await phone.setDeviceState({isOnline: false});
  await phone.tapTab(t('time.title'));
  await phone.tapButton(t('time.previousWeek'));
  await phone.tapButton(new RegExp(`07:00.*${t('reviewStatuses.rejected')}`));
  await phone.fillField(t('time.end'), '18');
  await phone.tapButton(t('common.save'));
  const entries = await per.pullRecords('timeEntry');
  await ingrid.saveRecords(
    'timeEntry',
    entries.map(entry => ({...entry, status: 'approved'})),
  );
  await phone.setDeviceState({isOnline: true});
  await phone.tapButton(new RegExp(t('syncStates.failed')));
  await captureScreen(phone, 'approval-refused-edit');
  await phone.goBack();
  await phone.openTile(t('sync.title'));
  await captureScreen(phone, 'approval-refused-edit-sync');
});

test('working-time warnings', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  const monday = getIsoWeek(addDays(seed.today, 7)).firstDate;
  await phone.setClock(monday, '07:00');
  await phone.tapButton(t('time.clockIn'));
  await phone.tapButton(t('time.clockInAt', {time: '07:00'}));
  await phone.page.getByRole('timer').waitFor();
  await phone.setClock(monday, '22:00');
  await phone.tapButton(t('time.clockOut'));
  await phone.tapTab(t('time.title'));
  await captureScreen(phone, 'limits-week');
  await phone.tapButton(new RegExp(t('overtime.title')));
  await captureScreen(phone, 'limits-overtime');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(new RegExp(t('limits.see')));
  await captureScreen(phone, 'limits-worker');
  await phone.goBack();
  await phone.setClock(addDays(monday, 1), '07:00');
  await phone.tapButton(t('time.clockIn'));
  await phone
    .getControl('button', t('time.clockInAt', {time: '07:00'}))
    .waitFor();
  await captureScreen(phone, 'limits-clock-in');
});
