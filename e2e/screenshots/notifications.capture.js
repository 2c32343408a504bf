import {saveDeviation} from '../support/deviations';
import {buildEntry} from '../support/time';
import {captureScreen, test} from './fixtures';

test('notifications', async ({company, openPhone}) => {
  const {worker, supervisor} = company;
  const phone = await openPhone(worker);
  await phone.setDeviceState({areNotificationsAllowed: false});
  await phone.tapButton(phone.t('notifications.title'));
  await captureScreen(phone, 'notifications-empty-denied');
  await phone.goBack();
  await phone.setDeviceState({areNotificationsAllowed: true});

  const entry = await worker.saveRecord(
    'timeEntry',
    buildEntry(company, {status: 'submitted'}),
  );
  await supervisor.saveRecord('timeEntry', {
    ...entry,
    status: 'rejected',
    rejectReason: 'Pausen på mandag mangler',
  });
  await saveDeviation(supervisor, {
    title: 'Løst rekkverk, 2. etasje',
    assigneeId: worker.user.id,
  });
  await phone.tapButton(phone.t('notifications.bell', {count: 2}));
  await captureScreen(phone, 'notifications');
});
