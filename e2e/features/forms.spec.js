import {expect, test} from '../support/fixtures';

/** The preview passes Escape to the top modal, as Android does its back button. */
function pressBack(phone) {
  return phone.page.keyboard.press('Escape');
}

async function typeInJobSheet(phone) {
  await phone.openTile('Projects');
  await phone.tapButton(/^P-102/);
  await phone.tapButton(phone.t('projects.addJob'));
  await phone.fillField(phone.t('projects.jobTitle'), 'Drainage');
}

test('the return key moves to the next field, even one that appeared later', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  const {t} = phone;
  await phone.openTile(t('trips.title'));
  await phone.tapButton(t('trips.newTrip'));
  await phone.tapButton(t('trips.addSupplements'));

  await phone.getControl('textbox', t('trips.distance')).press('Enter');

  await expect(phone.getControl('textbox', t('trips.trailer'))).toBeFocused();
});

test('a sheet keeps its typed text when discarding is cancelled', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.supervisor);
  await typeInJobSheet(phone);

  await pressBack(phone);
  await phone.tapButton('Cancel');

  await expect(
    phone.getControl('textbox', phone.t('projects.jobTitle')),
  ).toHaveValue('Drainage');
});

test('a sheet with typed text closes when discarding is confirmed', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.supervisor);
  await typeInJobSheet(phone);

  await phone.tapButton('Close');
  await phone.tapButton('Discard');

  await expect(
    phone.getControl('textbox', phone.t('projects.jobTitle')),
  ).toBeHidden();
});

test('the back button closes only the top sheet', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.tapTab('Safety');
  await phone.tapButton(phone.t('deviations.filter'));
  await phone.openPicker('Project');
  await phone.page.getByRole('dialog').getByRole('searchbox').waitFor();

  await pressBack(phone);

  await expect(phone.page.getByRole('dialog')).toHaveAccessibleName(
    phone.t('deviations.filter'),
  );
});
