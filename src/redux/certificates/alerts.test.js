import {createTestPhone} from '@dev/testing/createTestPhone';
import {addDays, HOUR_MS, toInstant} from '@domain/calendar';
import {scheduleCertificateAlerts} from './alerts';

const TODAY = '2026-05-04';

/** Schedules the alerts of one certificate for each number of days left. */
function scheduleAlerts(phone, ...remainingDayCounts) {
  const certificates = remainingDayCounts.map((dayCount, index) => ({
    id: `certificate-${index}`,
    expiresOn: addDays(TODAY, dayCount),
  }));
  return phone.dispatch(scheduleCertificateAlerts(certificates, () => 'Text'));
}

function listAlertInstants(phone) {
  return phone.device.getState().notifications.map(({date}) => date);
}

test('alerts fire at 08:00 in Oslo 60, 30 and 7 days before expiry', async () => {
  const phone = await createTestPhone();

  await scheduleAlerts(phone, 200);

  expect(listAlertInstants(phone)).toEqual([
    '2026-09-21T06:00:00.000Z',
    '2026-10-21T06:00:00.000Z',
    '2026-11-13T07:00:00.000Z',
  ]);
});

test('an alert whose time has passed today fires in a minute, and earlier ones are skipped', async () => {
  const phone = await createTestPhone();
  phone.advanceClock(5 * HOUR_MS);

  await scheduleAlerts(phone, 30);

  expect(listAlertInstants(phone)).toEqual([
    toInstant(TODAY, '12:01'),
    toInstant('2026-05-27', '08:00'),
  ]);
});

test('an alert that has fired is not repeated when the app restarts that day', async () => {
  const phone = await createTestPhone();
  await scheduleAlerts(phone, 7);
  phone.advanceClock(5 * HOUR_MS);
  await phone.restartApp();

  await scheduleAlerts(phone, 7);

  expect(listAlertInstants(phone)).toEqual([toInstant(TODAY, '08:00')]);
});

test('only the nearest 50 alerts are scheduled', async () => {
  const phone = await createTestPhone();

  await scheduleAlerts(phone, 20, ...Array(50).fill(10));

  expect(listAlertInstants(phone)).toEqual(
    Array(50).fill(toInstant('2026-05-07', '08:00')),
  );
});
