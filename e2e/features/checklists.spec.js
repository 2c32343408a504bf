import {buildSignedRun} from '@dev/support/checklists';
import {
  answerItems,
  getAnswerOption,
  getItemCard,
  openChecklists,
  saveMachineCheckDraft,
  saveTemplate,
  signAndSubmit,
  signRun,
  startChecklist,
} from '../support/checklists';
import {expect, test} from '../support/fixtures';
import {shareReport, takePhoto} from '../support/media';

const PHOTO_SELECTOR = 'img[src^="data:image/jpeg"]';

async function describeFailure(phone, comment) {
  await phone.fillField('What is wrong?', comment);
  await phone.tapButton('Photo');
  await expect(phone.page.locator(PHOTO_SELECTOR)).toHaveCount(1);
}

test('a field worker signs a run offline and assigns the deviation of a failed item', async ({
  company,
  openPhone,
}) => {
  const template = await saveTemplate(company);
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await startChecklist(phone, 'Roofing');
  await phone.pickOption('Project', /P-102/);
  await answerItems(phone, ['ok', 'notOk', 'na']);
  await describeFailure(phone, 'Broken <rung>');
  await phone.tapButton('Deviation');
  await phone.pickOption('Assigned to', /Ola Haugen/);

  await signAndSubmit(phone);

  expect(await shareReport(phone)).toContain('Broken &lt;rung&gt;');
  await phone.setDeviceState({isOnline: true});
  await phone.goBack();
  await phone.syncNow();
  const [run] = await company.supervisor.pullRecords('checklistRun');
  expect(run).toMatchObject({
    status: 'submitted',
    projectId: company.projects['P-102'].id,
    answers: [{value: 'ok'}, {value: 'notOk'}, {value: 'na'}],
  });
  expect(await company.supervisor.pullRecords('deviation')).toMatchObject([
    {
      title: 'Not OK: Ladder',
      assigneeId: company.supervisor.user.id,
      checklistRunId: run.id,
      sourceItemId: template.items[1].id,
      photoKeys: [run.answers[1].photoKeys[0]],
    },
  ]);
});

test('a failed item of a signed run can be reported afterwards', async ({
  company,
  openPhone,
}) => {
  const {worker} = company;
  await worker.saveRecord(
    'checklistRun',
    buildSignedRun(await saveTemplate(company), {
      signatureKey: await worker.uploadSampleMedia('signature.png'),
      answersByIndex: {1: {value: 'notOk', comment: 'Broken rung'}},
    }),
  );
  const phone = await openPhone(company.supervisor);
  await openChecklists(phone);
  await phone.tapButton(/^Roofing/);

  await phone.tapButton('Report as a deviation');
  await phone.tapButton('Send report');

  await expect(phone.getControl('button', 'Deviation Open')).toBeVisible();
});

test('a half-filled run with photos survives a restart', async ({
  company,
  openPhone,
}) => {
  await saveTemplate(company);
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await startChecklist(phone, 'Roofing');
  await answerItems(phone, ['ok', 'notOk']);
  await describeFailure(phone, 'Broken rung');
  await takePhoto(phone);

  await phone.restartApp();
  await expect(phone.getControl('button', /not sent/)).toBeHidden();
  await phone.tapButton(/^Roofing Not signed.*2 of 3/);

  await expect(getAnswerOption(phone, 1, 'ok')).toBeChecked();
  await expect(phone.getControl('textbox', 'What is wrong?')).toHaveValue(
    'Broken rung',
  );
  await expect(getItemCard(phone, 2).locator(PHOTO_SELECTOR)).toHaveCount(2);
});

test('cancelling the signature keeps the draft', async ({
  company,
  openPhone,
}) => {
  await saveTemplate(company);
  const phone = await openPhone(company.worker);
  await startChecklist(phone, 'Roofing');
  await answerItems(phone, ['ok', 'ok', 'ok']);
  await phone.tapButton('Sign and submit');

  await phone.tapButton('Close');

  await phone.goBack();
  await expect(phone.getControl('button', /^Roofing.*3 of 3/)).toBeVisible();
});

