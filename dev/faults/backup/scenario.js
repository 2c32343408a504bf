import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {PICKED_PHOTO} from '../../testing/serveMedia';
import {createFirm, getEmail, logIn} from '../firm';
import {SimulatedPhone} from '../SimulatedPhone';
import {createBackup, restoreBackup} from './operator';

export const EXPORTED_PERIOD = {from: '2026-05-01', to: '2026-05-31'};

/** Pulls, saves a record or changes the one with `fields.id`, pushes, and resolves to its id. */
async function syncChange(phone, entity, fields, options) {
  const {reader, writer} = phone.workspace;
  await phone.syncFully();
  const displayed = await reader.getRecord(entity, fields.id);
  const record = {id: randomUUID(), ...displayed, ...fields};
  await writer.saveChanges(() => [{entity, record, ...options}]);
  await phone.syncFully();
  return record.id;
}

function addEntry(phone, projectId, date, status = 'draft') {
  const [start, end] = [`${date}T05:00:00Z`, `${date}T13:00:00Z`];
  return syncChange(phone, 'timeEntry', {projectId, start, end, status});
}

function approveEntry(phone, id) {
  return syncChange(
    phone,
    'timeEntry',
    {id, status: 'approved'},
    {isReview: true},
  );
}

async function addFinalForm(author, signer, projectId) {
  const time = new Date().toISOString();
  const id = await syncChange(author, 'safetyForm', {
    kind: 'startupMeeting',
    projectId,
    date: '2026-05-04',
    createdAt: time,
    steps: [],
    findings: [],
    agenda: [],
    participantIds: [signer.userId],
    status: 'draft',
  });
  const key = await signer.workspace.media.addSignature(
    await readFile(`${__dirname}/../../seed/media/signature.png`, 'base64'),
  );
  await syncChange(signer, 'safetyFormSignature', {
    safetyFormId: id,
    userId: signer.userId,
    signedAt: time,
    key,
  });
  return syncChange(author, 'safetyForm', {id, status: 'final'});
}

async function workAfterBackup({admin, supervisor, worker}, ids) {
  const newUser = await admin.workspace.api.sendRequest('POST', '/users', {
    body: {name: 'nora', role: 'worker', email: getEmail('nora')},
  });
  ids.newUser = newUser.id;
  await admin.syncFully();
  ids.newProject = await syncChange(supervisor, 'project', {
    number: '2',
    name: 'Bridge',
    status: 'active',
  });
  ids.approvedEntry = await addEntry(
    worker,
    ids.newProject,
    '2026-05-07',
    'submitted',
  );
  ids.reapprovedEntry = await addEntry(
    worker,
    ids.newProject,
    '2026-05-08',
    'submitted',
  );
  await approveEntry(supervisor, ids.approvedEntry);
  await approveEntry(supervisor, ids.reapprovedEntry);
  await syncChange(admin, 'payrollExport', {
    ...EXPORTED_PERIOD,
    exportedAt: new Date().toISOString(),
  });
  await syncChange(worker, 'timeEntry', {id: ids.editedEntry, note: 'Edited'});
  await syncChange(worker, 'timeEntry', {
    id: ids.correctedEntry,
    note: 'Older',
  });
  await syncChange(
    worker,
    'timeEntry',
    {id: ids.deletedEntry},
    {isDelete: true},
  );
  ids.deviation = await syncChange(worker, 'deviation', {
    type: 'hazard',
    title: 'Loose guard rail',
    occurredAt: new Date().toISOString(),
    photoKeys: [await worker.workspace.media.addPickedFile(PICKED_PHOTO)],
  });
  await syncChange(supervisor, 'deviation', {
    id: ids.deviation,
    status: 'closed',
    correctiveAction: 'Fastened',
  });
  ids.finalForm = await addFinalForm(worker, supervisor, ids.newProject);
}

/** Each attempt to sync crashes one storage boundary later than the one before, until one completes. */
async function syncWithCrashes(phone) {
  for (let boundaryCount = 1; ; boundaryCount++) {
    phone.storageFaults.scheduleFault('crash', boundaryCount);
    const outcome = await phone.runOperation(() => phone.syncFully());
    phone.storageFaults.clearFaults();
    if (outcome !== 'crashed') {
      return;
    }
    await phone.restartApp();
  }
}

/**
 * Three phones work before and after a backup, and recover from its restore. The field worker's
 * phone syncs first, so it lacks the supervisor's project and signature.
 *
 * @param {import('../TestServer').TestServer} server
 */
export async function runRestoreScenario(server) {
  const {projectId} = await createFirm(server);
  const sendRequest = request => server.sendRequest(request);
  const [admin, supervisor, worker] = await Promise.all(
    ['ingrid', 'ola', 'kari'].map(async name =>
      SimulatedPhone.signIn({
        name,
        login: await logIn(server, name),
        sendRequest,
      }),
    ),
  );
  const phones = {admin, supervisor, worker};
  const ids = {
    editedEntry: await addEntry(worker, projectId, '2026-05-04'),
    correctedEntry: await addEntry(worker, projectId, '2026-05-05'),
    deletedEntry: await addEntry(worker, projectId, '2026-05-06'),
  };
  const backupDirectory = await createBackup(server);
  await workAfterBackup(phones, ids);
  await worker.workspace.api.refreshTokens();

  await restoreBackup(server, backupDirectory);

  const refreshError = await worker.workspace.api
    .refreshTokens()
    .catch(error => error);
  await worker.workspace.api.storeTokens(await logIn(server, 'kari'));
  await syncChange(admin, 'timeEntry', {id: ids.correctedEntry, note: 'Newer'});
  for (const phone of [worker, supervisor, worker, supervisor, worker, admin]) {
    await syncWithCrashes(phone);
  }
  await approveEntry(supervisor, ids.reapprovedEntry);
  return {phones, ids, refreshError};
}
