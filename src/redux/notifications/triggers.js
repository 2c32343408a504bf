import {getIsoWeek} from '@domain/calendar';
import {isIncident} from '@domain/deviations/deviation';
import {getEntryDate} from '@domain/time/entries';
import {groupBy} from '@utils/collections';
import {listAssignedDeviations} from '../deviations/deviationReads';
import {listFormsAwaitingSignature} from '../safetyForms/formReads';

const MAX_REJECTED_COUNT = 200;

function isUnsynced(record) {
  return record.syncState !== 'synced';
}

function listRejectedRecords({reader, userId}, entity) {
  return reader.listRecords({
    entity,
    userId,
    status: 'rejected',
    isDescending: true,
    limit: MAX_REJECTED_COUNT,
  });
}

async function listDeviationTriggers({reader, userId}) {
  const deviations = await listAssignedDeviations(reader, userId);
  return deviations.map(deviation => ({
    kind: 'deviationAssigned',
    entity: 'deviation',
    recordId: deviation.id,
    values: {number: deviation.number},
    // A notification can be read on a locked phone.
    body: isIncident(deviation) ? '' : deviation.title,
    isOwnAction: isUnsynced(deviation) || deviation.assignedById === userId,
  }));
}

/** The author is notified only when a colleague's edit has made their signature outdated. */
async function listSjaTriggers({reader, userId}) {
  const forms = await listFormsAwaitingSignature(reader, userId);
  const signatures = await reader.listRecords({
    entity: 'safetyFormSignature',
    parentId: forms.map(form => form.id),
  });
  const signedFormIds = signatures
    .filter(signature => signature.userId === userId)
    .map(signature => signature.safetyFormId);
  return forms
    .filter(form => form.kind === 'sja')
    .map(form => ({
      kind: 'sjaToSign',
      entity: 'safetyForm',
      recordId: form.id,
      body: form.title,
      isOwnAction:
        isUnsynced(form) ||
        (form.userId === userId && !signedFormIds.includes(form.id)),
    }));
}

async function listWeekTriggers(workspace) {
  const entriesByMonday = groupBy(
    await listRejectedRecords(workspace, 'timeEntry'),
    entry => getIsoWeek(getEntryDate(entry)).firstDate,
  );
  return [...entriesByMonday].map(([monday, entries]) => ({
    kind: 'weekRejected',
    recordId: monday,
    values: {number: getIsoWeek(monday).number},
    body: entries[0].rejectReason,
    isOwnAction: entries.some(isUnsynced),
  }));
}

async function listTripTriggers(workspace) {
  const trips = await listRejectedRecords(workspace, 'trip');
  return trips.map(trip => ({
    kind: 'tripRejected',
    entity: 'trip',
    recordId: trip.id,
    values: {from: trip.from, to: trip.to},
    body: trip.rejectReason,
    isOwnAction: isUnsynced(trip),
  }));
}

/**
 * @param {import('@sync/Workspace').Workspace} workspace
 * @returns {Promise<import('@domain/notifications/inbox').Trigger[]>}
 */
export async function listTriggers(workspace) {
  const triggersByKind = await Promise.all([
    listDeviationTriggers(workspace),
    listSjaTriggers(workspace),
    listWeekTriggers(workspace),
    listTripTriggers(workspace),
  ]);
  return triggersByKind.flat();
}
