import {createTestPhone} from '@dev/testing/createTestPhone';
import {writeDraft} from '../drafts';
import {getDraftKey, listEditorDrafts} from './editorDrafts';

test.each([
  {formId: 'form-1'},
  {kind: 'safetyRound'},
  {kind: 'sja', sourceFormId: 'form-1'},
])('the draft of target %j is listed after a restart', async target => {
  const phone = await createTestPhone();
  const values = {title: 'Trench'};
  await phone.dispatch(writeDraft(getDraftKey(target), values));
  await phone.dispatch(writeDraft('timeEntry/new-work', {}));

  await phone.restartApp();

  expect(await phone.dispatch(listEditorDrafts())).toMatchObject([
    {target, values},
  ]);
});
