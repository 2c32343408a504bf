import {createTestPhone, TEST_USER} from '@dev/testing/createTestPhone';
import {refuseItems} from '@dev/testing/responses';
import {buildFormValues, TEST_STEP} from '@dev/testing/safetyForms';
import {listFormsAwaitingSignature} from './formReads';
import {finalizeForm, saveForm, setAbsence, signForm} from './formWrites';

const VALUES = buildFormValues();

let phone;

const getForm = () => phone.getRecord('safetyForm', VALUES.id);
const listAwaitedForms = () =>
  listFormsAwaitingSignature(phone.workspace.reader, TEST_USER.id);
const signAsUser = async (key = 'signature.png') =>
  phone.dispatch(signForm(await getForm(), TEST_USER, key));
const finalizeStoredForm = async () =>
  phone.dispatch(finalizeForm(await getForm()));

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.dispatch(saveForm(VALUES));
});

describe('forms awaiting a signature', () => {
  test('include an unsigned draft', async () => {
    expect(await listAwaitedForms()).toMatchObject([{id: VALUES.id}]);
  });

  test('exclude a signed draft', async () => {
    await signAsUser();

    expect(await listAwaitedForms()).toEqual([]);
  });

  test('exclude a draft from which the user is absent', async () => {
    await phone.dispatch(setAbsence(VALUES.id, TEST_USER.id, true));

    expect(await listAwaitedForms()).toEqual([]);
  });

  test('include a signed draft again once its content is edited', async () => {
    await signAsUser();

    await phone.dispatch(saveForm({...VALUES, notes: 'Gas pipe at 2 m'}));

    expect(await listAwaitedForms()).toMatchObject([{id: VALUES.id}]);
  });
});

test('finalizing a high risk without a measure is refused', async () => {
  await phone.dispatch(
    saveForm({...VALUES, steps: [{...TEST_STEP, measures: ''}]}),
  );
  await signAsUser();

  await expect(finalizeStoredForm()).rejects.toMatchObject({
    code: 'measure_required',
  });
});

test('finalizing content that changed after it was displayed is refused', async () => {
  const displayedForm = await getForm();
  await phone.dispatch(saveForm({...VALUES, notes: 'Gas pipe at 2 m'}));
  await signAsUser();

  await expect(
    phone.dispatch(finalizeForm(displayedForm)),
  ).rejects.toMatchObject({code: 'content_changed'});
});

test('a final form cannot be edited', async () => {
  await signAsUser();
  await finalizeStoredForm();

  await expect(phone.dispatch(saveForm(VALUES))).rejects.toMatchObject({
    code: 'record_locked',
  });
});

test('a form whose finalization the server refused can be edited', async () => {
  await signAsUser();
  await finalizeStoredForm();
  await phone.syncThrough(
    refuseItems(phone.server, item => item.payload.status === 'final'),
  );

  await phone.dispatch(saveForm(VALUES));

  expect(await getForm()).toMatchObject({
    status: 'draft',
    syncState: 'pending',
  });
});

test('a finalization is not sent before the image of its signature', async () => {
  await signAsUser(await phone.workspace.media.addSignature('iVBORw0KGgo='));
  await finalizeStoredForm();

  await phone.syncRecords();

  expect(phone.server.listRecords('safetyForm')).toMatchObject([
    {status: 'draft'},
  ]);
});

test('a form is found by its suggested hazard in any language', async () => {
  await phone.dispatch(
    saveForm({...VALUES, steps: [{...TEST_STEP, hazard: 'Fall fra høyde'}]}),
  );

  const forms = await phone.workspace.reader.listRecords({
    entity: 'safetyForm',
    search: 'UPADEK',
  });

  expect(forms).toMatchObject([{id: VALUES.id}]);
});
