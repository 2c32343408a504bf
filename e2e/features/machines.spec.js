import {buildSignedRun} from '@dev/support/checklists';
import {createStarterTemplate} from '@domain/checklists/starterTemplates';
import {buildCertificate, openPhoneOnMonday} from '../support/certificates';
import {answerItems, saveTemplate, signAndSubmit} from '../support/checklists';
import {expect, test} from '../support/fixtures';

function saveMachine(company, fields) {
  return company.supervisor.saveRecord('machine', {
    name: 'Volvo EC220',
    ...fields,
  });
}

async function openCard(phone) {
  await phone.tapTab('Machines');
  await phone.page.getByRole('searchbox').waitFor();
  await phone.tapButton(/^Volvo EC220/);
}

async function openPhoneOnCard(openPhone, session) {
  const phone = await openPhone(session);
  await openCard(phone);
  return phone;
}

async function failCriticalItem(phone, comment) {
  await phone.tapButton('Start daily check');
  await answerItems(phone, ['notOk', 'ok', 'ok']);
  await phone.fillField(phone.t('checklists.whatIsWrong'), comment);
  await signAndSubmit(phone);
}

async function releaseMachine(phone) {
  await phone.tapButton('Release machine');
  await phone.fillField('What was done', 'Repaired and tested');
  await phone.tapButton('It is safe to use');
  await expect(phone.getText('Out of service')).toBeHidden();
}

