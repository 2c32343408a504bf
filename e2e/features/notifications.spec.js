import {saveDeviation} from '../support/deviations';
import {expect, test} from '../support/fixtures';
import {buildEntry} from '../support/time';

async function waitForNotification(phone, text) {
  const listShown = async () => (await phone.getDeviceState()).notifications;
  await expect.poll(listShown).toMatchObject([{text}]);
  return (await listShown())[0];
}

test('an assignment raises a notification, whose tap opens the deviation and clears the bell', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);

  await saveDeviation(company.supervisor, {assigneeId: company.worker.user.id});

  const {id} = await waitForNotification(
    phone,
    'Deviation #1 is assigned to you: Loose guard rail',
  );
  await expect(phone.getControl('button', /1 unread$/)).toBeVisible();
  await phone.setDeviceState({tappedNotification: {id}});
  await expect(phone.getControl('heading', 'Deviation #1')).toBeVisible();
  await phone.goBack();
  await expect(phone.getControl('button', 'Notifications')).toBeVisible();
});

test('a rejected week appears once under the bell, and opens that week', async ({
  company,
  openPhone,
}) => {
  const entries = await company.worker.saveRecords('timeEntry', [
    buildEntry(company, {date: '2026-11-02', status: 'submitted'}),
    buildEntry(company, {date: '2026-11-03', status: 'submitted'}),
  ]);
  const phone = await openPhone(company.worker);

  await company.supervisor.saveRecords(
    'timeEntry',
    entries.map(entry => ({
      ...entry,
      status: 'rejected',
      rejectReason: 'No break',
    })),
  );

  await waitForNotification(phone, 'Week 45 was sent back: No break');
  await phone.tapButton('Notifications, 1 unread');
  await phone.tapButton(/^Week 45 was sent back.*New/);
  await expect(phone.getControl('button', /P-102.*Rejected/)).toBeVisible();
});
