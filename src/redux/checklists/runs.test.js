import {
  createTestPhone,
  START_TIME,
  TEST_USER,
} from '@dev/testing/createTestPhone';
import {refuseItems} from '@dev/testing/responses';
import {createRun} from '@domain/checklists/run';
import {runFormSchema, toRunFormValues} from '@domain/checklists/runForm';
import {createI18n} from '@translations/i18n';
import {countDrafts, writeDraft} from '../drafts';
import {discardRunDraft, getRunDraftKey, listRunDrafts} from './runDrafts';
import {readRunForm, submitRun} from './runs';

const MACHINE = {id: 'machine-1', name: 'Volvo EC220', hoursMeter: 4120};
const TEMPLATE = {
  id: 'template-1',
  name: 'Daglig kontroll',
  kind: 'machineDaily',
  items: [{id: 'item-1', text: 'Bremser og styring', isCritical: true}],
};
const RUN = createRun(TEMPLATE, {id: 'run-1', machineId: MACHINE.id});
const NEW_CHECK = {
  runId: 'run-2',
  templateId: TEMPLATE.id,
  machineId: MACHINE.id,
};
const FAILURE = {value: 'notOk', comment: 'Pulls left', hasDeviation: true};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.server.storeRecord('machine', MACHINE);
  phone.server.storeRecord('checklistTemplate', TEMPLATE);
  await phone.syncRecords();
});

function buildValues(answer) {
  const values = toRunFormValues(RUN, {
    hoursMeter: '4121',
    startedOn: '2026-05-04',
  });
  return {...values, answers: [{...values.answers[0], ...answer}]};
}

function storeDraft() {
  return phone.dispatch(writeDraft(getRunDraftKey(RUN.id), buildValues()));
}

function signRun(answer) {
  return phone.dispatch(
    submitRun(runFormSchema.cast(buildValues(answer)), {
      signatureKey: 'signature.png',
      i18n: createI18n('en'),
    }),
  );
}

function listQueuedEntities() {
  return phone.listOutboxItems().map(item => item.entity);
}

describe('submitRun', () => {
  test('queues the run with its copy of the template and without form state', async () => {
    await signRun({value: 'ok'});

    expect(phone.listOutboxItems().map(item => item.payload)).toEqual([
      {
        ...RUN,
        answers: [{...RUN.answers[0], value: 'ok', comment: '', photoKeys: []}],
        userId: TEST_USER.id,
        hoursMeter: 4121,
        signatureKey: 'signature.png',
        status: 'submitted',
        submittedAt: START_TIME,
      },
    ]);
  });

  test('queues a linked deviation after the run', async () => {
    await signRun({...FAILURE, assigneeId: 'user-2'});

    expect(listQueuedEntities()).toEqual(['checklistRun', 'deviation']);
    expect(await phone.listRecords('deviation')).toMatchObject([
      {
        title: 'Not OK: Brakes and steering',
        description: 'Pulls left',
        assigneeId: 'user-2',
        machineId: MACHINE.id,
        checklistRunId: RUN.id,
        sourceItemId: 'item-1',
      },
    ]);
  });

  test('reports no deviation for an answer that was changed back to OK', async () => {
    await signRun({...FAILURE, value: 'ok'});

    expect(listQueuedEntities()).toEqual(['checklistRun']);
  });

  test('queues nothing when it is repeated', async () => {
    await signRun(FAILURE);

    await signRun(FAILURE);

    expect(listQueuedEntities()).toEqual(['checklistRun', 'deviation']);
  });
});

describe('readRunForm', () => {
  test("starts a new check with the machine's last reading", async () => {
    expect(await readRunForm(phone.workspace, NEW_CHECK)).toMatchObject({
      run: {id: 'run-2'},
      lastHours: 4120,
      isResumed: false,
    });
  });

  test.each([
    [MACHINE.id, RUN.id],
    ['machine-2', NEW_CHECK.runId],
  ])(
    'with a draft for machine-1, a check of %s opens %s',
    async (machineId, expectedRunId) => {
      await storeDraft();

      const {run} = await readRunForm(phone.workspace, {
        ...NEW_CHECK,
        machineId,
      });

      expect(run.id).toBe(expectedRunId);
    },
  );

  test('resumes a draft whose template was deleted', async () => {
    await storeDraft();
    phone.server.deleteRecord('checklistTemplate', TEMPLATE.id);
    await phone.syncRecords();

    const {run} = await readRunForm(phone.workspace, {runId: RUN.id});

    expect(run.answers).toMatchObject(RUN.answers);
  });

  test('does not open a signed run', async () => {
    await signRun({value: 'ok'});

    expect(await readRunForm(phone.workspace, {runId: RUN.id})).toBeNull();
  });

  test('opens a signed run that the server refused, with its answers', async () => {
    await signRun({value: 'na'});
    await phone.syncThrough(refuseItems(phone.server, () => true));

    const {run} = await readRunForm(phone.workspace, {runId: RUN.id});

    expect(run.answers).toMatchObject([{value: 'na'}]);
  });
});

describe('drafts', () => {
  test('the remaining draft of a submitted run is deleted', async () => {
    await storeDraft();
    await signRun({value: 'ok'});
    await phone.restartApp();

    expect(await listRunDrafts(phone.workspace)).toEqual([]);
    expect(await phone.dispatch(countDrafts())).toBe(0);
  });

  test("the user's draft record is listed, and another user's is not", async () => {
    phone.server.storeRecord('checklistRun', {...RUN, userId: TEST_USER.id});
    phone.server.storeRecord('checklistRun', {
      ...RUN,
      id: 'run-3',
      userId: 'user-2',
    });
    await phone.syncRecords();

    expect(await listRunDrafts(phone.workspace)).toMatchObject([{id: RUN.id}]);
  });

  test('discarding removes the draft and its record', async () => {
    phone.server.storeRecord('checklistRun', {...RUN, userId: TEST_USER.id});
    await phone.syncRecords();
    await storeDraft();

    await phone.dispatch(discardRunDraft(RUN.id));

    expect(await listRunDrafts(phone.workspace)).toEqual([]);
  });
});
