// Each action takes a `WorkContext`, and resolves to the `Intent`s of one save.
import {randomUUID} from 'node:crypto';
import {ENTITIES} from './entities';

const REVIEWED_ENTITIES = ['timeEntry', 'trip'];
const LOCKED_STATUSES = [
  'submitted',
  'approved',
  'rejected',
  'final',
  'inProgress',
  'closed',
];

async function createIntent(context, entity, fields) {
  return {
    entity,
    fields: {...(await ENTITIES[entity].createFields(context)), ...fields},
    marker: context.createMarker(entity),
  };
}

function pickEditableRecord(context, entity) {
  const {id, role} = context.user;
  return context.pickRecord(entity, ({status, userId}) =>
    role === 'admin' && REVIEWED_ENTITIES.includes(entity)
      ? status !== 'rejected'
      : !LOCKED_STATUSES.includes(status) &&
        (!ENTITIES[entity].isPersonal || userId === id),
  );
}

async function createRecord(context) {
  const entity = context.pickEntity(({createFields}) => createFields);
  return [await createIntent(context, entity)];
}

async function editRecord(context) {
  const entity = context.pickEntity(({isImmutable}) => !isImmutable);
  const base = await pickEditableRecord(context, entity);
  return [{entity, base, marker: context.createMarker(entity)}];
}

async function deleteRecord(context) {
  const entity = context.pickEntity(
    ({isImmutable, isPermanent}) => !isImmutable && !isPermanent,
  );
  const base = await pickEditableRecord(context, entity);
  return [{entity, base, isDelete: true}];
}

async function toggleClock(context) {
  const {workspace, user, time} = context;
  const entity = 'timeEntry';
  const base = await workspace.reader.findRecord({
    entity,
    userId: user.id,
    status: 'running',
  });
  if (base) {
    return [{entity, base, fields: {end: time}, expected: {status: 'draft'}}];
  }
  const fields = {start: time, end: undefined, status: 'running'};
  return [await createIntent(context, entity, fields)];
}

async function submitRecord(context) {
  const entity = context.random.drawElement(REVIEWED_ENTITIES);
  const base = await context.pickRecord(
    entity,
    ({status, userId}) => status === 'draft' && userId === context.user.id,
  );
  return [{entity, base, expected: {status: 'submitted'}}];
}

async function reviewRecord(context) {
  context.requireRole('supervisor');
  const entity = context.random.drawElement(REVIEWED_ENTITIES);
  const base = await context.pickRecord(
    entity,
    ({status}) => status === 'submitted',
  );
  const decision = context.random.drawBoolean(0.7)
    ? {expected: {status: 'approved'}}
    : {fields: {status: 'rejected'}, expected: {rejectReason: 'Wrong project'}};
  return [{entity, base, isReview: true, ...decision}];
}

async function submitFailedChecklist(context) {
  const id = randomUUID();
  const answer = {
    itemId: 'rails',
    text: 'Guard rails',
    value: 'notOk',
    comment: 'Loose',
  };
  const run = {
    entity: 'checklistRun',
    marker: {templateName: `marker-${context.createNumber()}`},
    fields: {
      id,
      templateId: await context.pickId('checklistTemplate'),
      answers: [answer],
      signatureKey: await context.addFile('png'),
      status: 'submitted',
    },
  };
  return [run, await createIntent(context, 'deviation', {checklistRunId: id})];
}

async function signAndFinalizeForm(context) {
  const base = await pickEditableRecord(context, 'safetyForm');
  const id = randomUUID();
  const signature = {
    entity: 'safetyFormSignature',
    marker: {key: await context.addFile('png')},
    fields: {
      id,
      safetyFormId: base.id,
      userId: base.participantIds[0],
      signedAt: context.time,
    },
  };
  const fields = {finalSignatureIds: [id]};
  return [
    signature,
    {entity: 'safetyForm', base, fields, expected: {status: 'final'}},
  ];
}

async function handleDeviation(context) {
  context.requireRole('supervisor');
  const {random} = context;
  const base = await context.pickRecord('deviation');
  const fields = {
    assigneeId: await context.pickId('user'),
    type: random.drawElement([base.type, 'hazard', 'incident']),
    status: random.drawElement(['open', 'inProgress', 'closed']),
  };
  const marker = {correctiveAction: `marker-${context.createNumber()}`};
  return [{entity: 'deviation', base, fields, marker}];
}

async function takeOverMachine(context) {
  const base = await context.pickRecord('machine');
  return [
    {entity: 'machine', base, expected: {responsibleUserId: context.user.id}},
  ];
}

async function checkIn(context) {
  const fields = {
    userId: context.user.id,
    siteId: await context.pickId('site'),
    inAt: context.time,
    method: 'manual',
    lng: 10,
  };
  const marker = {lat: context.createNumber() / 100};
  return [{entity: 'checkIn', fields, marker}];
}

async function checkOut(context) {
  const base = await context.pickRecord('checkIn', ({outAt}) => !outAt);
  return [{entity: 'checkIn', base, fields: {outAt: context.time}}];
}

export const WEIGHTED_ACTIONS = [
  [8, createRecord],
  [12, editRecord],
  [3, deleteRecord],
  [1, toggleClock],
  [6, submitRecord],
  [12, reviewRecord],
  [1, submitFailedChecklist],
  [2, signAndFinalizeForm],
  [4, handleDeviation],
  [1, takeOverMachine],
  [1, checkIn],
  [2, checkOut],
];
