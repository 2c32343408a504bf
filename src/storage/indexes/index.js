import {certificateIndexes} from './certificates';
import {checklistIndexes} from './checklists';
import {chemicalIndexes} from './chemicals';
import {coreIndexes} from './core';
import {deviationIndexes} from './deviations';
import {machineIndexes} from './machines';
import {payrollIndexes} from './payroll';
import {safetyFormIndexes} from './safetyForms';
import {siteIndexes} from './sites';
import {tripIndexes} from './trips';

/**
 * The values by which an entity's records are filtered and ordered. They are stored with each row,
 * so changing a released entity's index needs a migration.
 *
 * @typedef {object} RecordIndex
 * @property {string} [sortKey] A date, a `toIsoString` instant or a `toSortKey` name.
 * @property {string} [userId]
 * @property {string} [projectId]
 * @property {string} [parentId] The record that this one belongs to, such as a machine or site.
 * @property {string} [sourceId] The record that this one was created from.
 * @property {string} [assigneeId]
 * @property {string} [status]
 * @property {string} [kind]
 * @property {number} [amount] A value that `summarizeRecords` aggregates.
 * @property {string} [searchText] Made by `toSearchText`.
 * @property {string} [offlineKey] A media file that is downloaded with the record and never evicted.
 */

/** @type {Record<string, (record: object) => RecordIndex>} */
const INDEXES = {
  ...certificateIndexes,
  ...checklistIndexes,
  ...chemicalIndexes,
  ...coreIndexes,
  ...deviationIndexes,
  ...machineIndexes,
  ...payrollIndexes,
  ...safetyFormIndexes,
  ...siteIndexes,
  ...tripIndexes,
};

/**
 * An entity that only a newer server knows is stored without an index. So is a record whose
 * index function throws, since it would otherwise fail its page on every pull.
 */
export function getRecordIndex(entity, record) {
  try {
    return INDEXES[entity]?.(record) ?? {};
  } catch (error) {
    console.warn(`Cannot index ${entity} ${record.id}`, error);
    return {};
  }
}
