import {getReviewStatus} from '@domain/review';
import {hasRole} from '@domain/roles';

/**
 * How an entity's records are sent back after a restore.
 *
 * @typedef {object} EntityRule
 * @property {(record: object) => string | null | undefined} [getOwnerId] The user whose phones send
 *   the record back, by default its `userId`. Undefined means the administrators, and null nobody.
 * @property {boolean} [isSenderAuthor] Set if others may edit the record, but the server would
 *   make whoever creates it its author.
 * @property {string[]} [derivedFields] The fields that the server sets anew.
 * @property {(record: object, user: object) => {fields?: object, ignoredFields?: string[]}} [getAdjustment]
 *   The values that make the record one that `user` may write, and the fields that then do not count.
 */

/** A review is not sent back: the reviewer repeats it. */
function getReviewAdjustment(record) {
  if (getReviewStatus(record) === 'rejected') {
    return {ignoredFields: ['status']};
  }
  return record.status === 'approved' ? {fields: {status: 'submitted'}} : {};
}

/** A field worker sends back the report, and a supervisor's phone the handling. */
function getDeviationAdjustment({status, assigneeId}, user) {
  if (hasRole(user, 'supervisor')) {
    return {};
  }
  const ignoredFields = ['correctiveAction', 'dueOn'];
  return status === 'inProgress' && assigneeId === user.id
    ? {ignoredFields}
    : {fields: {status: 'open'}, ignoredFields: [...ignoredFields, 'status']};
}

/** A form can be finalized only after its signatures, which are sent as records of their own. */
function getSafetyFormAdjustment() {
  return {fields: {status: 'draft', signatures: []}, ignoredFields: ['status']};
}

/** @type {Record<string, EntityRule>} Each entity precedes those that refer to it. */
export const ENTITY_RULES = {
  company: {},
  user: {derivedFields: ['previousContracts']},
  project: {},
  job: {},
  timeEntry: {
    derivedFields: ['overtimeMin', 'rejectReason'],
    getAdjustment: getReviewAdjustment,
  },
  timeBankAdjustment: {getOwnerId: () => undefined},
  rateTable: {},
  trip: {
    derivedFields: [
      'allowanceLines',
      'mileageNok',
      'perDiemNok',
      'rates',
      'rejectReason',
    ],
    getAdjustment: getReviewAdjustment,
  },
  wageType: {},
  payrollExport: {derivedFields: ['exportedAt', 'snapshot']},
  chemical: {},
  checklistTemplate: {},
  machine: {derivedFields: ['createdAt', 'hoursMeterAt']},
  certificate: {},
  checklistRun: {},
  maintenance: {derivedFields: ['createdAt']},
  safetyForm: {
    isSenderAuthor: true,
    derivedFields: [
      'createdAt',
      'finalizedAt',
      'finalizedById',
      'finalSignatureIds',
      'signatures',
    ],
    getAdjustment: getSafetyFormAdjustment,
  },
  safetyFormSignature: {
    getOwnerId: signature => signature.collectedById,
    derivedFields: ['signedAt', 'signerName'],
  },
  deviation: {
    isSenderAuthor: true,
    derivedFields: ['assignedById', 'closedAt', 'createdAt', 'number'],
    getAdjustment: getDeviationAdjustment,
  },
  deviationEvent: {
    getOwnerId: event => (event.kind === 'comment' ? event.userId : null),
    derivedFields: ['createdAt', 'isConfidential'],
  },
  site: {derivedFields: ['qrToken']},
  guest: {},
  checkIn: {
    getOwnerId: checkIn => checkIn.userId ?? checkIn.registeredById,
    derivedFields: ['method', 'registeredById'],
  },
  rollCall: {},
};

export function isOwnRecord(entity, record, user) {
  const {getOwnerId = ({userId}) => userId} = ENTITY_RULES[entity];
  const ownerId = getOwnerId(record);
  return ownerId === undefined ? hasRole(user, 'admin') : ownerId === user.id;
}
