import {expect, test} from '../support/fixtures';
import {
  addEmployees,
  rateRisk,
  signOpenForm,
  startAnalysis,
} from '../support/safetyForms';

test('acceptance 5: searching the SJA project picker for "10" shows the active project 100 only', async ({
  company,
  openPhone,
}) => {
  await company.admin.saveRecord('project', {
    ...company.projects['P-102'],
    number: '205',
  });
  const phone = await openPhone(company.worker);
  await startAnalysis(phone);

  await phone.openPicker('Project');
  await phone.fillSearch('10');

  await expect(phone.page.getByRole('dialog').getByRole('radio')).toHaveText([
    /100 Culvert/,
  ]);
});

test('acceptance 6: a field worker saves an SJA with two added employees', async ({
  company,
  openPhone,
}) => {
  const {worker, supervisor, admin} = company;
  const phone = await openPhone(worker);
  await startAnalysis(phone);
  await phone.pickOption('Project', /P-102/);

  await addEmployees(phone, ['Ola Haugen', 'Ingrid Fjellstad']);
  await phone.tapButton('Save');

  await expect(phone.getText('0 of 3 signed')).toBeVisible();
  await expect
    .poll(() => worker.pullRecords('safetyForm'))
    .toMatchObject([
      {
        kind: 'sja',
        participantIds: [worker.user.id, supervisor.user.id, admin.user.id],
      },
    ]);
});

test('acceptance 7: finalizing a step of 4 × 5 without measures is blocked with "Measure required"', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await startAnalysis(phone);
  await phone.pickOption('Project', /P-102/);
  await phone.tapButton('Add step');
  await phone.fillField('Task', 'Dig trench');
  await phone.fillField('Hazard', 'Wall collapses');
  await rateRisk(phone, 4, 5);
  await phone.tapButton('Signatures');
  await signOpenForm(phone);

  await phone.tapButton('Finalize');

  await expect(
    phone.page
      .getByRole('alert')
      .last()
      .getByText('Measure required', {exact: true}),
  ).toBeVisible();
  await expect
    .poll(() => company.worker.pullRecords('safetyForm'))
    .toMatchObject([
      {
        status: 'draft',
        steps: [{probability: 4, consequence: 5, measures: ''}],
      },
    ]);
});
