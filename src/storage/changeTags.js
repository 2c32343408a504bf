import {listDistinct} from '@utils/collections';
import {getDisplayedRecord} from './recordRows';

// A deletion does not say whose entry it was.
const UNKNOWN_OWNER = 'unknown';

function getEntryTag(userId) {
  return `timeEntry/${userId}`;
}

/** Returns what a query of one user's time entries depends on, so that colleagues' hours do not rerun it. */
export function listEntryTags(userId) {
  return [userId, UNKNOWN_OWNER].map(getEntryTag);
}

/**
 * Returns the entities of `rows`, and a tag for each owner of their time entries.
 *
 * @param {import('./recordRows').RowContent[]} rows
 */
export function listChangeTags(rows) {
  const ownerIds = rows
    .filter(({entity}) => entity === 'timeEntry')
    .map(row => getDisplayedRecord(row)?.userId ?? UNKNOWN_OWNER);
  return [
    ...listDistinct(rows.map(({entity}) => entity)),
    ...listDistinct(ownerIds).map(getEntryTag),
  ];
}
