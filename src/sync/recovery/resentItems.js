import {createId} from '@utils/ids';
import {ENTITY_RULES, isOwnRecord} from './entityRules';

/**
 * The part of an outbox item that only work sent back after a restore has.
 *
 * @typedef {object} Resend
 * @property {string[]} ignoredFields The fields that do not count when the item is compared with a server copy.
 * @property {boolean} [isTimeEstimated] Set if the change was made elsewhere, so that `modifiedAt`
 *   is only the time of this phone's last pull.
 * @property {boolean} [isPlaceholder] Set if the item creates a record only for the next item to delete.
 */

/**
 * @typedef {object} Restore
 * @property {object} user
 * @property {{after: number, before: number}[]} lostVersions
 * @property {{entity: string, record: object}[]} lostCopies The server copies with a lost version, in version order.
 * @property {import('@storage/acceptedWrites').AcceptedWrite[]} writes
 * @property {string} lastSyncedAt
 */

function findLostInterval({lostVersions}, version) {
  return lostVersions.find(
    ({after, before}) => after < version && version < before,
  );
}

/** The item is based on the whole backup, so it is concurrent only with writes made after the restore. */
function createItem(restore, entity, record, modifiedAt) {
  const {derivedFields = [], getAdjustment} = ENTITY_RULES[entity];
  const {fields, ignoredFields = []} =
    getAdjustment?.(record, restore.user) ?? {};
  return {
    id: createId(),
    entity,
    op: 'update',
    payload: {...record, ...fields},
    modifiedAt: modifiedAt ?? restore.lastSyncedAt,
    baseVersion:
      findLostInterval(restore, record.version)?.after ?? record.version,
    attempts: 0,
    resend: {
      ignoredFields: ['version', ...derivedFields, ...ignoredFields],
      isTimeEstimated: !modifiedAt,
    },
  };
}

/**
 * The server leaves no tombstone for a record that it lacks, so a placeholder creates it first.
 * The tombstone satisfies references, and supersedes the copy of a phone that missed the delete.
 */
function listDeleteItems(restore, {entity, deletedRecord, modifiedAt}) {
  const item = createItem(restore, entity, deletedRecord, modifiedAt);
  const {payload, resend} = item;
  const placeholder = {
    ...item,
    id: createId(),
    payload:
      payload.status === 'submitted' ? {...payload, status: 'draft'} : payload,
    resend: {...resend, isPlaceholder: true},
  };
  return [placeholder, {...item, op: 'delete'}];
}

function createFinalizingItem({payload, resend, ...draftItem}) {
  const ignoredFields = resend.ignoredFields.filter(name => name !== 'status');
  return {
    ...draftItem,
    id: createId(),
    payload: {...payload, status: 'final'},
    resend: {...resend, ignoredFields},
  };
}

/**
 * Returns the outbox items that send back the user's own records, and this phone's edits and
 * deletes, in an order that satisfies references.
 *
 * @param {Restore} restore
 */
export function listResentItems(restore) {
  const {user, lostCopies, writes} = restore;
  const timesById = new Map(
    writes
      .filter(write => findLostInterval(restore, write.version))
      .map(write => [write.id, write.modifiedAt]),
  );
  const items = Object.keys(ENTITY_RULES).flatMap(entity => [
    ...writes
      .filter(write => write.entity === entity && write.deletedRecord)
      .flatMap(write => listDeleteItems(restore, write)),
    ...lostCopies
      .filter(copy => copy.entity === entity)
      .map(copy => copy.record)
      .filter(
        record => timesById.has(record.id) || isOwnRecord(entity, record, user),
      )
      .map(record =>
        createItem(restore, entity, record, timesById.get(record.id)),
      ),
  ]);
  const finalizingItems = items
    .filter(({op, resend}) => op === 'update' && !resend.isPlaceholder)
    .filter(({payload}) => payload.finalizedById === user.id)
    .map(createFinalizingItem);
  return [...items, ...finalizingItems];
}