test('a daily check of ten items takes at most 14 taps from Home', async ({
  company,
  openPhone,
}) => {
  const template = await company.supervisor.saveRecord(
    'checklistTemplate',
    createStarterTemplate('machineDaily'),
  );
  await saveMachine(company, {
    dailyTemplateId: template.id,
    responsibleUserId: company.worker.user.id,
  });
  const phone = await openPhoneOnMonday(openPhone, company.worker);
  const touches = await phone.page.evaluateHandle(() => {
    const counter = {count: 0};
    window.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await phone.tapButton(/^Volvo EC220 Start daily check/);
  await answerItems(phone, Array(10).fill('ok'));
  await signAndSubmit(phone);

  const signatureStrokeCount = 1;
  expect(
    (await touches.jsonValue()).count - signatureStrokeCount,
  ).toBeLessThanOrEqual(14);
  await phone.tapTab('Machines');
  await expect(phone.getControl('button', 'Volvo EC220 Checked')).toBeVisible();
});

test('a failed critical item stops the machine at once, then for everyone, until a supervisor releases it', async ({
  company,
  openPhone,
}) => {
  const template = await saveTemplate(company, {kind: 'machineDaily'});
  await saveMachine(company, {dailyTemplateId: template.id});
  const operator = await openPhone(company.worker);
  const supervisor = await openPhone(company.supervisor);
  await operator.setDeviceState({isOnline: false});
  await openCard(operator);

  await failCriticalItem(operator, 'The rail is cracked');

  await expect(operator.getText('Out of service')).toBeVisible();
  await expect(operator.getControl('button', 'Release machine')).toBeHidden();

  await operator.setDeviceState({isOnline: true});
  await supervisor.tapButton('Volvo EC220 Out of service');
  await releaseMachine(supervisor);

  await expect(operator.getText('Out of service')).toBeHidden();
  await operator.tapTab('Maintenance');
  await expect(
    operator.getControl('button', /^Repaired and tested Released/),
  ).toBeVisible();
});

test('a failed check that syncs after a release still stops the machine', async ({
  company,
  openPhone,
}) => {
  const template = await saveTemplate(company, {kind: 'machineDaily'});
  const machine = await saveMachine(company, {dailyTemplateId: template.id});
  const operator = await openPhone(company.worker);
  await operator.setDeviceState({isOnline: false});
  await openCard(operator);
  await failCriticalItem(operator, 'Found without coverage');
  await company.admin.saveRecord(
    'checklistRun',
    buildSignedRun(template, {
      machineId: machine.id,
      signatureKey: await company.admin.uploadSampleMedia('signature.png'),
      answersByIndex: {0: {value: 'notOk', comment: 'Found in the yard'}},
    }),
  );
  const supervisor = await openPhoneOnCard(openPhone, company.supervisor);
  await releaseMachine(supervisor);
  await expect
    .poll(() => company.admin.pullRecords('maintenance'))
    .toHaveLength(1);

  await operator.setDeviceState({isOnline: true});

  await expect(supervisor.getText('Out of service')).toBeVisible();
  await expect(supervisor.getText('Found without coverage')).toBeVisible();
  await expect(supervisor.getText('Found in the yard')).toBeHidden();
});

test('a field worker picks the responsible employee', async ({
  company,
  openPhone,
}) => {
  await saveMachine(company);
  const phone = await openPhoneOnCard(openPhone, company.worker);

  await phone.pickOption('Responsible employee', /^Ola Haugen/);

  await expect
    .poll(() => company.admin.pullRecords('machine'))
    .toMatchObject([{responsibleUserId: company.supervisor.user.id}]);
  await expect(phone.getControl('button', 'Edit machine')).toBeHidden();
});

test('the card and the check state training and inspection offline', async ({
  company,
  openPhone,
}) => {
  const template = await saveTemplate(company, {kind: 'machineDaily'});
  const machine = await saveMachine(company, {
    dailyTemplateId: template.id,
    operatorClass: 'M2',
  });
  await company.supervisor.saveRecords('certificate', [
    buildCertificate(90, {
      userId: company.worker.user.id,
      operatorClasses: ['M2'],
    }),
    buildCertificate(-5, {machineId: machine.id, isInspection: true}),
  ]);
  const phone = await openPhoneOnMonday(openPhone, company.worker);
  await phone.setDeviceState({isOnline: false});
  const messages = phone.getText(/^(Your M2|The expert inspection)/);
  const expectedMessages = [
    'Your M2 certificate covers this machine',
    'The expert inspection expired 28 October',
  ];

  await openCard(phone);
  await expect(messages).toHaveText(expectedMessages);

  await phone.tapButton('Start daily check');
  await answerItems(phone, ['ok']);
  await expect(messages).toHaveText(expectedMessages);
});

test('a new excavator gets its usual class, inspection and the only daily template', async ({
  company,
  openPhone,
}) => {
  const template = await saveTemplate(company, {kind: 'machineDaily'});
  const phone = await openPhone(company.supervisor);
  await phone.tapTab('Machines');

  await phone.tapButton('New machine');
  await phone.fillField('Name', ' Volvo EC220 ');
  await phone.tapButton('Excavator');
  await phone.fillField('Hours meter', '4 218,5');
  await phone.tapButton('Save');

  await expect(phone.getText('4,218.5 h')).toBeVisible();
  await expect
    .poll(() => company.worker.pullRecords('machine'))
    .toMatchObject([
      {
        name: 'Volvo EC220',
        type: 'excavator',
        hoursMeter: 4218.5,
        operatorClass: 'M2',
        requiresInspection: true,
        dailyTemplateId: template.id,
      },
    ]);
});

test('an archived machine moves from the list to the archive', async ({
  company,
  openPhone,
}) => {
  await saveMachine(company);
  const phone = await openPhoneOnCard(openPhone, company.supervisor);

  await phone.tapButton('Archive machine');
  await phone.tapButton('Archive');

  await expect(phone.getText('No machines yet')).toBeVisible();
  await phone.tapOption('Archived');
  await expect(
    phone.getControl('button', /^Volvo EC220 Archived/),
  ).toBeVisible();
});

test('a service sets the hours meter and counts down to the next one', async ({
  company,
  openPhone,
}) => {
  await saveMachine(company);
  const phone = await openPhoneOnCard(openPhone, company.worker);
  await phone.tapTab('Maintenance');

  await phone.tapButton('Add maintenance');
  await phone.fillField('What was done', 'Oil and filters');
  await phone.fillField('Hours meter', '4250');
  await phone.tapButton('+500 h');
  await phone.tapButton('Save');

  await phone.tapTab('Overview');
  await expect(phone.getText('4,250 h')).toBeVisible();
  await expect(phone.getText('500 h')).toBeVisible();
  await expect
    .poll(() => company.admin.pullRecords('maintenance'))
    .toMatchObject([{hoursAt: 4250, nextServiceHours: 4750}]);
});

test('a supervisor corrects a mistyped reading by editing the machine', async ({
  company,
  openPhone,
}) => {
  const machine = await saveMachine(company, {
    hoursMeter: 4218,
    hoursMeterAt: '2026-01-01T00:00:00Z',
  });
  await company.worker.saveRecord('maintenance', {
    machineId: machine.id,
    date: '2026-02-01',
    description: 'Greased',
    hoursAt: 42180,
  });
  const phone = await openPhoneOnCard(openPhone, company.supervisor);
  await expect(phone.getText('42,180 h')).toBeVisible();

  await phone.tapButton('Edit machine');
  await phone.fillField('Hours meter', '4218');
  await phone.tapButton('Save');
  await expect(phone.getText('4,218 h')).toBeVisible();

  await expect(phone.getText('Pending sync')).toBeHidden();
  await expect(phone.getText('4,218 h')).toBeVisible();
});
