import {addDays, toInstant} from '@domain/calendar';
import {addEntry} from '../support/time';
import {captureScreen, test} from './fixtures';

test('sign-in', async ({seed, openPhone}) => {
  const phone = await openPhone();
  const {email} = seed.people.kari.user;
  await phone.fillField(phone.t('auth.email'), 'kari@fjellstad.example');
  await captureScreen(phone, 'auth-sign-in');
  await phone.submitCredentials(email, 'incorrect');
  await phone.page.getByRole('alert').waitFor();
  await captureScreen(phone, 'auth-sign-in-error');
  await phone.page.route('**/sync?*', route => route.abort());
  await phone.submitCredentials(email);
  await phone.getControl('button', phone.t('common.retry')).waitFor();
  await captureScreen(phone, 'auth-first-sync-error');
});

test('clock and hours', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await phone.setClock(seed.today, '07:00');
  await captureScreen(phone, 'home-idle');
  await phone.tapButton(t('time.clockIn'));
  await captureScreen(phone, 'time-clock-in');
  await phone.tapButton(t('time.clockInAt', {time: '07:00'}));
  await phone.page.getByRole('timer').waitFor();
  await phone.setClock(seed.today, '10:42');
  await phone.syncNow();
  await captureScreen(phone, 'home-running');
  await phone.tapTab(t('time.title'));
  await captureScreen(phone, 'time-week');
  await phone.tapButton(t('time.clockIn'));
  await captureScreen(phone, 'time-second-clock-in');
  await phone.tapButton(t('common.cancel'));
  await phone.tapTab(t('time.bank'));
  await captureScreen(phone, 'time-bank');
  await phone.tapButton(t('time.addEntry'));
  await captureScreen(phone, 'time-entry-form');
  await phone.openPicker(t('common.project'));
  await captureScreen(phone, 'time-project-picker');
  await phone.tapOption(/P-208/);
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'time-entry-overlap');
});

test("a supervisor's Home and More", async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.getText(t('approval.hoursToApprove')).waitFor();
  await captureScreen(phone, 'home-supervisor');
  await phone.tapTab(t('more.title'));
  await captureScreen(phone, 'more-supervisor');
});

test('sync and settings', async ({seed, openPhone}) => {
  const {kari} = seed.people;
  const date = addDays(seed.today, 1);
  const phone = await openPhone(kari);
  const {t} = phone;
  await phone.setDeviceState({isOnline: false});
  await phone.setClock(date, '18:00');
  await kari.saveRecord('timeEntry', {
    projectId: seed.projects['100'].id,
    start: toInstant(date, '14:00'),
    end: toInstant(date, '16:00'),
    status: 'draft',
  });
  await addEntry(phone, {start: '7', end: '1530'});
  await phone.setDeviceState({isOnline: true});
  await phone.syncNow();
  await phone.setDeviceState({isOnline: false});
  await addEntry(phone, {start: '16', end: '17'});
  await phone.openTile(t('sync.title'));
  await captureScreen(phone, 'sync-items');
  await phone.goBack();
  await captureScreen(phone, 'more-worker');
  await phone.tapButton(t('settings.title'));
  await captureScreen(phone, 'settings');
  await phone.tapButton(t('settings.signOut'));
  await captureScreen(phone, 'settings-sign-out-guard');
});
