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
  await supervisor.saveRecord('safetyForm', {
    kind: 'sja',
    title: 'Løft av kumringer',
    projectId: entry.projectId,
    date: entry.date,
    status: 'draft',
    participantIds: [worker.user.id],
  });
  const trip = await worker.saveRecord('trip', {
    date: entry.date,
    startTime: '07:00',
    endTime: '09:00',
    from: 'Orkanger',
    to: 'Hitra',
    km: 80,
    status: 'submitted',
  });
  await supervisor.saveRecord('trip', {
    ...trip,
    status: 'rejected',
    rejectReason: 'Formål mangler',
  });
  await phone.tapButton(phone.t('notifications.bell', {count: 4}));
  await captureScreen(phone, 'notifications');
  await phone.tapButton(/Løft av kumringer/);
  await captureScreen(phone, 'notifications-opened-sja');
  await phone.goBack();
  await phone.tapButton(/Formål mangler/);
  await captureScreen(phone, 'notifications-opened-trip');
});
