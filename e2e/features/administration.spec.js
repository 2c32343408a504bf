import {createI18n, LANGUAGE_NAMES} from '@translations/i18n';
import {pickCsvFile} from '../support/administration';
import {createEmailDomain, expect, test} from '../support/fixtures';
import {receiveCode} from '../support/mail';

test('an employee is edited as people type', async ({company, openPhone}) => {
  const phone = await openPhone(company.admin);
  await phone.openTile('Employees');
  await phone.tapButton(/^Kari Nordmann/);

  await phone.tapButton('Edit');
  await phone.tapOption('Supervisor');
  await phone.fillField('Hours per day', '6,5');
  await phone.fillField('Birth date', '310190');
  await phone.fillField('HMS card number', '4120310');
  await phone.tapButton('Save');

  await expect
    .poll(() => company.admin.pullRecords('user'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Kari Nordmann',
        role: 'supervisor',
        contractHoursPerDay: 6.5,
        birthDate: '1990-01-31',
        hmsCardNumber: '4120310',
      }),
    );
});

test('an employee is disabled', async ({company, openPhone}) => {
  const phone = await openPhone(company.admin);
  await phone.openTile('Employees');
  await phone.tapButton(/^Kari Nordmann/);

  await phone.tapButton(/^Disable account/);
  await phone.tapButton('Disable account');

  await expect(phone.getControl('button', 'Enable account')).toBeVisible();
  expect(await company.admin.pullRecords('user')).toContainEqual(
    expect.objectContaining({name: 'Kari Nordmann', active: false}),
  );
});

test('an administrator can step down only once there is another', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await phone.openTile('Employees');
  await phone.tapButton(/^Ingrid Fjellstad/);
  await phone.tapButton('Edit');
  await phone.tapOption('Field worker');

  await phone.tapButton('Save');
  await expect(
    phone.getText(/^The company needs an administrator/),
  ).toBeVisible();

  await company.addUser('Silje Aune', 'admin');
  await phone.tapButton('Save');
  await phone.tapTab('More');
  await expect(
    phone.getControl('button', 'Profile and settings'),
  ).toBeVisible();
  await expect(phone.getControl('button', 'Employees')).toBeHidden();
});

test('employees from a Windows-1252 file are previewed, imported and invited', async ({
  company,
  server,
  openPhone,
}) => {
  const email = `ase@${createEmailDomain()}`;
  const phone = await openPhone(company.admin);
  await phone.openTile('Employees');
  await phone.tapButton('Import');

  await pickCsvFile(
    phone,
    [
      'Ansatte',
      '',
      'NAVN;E-post;Timer per dag',
      `Åse Bråten;${email};6,5`,
      'Per Holm;per;7,5',
    ],
    {encoding: 'latin1'},
  );
  await expect(phone.getText('Row 5')).toBeVisible();
  await expect(
    phone.getText(/^E-mail “per”: Enter an e-mail address/),
  ).toBeVisible();
  expect(await company.admin.pullRecords('user')).toHaveLength(3);

  await phone.tapButton('Import 1 row');
  await phone.tapButton('Send 1 invitation');
  await phone.tapButton('Send now');

  await expect(
    phone.getControl('button', /^Åse Bråten.*Invited/),
  ).toBeVisible();
  expect(await receiveCode(server, email)).toHaveLength(9);
});

test('the server knows every heading of the import templates', async ({
  company,
}) => {
  for (const language of Object.keys(LANGUAGE_NAMES)) {
    const {t} = createI18n(language);
    for (const entity of ['user', 'project']) {
      const response = await company.admin.sendRequest(
        `/imports/${entity}/preview`,
        {
          method: 'POST',
          body: `${t(`import.requiredHeadings.${entity}`)};${t(`import.optionalHeadings.${entity}`)}\n1`,
        },
      );
      expect((await response.json()).ignoredColumns).toEqual([]);
    }
  }
});

test('company details are checked on the phone and saved offline', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await phone.setDeviceState({isOnline: false});
  await phone.openTile('Company details');

  await phone.fillField('Organisation number', '123456789');
  await phone.tapButton('Save');
  await expect(phone.getText(/not a valid organisation number/)).toBeVisible();
  await phone.fillField('Organisation number', '981 566 378');
  await phone.tapButton(/^Working-time limits/);
  await phone.tapOption(/^Union agreement/);
  await phone.goBack();
  await phone.tapButton('Save');
  await phone.setDeviceState({isOnline: true});

  await expect
    .poll(() => company.admin.pullRecords('company'))
    .toMatchObject([
      {orgNumber: '981566378', workingTimeLimits: 'unionAgreement'},
    ]);
});

test('the set-up checklist counts what exists', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);

  await expect(phone.getText('2 of 5 steps done')).toBeVisible();
});

test('the set-up checklist can be hidden', async ({company, openPhone}) => {
  const phone = await openPhone(company.admin);

  await phone.tapButton('Hide');
  await phone.tapButton('Hide the steps');

  await expect(phone.getText('Set up your company')).toBeHidden();
  await expect
    .poll(() => company.admin.pullRecords('company'))
    .toMatchObject([{isSetupDismissed: true}]);
});
