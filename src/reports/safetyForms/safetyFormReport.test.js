import {createTestPhone, TEST_USER} from '@dev/testing/createTestPhone';
import {buildFormValues, TEST_STEP} from '@dev/testing/safetyForms';
import {shareReport} from '@redux/reports';
import {finalizeForm, saveForm, signForm} from '@redux/safetyForms/formWrites';
import {buildSafetyFormReport} from './safetyFormReport';

const VALUES = buildFormValues();
const SIGNATURE_BASE64 = 'iVBORw0KGgo=';

let phone;

const getForm = () => phone.getRecord('safetyForm', VALUES.id);

async function renderHtml(language = 'en') {
  const form = await getForm();
  await phone.dispatch(
    shareReport(context => buildSafetyFormReport(context, form), language),
  );
  return phone.device.getState().sharedFiles.at(-1).text;
}

beforeEach(async () => {
  phone = await createTestPhone();
  phone.server.storeRecord('company', {
    id: TEST_USER.companyId,
    name: 'Test AS',
    orgNumber: '981566378',
  });
  await phone.syncRecords();
  await phone.dispatch(saveForm(VALUES));
  const key = await phone.workspace.media.addSignature(SIGNATURE_BASE64);
  await phone.dispatch(signForm(await getForm(), TEST_USER, key));
});

test('a signature is printed with its signer and time', async () => {
  expect(await renderHtml()).toMatch(
    /iVBORw0KGgo=.*Kari Nordmann.*4 May 2026 at 07:00.*<footer/s,
  );
});

test('an outdated signature is named but not printed', async () => {
  await phone.dispatch(saveForm({...VALUES, notes: 'Edited'}));

  const html = await renderHtml();

  expect(html).toContain('Signed an earlier version');
  expect(html).not.toContain(SIGNATURE_BASE64);
});

test('a draft has the draft notice', async () => {
  expect(await renderHtml()).toContain('not finalized');
});

test('a final form has no draft notice', async () => {
  await phone.dispatch(finalizeForm(await getForm()));

  expect(await renderHtml()).not.toContain('not finalized');
});

test('a hazard chosen in Polish is printed in Norwegian', async () => {
  await phone.dispatch(
    saveForm({
      ...VALUES,
      steps: [{...TEST_STEP, hazard: 'Upadek z wysokości'}],
    }),
  );

  expect(await renderHtml('nb')).toContain('Fall fra høyde');
});
