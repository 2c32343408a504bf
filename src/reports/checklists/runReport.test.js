import {buildSignedRun} from '@dev/support/checklists';
import {
  createTestPhone,
  START_TIME,
  TEST_USER,
} from '@dev/testing/createTestPhone';
import {createStarterTemplate} from '@domain/checklists/starterTemplates';
import {shareReport} from '@redux/reports';
import {buildChecklistRunReport} from './runReport';

const RUN = buildSignedRun(createStarterTemplate('machineDaily'), {
  id: 'run-1',
  userId: TEST_USER.id,
  signatureKey: 'signature.png',
  submittedAt: START_TIME,
  answersByIndex: {9: {value: 'notOk', comment: 'Trekker til venstre'}},
});

async function renderRun(language, deviations = []) {
  const phone = await createTestPhone();
  phone.server.storeRecord('company', {
    id: TEST_USER.companyId,
    name: 'Test AS',
  });
  for (const deviation of deviations) {
    phone.server.storeRecord('deviation', {
      checklistRunId: RUN.id,
      status: 'open',
      createdAt: START_TIME,
      occurredAt: START_TIME,
      ...deviation,
    });
  }
  await phone.syncRecords();
  await phone.dispatch(
    shareReport(context => buildChecklistRunReport(context, RUN), language),
  );
  return phone.device.getState().sharedFiles[0].text;
}

test('starter items are translated', async () => {
  expect(await renderRun('pl')).toContain('Hamulce i układ kierowniczy');
});

test('comments are printed as typed', async () => {
  expect(await renderRun('pl')).toContain('Trekker til venstre');
});

test('a failed item is listed before the passed ones', async () => {
  expect(await renderRun('en')).toMatch(
    /Brakes and steering.*Oil and coolant/s,
  );
});

test('linked deviations are listed, except incidents', async () => {
  const html = await renderRun('en', [
    {id: 'deviation-1', type: 'hazard', title: 'Worn brakes'},
    {id: 'deviation-2', type: 'incident', title: 'Crushed finger'},
  ]);

  expect(html).toContain('Worn brakes');
  expect(html).not.toContain('Crushed finger');
});
