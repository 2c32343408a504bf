import {expect, test} from '../support/fixtures';
import {addPassenger, fillNewTrip} from '../support/trips';

test('acceptance 10: 100 km with one passenger in 2025 pays 450.00 in mileage', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);

  await fillNewTrip(phone, {endTime: '9'});
  await phone.pickDate('Date', '2025-06-02');
  await addPassenger(phone);

  await expect(phone.getText('450.00')).toBeVisible();
  await phone.tapButton('Submit trip');
  await expect(
    phone.getControl('button', /Orkanger – Hitra.*450\.00.*Submitted/),
  ).toBeVisible();
  expect(await company.worker.pullRecords('trip')).toMatchObject([
    {date: '2025-06-02', mileageNok: 450, perDiemNok: 0, status: 'submitted'},
  ]);
});
