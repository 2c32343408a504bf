import {expect, test} from '../../support/fixtures';
import {shareReport} from '../../support/media';
import {
  addEmployees,
  buildAnalysis,
  openPhoneOnAnalysis,
  openSection,
  rateRisk,
  signOpenForm,
  startAnalysis,
} from '../../support/safetyForms';

test('three phones sign one SJA offline, and all three signatures survive', async ({
  company,
  openPhone,
}) => {
  const sessions = [company.worker, company.supervisor, company.admin];
  await company.worker.saveRecord(
    'safetyForm',
    buildAnalysis(company, sessions),
  );
  const phones = await Promise.all(sessions.map(openPhone));
  for (const phone of phones) {
    await phone.setDeviceState({isOnline: false});
    await phone.tapButton(/Deep trench.*Sign/);
    await signOpenForm(phone);
    await phone.tapTab('Signatures');
    await expect(phone.getText('1 of 3 signed')).toBeVisible();
  }

  await Promise.all(
    phones.map(phone => phone.setDeviceState({isOnline: true})),
  );

  for (const phone of phones) {
    await expect(phone.getText('3 of 3 signed')).toBeVisible();
  }
  expect(await company.admin.pullRecords('safetyFormSignature')).toHaveLength(
    3,
  );
});

test('an SJA is written, signed on one phone, finalized and shared offline, and then syncs', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await startAnalysis(phone);
  await phone.pickOption('Project', /P-102/);
  await addEmployees(phone, ['Ola Haugen']);
  await phone.tapButton('Add outside participant');
  await phone.fillField('Name', 'Per Holm');
  await phone.fillField('Employer', 'Holm Elektro');
  await phone.tapButton('Add');
  await phone.tapButton('Add step');
  await phone.fillField('Task', 'Weld the beam');
  await phone.tapButton('Fire from hot work');
  await rateRisk(phone, 3, 5);
  await phone.getControl('checkbox', /two 6 kg extinguishers/).click();
  await phone.tapButton('Signatures');
  await signOpenForm(phone);
  await signOpenForm(phone, 'Per Holm');
  await phone.tapButton('Mark absent: Ola Haugen');
  await expect(phone.getText('Absent')).toBeVisible();
  await phone.tapButton('Finalize');
  await phone.tapButton('Finalize and lock');

  const html = await shareReport(phone);
  await phone.setDeviceState({isOnline: true});

  expect(html).toMatch(
    /Weld the beam.*High · 15.*two 6 kg extinguishers.*Holm Elektro.*Ola Haugen.*Absent/s,
  );
  expect(html.match(/data:image\/png/g)).toHaveLength(2);
  await expect
    .poll(() => company.worker.pullRecords('safetyForm'))
    .toMatchObject([{status: 'final'}]);
});

test('a change of participants keeps a signature', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneOnAnalysis(openPhone, company);
  await signOpenForm(phone);

  await phone.tapButton('Edit');
  await addEmployees(phone, ['Ola Haugen']);
  await phone.tapButton('Save');

  await expect(phone.getText('1 of 2 signed')).toBeVisible();
});

test('an edit of the content outdates a signature', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneOnAnalysis(openPhone, company);
  await signOpenForm(phone);

  await phone.tapButton('Edit');
  await phone.fillField('Notes', 'Gas pipe at 2 m');
  await phone.tapButton('Save');

  await expect(phone.getText('0 of 1 signed')).toBeVisible();
  await expect(phone.getText('Outdated')).toBeVisible();
});

test('an offline finalization is refused if an API client has edited the content under the same revision id', async ({
  company,
  openPhone,
}) => {
  const {worker, supervisor} = company;
  const signatures = [
    {
      userId: worker.user.id,
      key: await worker.uploadSampleMedia('signature.png'),
    },
  ];
  const form = await worker.saveRecord(
    'safetyForm',
    buildAnalysis(company, [worker], {signatures}),
  );
  const phone = await openPhone(worker);
  await phone.setDeviceState({isOnline: false});
  await openSection(phone, 'sja');
  await phone.tapButton(/Deep trench/);
  await supervisor.saveRecord('safetyForm', {
    ...form,
    notes: 'Gas pipe at 2 m',
  });
  await phone.tapButton('Finalize');
  await phone.tapButton('Finalize and lock');
  await expect(phone.getText('Final')).toBeVisible();

  await phone.setDeviceState({isOnline: true});
  await phone.tapButton(/was not accepted/);
  await phone.tapButton('Discard');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Discard'})
    .click();
  await phone.goBack();

  await expect(phone.getText('Gas pipe at 2 m')).toBeVisible();
  await phone.tapTab('Signatures');
  await expect(phone.getText('Outdated')).toBeVisible();
});
