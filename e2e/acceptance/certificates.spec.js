import {addDays, toInstant} from '@domain/calendar';
import {
  listCertificateAlerts,
  openPhoneOnMonday,
} from '../support/certificates';
import {expect, test} from '../support/fixtures';
import {MONDAY} from '../support/time';

test('acceptance 8: a certificate that expires in 30 days shows on Home and schedules a notification', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneOnMonday(openPhone, company.worker);

  await phone.tapButton('Certificates');
  await phone.tapButton('Add certificate');
  await phone.fillField('Course name', 'Hot work');
  await phone.pickDate('Expiry date', addDays(MONDAY, 30));
  await phone.tapButton('Save');
  await expect(phone.getControl('button', 'Add certificate')).toBeVisible();
  await phone.goBack();

  await expect(phone.getText('Needs your attention')).toBeVisible();
  await expect(
    phone.getControl('button', 'Hot work Expires 2 December 30 days'),
  ).toBeVisible();
  await expect
    .poll(() => listCertificateAlerts(phone))
    .toMatchObject([
      {
        text: 'Hot work expires in 30 days',
        date: expect.stringContaining(MONDAY),
      },
      {
        text: 'Hot work expires in 7 days',
        date: toInstant('2026-11-25', '08:00'),
      },
    ]);
});
