import {expect, test} from '../support/fixtures';
import {addSite, movePhone, scanPoster} from '../support/sites';

test('acceptance 9: a GPS check-in 500 m away is refused, and a scan succeeds', async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company, {radiusM: 200});
  const phone = await openPhone(company.worker);
  await movePhone(phone, site, 500);

  await phone.tapButton('Check-in');
  await phone.tapButton(/^North gate.*500\sm/);

  await expect(phone.page.getByRole('alert')).toHaveText(/You are 500\sm away/);

  await scanPoster(phone, site);
  await phone.tapButton('Check in and clock in');

  await expect(phone.getControl('heading', 'Here today')).toBeVisible();
  await expect
    .poll(() => company.worker.pullRecords('checkIn'))
    .toMatchObject([{siteId: site.id, method: 'qr'}]);
});
