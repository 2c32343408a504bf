import {randomUUID} from 'node:crypto';
import {expect, test} from '../../support/fixtures';
import {takePhoto} from '../../support/media';
import {
  buildAnalysis,
  openPhoneOnAnalysis,
  openSection,
  startAnalysis,
  startMeeting,
} from '../../support/safetyForms';

test('a half-filled safety round with photos survives the app being killed', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.supervisor);
  await phone.setDeviceState({isOnline: false});
  await startMeeting(phone, 'safetyRound');
  await phone.tapButton('Add finding');
  await takePhoto(phone);
  await takePhoto(phone);
  await phone.tapButton('Guard rail missing or loose');
  await phone.openPicker('Project');
  await expect(phone.getControl('radio', /P-102/)).toBeVisible();

  await phone.restartApp();
  await openSection(phone, 'meetings');
  await phone.tapButton(/Safety round.*Continue/);

  await expect(phone.page.locator('img[src^="data:image/jpeg"]')).toHaveCount(
    2,
  );
  await phone.pickOption('Project', /P-102/);
  await phone.tapButton('Save');
  await phone.setDeviceState({isOnline: true});
  await expect
    .poll(() => company.worker.pullRecords('safetyForm'))
    .toMatchObject([
      {
        findings: [
          {
            description: 'Guard rail missing or loose',
            photoKeys: [expect.any(String), expect.any(String)],
          },
        ],
      },
    ]);
});

test('a finding becomes a linked deviation with its photo', async ({
  company,
  openPhone,
}) => {
  const {worker, supervisor} = company;
  const finding = {
    id: randomUUID(),
    description: 'Loose rail',
    photoKeys: [await supervisor.uploadSampleMedia('scaffold.jpg')],
  };
  const form = await supervisor.saveRecord(
    'safetyForm',
    buildAnalysis(company, [worker], {
      kind: 'safetyRound',
      title: 'Weekly round',
      steps: [],
      findings: [finding],
    }),
  );
  const phone = await openPhone(worker);
  await phone.tapButton(/Weekly round/);

  await phone.tapButton('Create deviation');
  await phone.tapButton('Send report');

  await expect(
    phone.getControl('button', /Loose rail.*Linked deviation/),
  ).toBeVisible();
  await expect
    .poll(() => supervisor.pullRecords('deviation'))
    .toMatchObject([
      {
        title: 'Loose rail',
        photoKeys: finding.photoKeys,
        projectId: form.projectId,
        safetyFormId: form.id,
        sourceItemId: finding.id,
      },
    ]);
});

test('a new SJA copies the steps of an earlier one, but not its participants', async ({
  company,
  openPhone,
}) => {
  const {worker, supervisor} = company;
  const earlierForm = await supervisor.saveRecord(
    'safetyForm',
    buildAnalysis(company, [supervisor]),
  );
  const phone = await openPhone(worker);
  await startAnalysis(phone);

  await phone.pickOption('Earlier SJAs', /Deep trench/);
  await phone.pickOption('Project', /100/);
  await phone.tapButton('Save');

  await expect
    .poll(() => worker.pullRecords('safetyForm'))
    .toMatchObject([
      earlierForm,
      {
        title: 'Deep trench',
        steps: earlierForm.steps,
        participantIds: [worker.user.id],
      },
    ]);
});

test('going back from a moved step shows the steps in their new order', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await startAnalysis(phone);
  for (const task of ['Dig', 'Locate cables']) {
    await phone.tapButton('Add step');
    await phone.fillField('Task', task);
  }

  await phone.tapButton('Move up');
  await phone.goBack();

  await expect(
    phone.page.getByRole('button', {name: /Each step needs/}),
  ).toHaveText([/^1Locate cables/, /^2Dig/]);
});

test('saving from a step without a project shows the project field and its error', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await startAnalysis(phone);
  await phone.tapButton('Add step');

  await phone.tapButton('Signatures');

  await expect(phone.getText('Choose a project.')).toBeInViewport();
});

test('a form says that an edit is unsaved until it is saved', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneOnAnalysis(openPhone, company);
  await phone.tapButton('Edit');
  await phone.fillField('What is the job?', 'Shallow trench');
  await phone.goBack();

  await phone.tapButton(/only on this phone.*Continue/);
  await phone.tapButton('Save');

  await expect(phone.getText('Shallow trench')).toBeVisible();
  await expect(phone.getText('Continue')).toBeHidden();
});

test('a missing measure is added to a copy from the message about it', async ({
  company,
  openPhone,
}) => {
  const {worker} = company;
  const steps = [
    {task: 'Dig', hazard: 'Collapse', probability: 4, consequence: 5},
  ];
  await worker.saveRecord(
    'safetyForm',
    buildAnalysis(company, [worker], {steps}),
  );
  const phone = await openPhone(worker);
  await phone.tapButton(/Deep trench/);
  await phone.tapButton('Copy to a new SJA');
  await phone.pickOption('Project', /100/);
  await phone.tapButton('Save');

  await phone.tapButton(/Measure required.*Open step 1/);
  await phone.fillField('Measures', 'Trench box');
  await phone.tapButton('Signatures');

  await expect
    .poll(() => worker.pullRecords('safetyForm'))
    .toMatchObject([
      {steps: [{measures: ''}]},
      {steps: [{measures: 'Trench box'}]},
    ]);
});

test('a field worker holds a startup meeting from the default agenda', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await openSection(phone, 'meetings');
  await phone.tapButton('New startup meeting');
  await phone.pickOption('Project', /P-102/);

  await phone.fillField('Minutes', 'Sort the waste on site');
  await phone.tapButton('Save');

  await expect
    .poll(async () =>
      (await company.worker.pullRecords('safetyForm'))[0]?.agenda.at(-1),
    )
    .toEqual({
      topic: 'Waste, chemicals and neighbours',
      minutes: 'Sort the waste on site',
    });
});
