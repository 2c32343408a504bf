import {expect, test} from '../support/fixtures';
import {shareReport} from '../support/media';
import {MONDAY} from '../support/time';
import {buildTrip, fillNewTrip} from '../support/trips';

test('an offline hotel stay with breakfasts syncs with the amount that the phone showed', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await phone.setClock(MONDAY, '18:00');
  await fillNewTrip(phone);
  await phone.tapOption('Overnight');
  await phone.pickDate('Return', '2026-11-04');
  await phone.pickOption('Lodging', /^Hotel/);
  await phone.getControl('checkbox', 'Breakfast, Every day').click();
  await phone.tapButton('Submit trip');
  await expect(
    phone.getControl('button', /2 nights.*1,458\.00.*Pending sync/),
  ).toBeVisible();

  await phone.setDeviceState({isOnline: true});

  await expect
    .poll(() => company.worker.pullRecords('trip'))
    .toMatchObject([{mileageNok: 350, perDiemNok: 1108}]);
});

test('a trip in a year without rates is blocked and kept as a draft', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await fillNewTrip(phone);
  await phone.pickDate('Date', '2024-06-03');

  await phone.tapButton('Submit trip');

  await expect(phone.page.getByRole('status')).toContainText(
    'Rates for year not set',
  );
  await expect
    .poll(() => company.worker.pullRecords('trip'))
    .toMatchObject([{date: '2024-06-03', km: 100, status: 'draft'}]);
});

test('a trip saved as a draft is submitted later', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await fillNewTrip(phone);
  await phone.pickDate('Date', MONDAY);
  await phone.tapButton('Save as draft');
  await phone.tapButton(/Orkanger – Hitra.*550\.00.*Draft/);

  await phone.tapButton('Submit trip');

  await expect
    .poll(() => company.worker.pullRecords('trip'))
    .toMatchObject([{status: 'submitted'}]);
});

test('a rejected trip is corrected from Home, and then approved', async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecord('trip', buildTrip({km: 1000}));
  const supervisorPhone = await openPhone(company.supervisor);
  const workerPhone = await openPhone(company.worker);

  await supervisorPhone.tapButton('1 trip to approve');
  await supervisorPhone.tapButton('Reject');
  await supervisorPhone.tapButton('Check the distance.');
  await supervisorPhone.tapButton('Reject and send back');
  await workerPhone.tapButton(/Orkanger – Hitra.*Check the distance/);
  await workerPhone.tapButton('Edit');
  await workerPhone.fillField('Distance', '100,5');
  await workerPhone.tapButton('Submit trip');
  await expect(supervisorPhone.getText('100.5 km')).toBeVisible();
  await supervisorPhone.tapButton('Approve');

  await expect(workerPhone.getText(/^Approved and locked/)).toBeVisible();
  await expect(workerPhone.getText('kr 551.75')).toBeVisible();
});

test('repeating a trip on its own day is refused, and accepted on the next', async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecord('trip', buildTrip());
  const phone = await openPhone(company.worker);
  await phone.setClock(MONDAY, '18:00');
  await phone.openTile('Trips');
  await phone.tapButton('New trip');
  await phone.tapButton('Orkanger – Hitra');

  await phone.tapButton('Submit trip');
  await expect(phone.getText(/already pays per diem/)).toBeVisible();
  await phone.pickDate('Date', '2026-11-03');
  await phone.tapButton('Submit trip');

  await expect(phone.getText('kr 1,100.00')).toBeVisible();
});

test("the month's travel claim leaves out drafts", async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecords('trip', [
    buildTrip({passengers: 1, passengerNames: 'Per <Holm>'}),
    buildTrip({date: '2026-11-03', to: 'Oppdal', status: 'draft'}),
  ]);
  const phone = await openPhone(company.worker);
  await phone.setClock(MONDAY, '18:00');
  await phone.openTile('Trips');

  const html = await shareReport(phone, 'Share travel claim');

  expect(html).toContain('kr 650.00');
  expect(html).toContain('Per &lt;Holm&gt;');
  expect(html).not.toContain('Oppdal');
});

test("in December an administrator adds next year's rates from Home", async ({
  company,
  openPhone,
}) => {
  const tables = await company.admin.pullRecords('rateTable');
  const year = Math.max(...tables.map(table => table.year)) + 1;
  const phone = await openPhone(company.admin);
  await phone.setClock(`${year - 1}-12-01`, '12:00');

  await phone.tapButton(new RegExp(`^Add trip rates for ${year}`));
  await phone.fillField('Mileage', '3,75');
  await phone.tapButton('Save');

  await expect
    .poll(() => company.worker.pullRecords('rateTable'))
    .toContainEqual(expect.objectContaining({year, perKm: 3.75}));
  await expect(phone.getText(`Add trip rates for ${year}`)).toBeHidden();
});