test('a blocked submission scrolls to the first of many errors', async ({
  company,
  openPhone,
}) => {
  const items = Array.from({length: 60}, (_, index) => ({
    id: String(index),
    text: 'Anchor',
  }));
  await saveTemplate(company, {items});
  const phone = await openPhone(company.worker);
  await startChecklist(phone, 'Roofing');
  await getAnswerOption(phone, 60, 'ok').click();

  await phone.tapButton('Sign and submit');

  await expect(getItemCard(phone, 1)).toBeInViewport({ratio: 1});
});

test('a reading below the prefilled hours meter is saved only after confirmation', async ({
  company,
  openPhone,
}) => {
  await saveMachineCheckDraft(company);
  const phone = await openPhone(company.worker);
  await phone.tapButton(/Not signed/);
  await expect(phone.getControl('textbox', 'Hours meter')).toHaveValue('4120');
  await answerItems(phone, Array(10).fill('ok'));

  await phone.fillField('Hours meter', '412,5');
  await phone.tapButton('Sign and submit');

  await expect(phone.getText(/412.5.*last reading was 4,120/)).toBeVisible();
  await phone.tapButton('The reading is right');
  await signRun(phone);
  await expect
    .poll(() => company.worker.pullRecords('checklistRun'))
    .toMatchObject([{status: 'submitted', hoursMeter: 412.5}]);
});

test('editing a template leaves a signed run unchanged', async ({
  company,
  openPhone,
}) => {
  const {supervisor, worker} = company;
  await worker.saveRecord(
    'checklistRun',
    buildSignedRun(await saveTemplate(company), {
      signatureKey: await worker.uploadSampleMedia('signature.png'),
    }),
  );
  const phone = await openPhone(supervisor);
  await phone.openTile('Checklist templates');
  await phone.tapButton(/^Roofing/);

  await phone.tapButton('Edit');
  await phone.fillField('Name', 'Flat roofs');
  await phone.fillField('Item 1', 'Edge protection');
  await phone.tapButton('Move item 1 down');
  await phone.tapButton('Add item');
  await phone.fillField('Item 4', 'Weather');
  await phone.tapButton('Save');

  await expect
    .poll(() => supervisor.pullRecords('checklistTemplate'))
    .toMatchObject([
      {
        name: 'Flat roofs',
        items: ['Ladder', 'Edge protection', 'Tools', 'Weather'].map(text => ({
          text,
        })),
      },
    ]);
  await phone.restartApp();
  await openChecklists(phone);
  await phone.tapButton(/^Roofing/);
  await expect(phone.getText('Guard rails')).toBeVisible();
  await expect(phone.getText('Weather')).toBeHidden();
});

test('a duplicate can be started after its original is archived', async ({
  company,
  openPhone,
}) => {
  await saveTemplate(company);
  const phone = await openPhone(company.supervisor);
  await phone.openTile('Checklist templates');
  await phone.tapButton(/^Roofing/);

  await phone.tapButton('Archive');
  await phone.getText('Archive the template?').waitFor();
  await phone.tapButton('Archive');
  await phone.getControl('button', 'Restore').waitFor();
  await phone.tapButton('Duplicate');
  await phone.tapButton('Save');
  await phone.getControl('heading', 'Roofing (copy)').waitFor();

  await phone.restartApp();
  await openChecklists(phone);
  await phone.tapButton('New checklist');
  await expect(phone.getText('Roofing (copy)')).toBeVisible();
  await expect(phone.getText('Roofing')).toBeHidden();
});

test("a starter template is stored in Norwegian and read in the user's language", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.supervisor);
  await openChecklists(phone);
  await phone.tapButton('New checklist');

  await phone.tapButton('Add from the library');
  await phone.getControl('checkbox', /^Trenching/).click();
  await phone.tapButton('Add 1 template');

  await phone.tapButton(/^Trenching/);
  await expect(getItemCard(phone, 1)).toContainText('Cables and pipes');
  await expect
    .poll(() => company.worker.pullRecords('checklistTemplate'))
    .toMatchObject([{name: 'Grøftearbeid'}]);
});
