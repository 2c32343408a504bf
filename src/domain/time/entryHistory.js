import {toEntryFormValues} from './entryForm';

const COMPARED_FIELDS = [
  'kind',
  'date',
  'start',
  'end',
  'breakMin',
  'projectId',
  'jobId',
  'note',
];

/**
 * @typedef {object} EntryEvent
 * @property {string} id
 * @property {'clockedIn' | 'clockedOut' | 'added' | 'edited' | 'submitted' | 'approved' | 'rejected' | 'corrected' | 'deleted'} action
 * @property {string} userId Who did it.
 * @property {string} modifiedAt
 * @property {boolean} superseded Set if a later write had already been stored.
 * @property {import('./entries').TimeEntry} record
 * @property {{field: string, before: string, after: string}[]} changes Values as the form holds them.
 */

function getAction({op, record: {status}}, previous) {
  if (op === 'delete') {
    return 'deleted';
  }
  if (status === previous?.status) {
    return status === 'approved' ? 'corrected' : 'edited';
  }
  if (status === 'running') {
    return 'clockedIn';
  }
  if (!previous) {
    return 'added';
  }
  if (status === 'draft') {
    return previous.status === 'running' ? 'clockedOut' : 'rejected';
  }
  return status;
}

function listChanges(previous, record) {
  const [before, after] = [previous, record].map(toEntryFormValues);
  return COMPARED_FIELDS.filter(field => before[field] !== after[field]).map(
    field => ({field, before: before[field], after: after[field]}),
  );
}

/**
 * Converts an entry's revisions, oldest first, to events, newest first. It leaves out a write
 * that changed nothing but the position or the start of a break.
 *
 * @returns {EntryEvent[]}
 */
export function listEntryEvents(revisions) {
  const events = [];
  let previous;
  for (const [index, revision] of revisions.entries()) {
    const action = getAction(revision, previous);
    const changes = previous ? listChanges(previous, revision.record) : [];
    if (changes.length > 0 || !['edited', 'corrected'].includes(action)) {
      events.unshift({...revision, id: String(index), action, changes});
    }
    if (!revision.superseded) {
      previous = revision.record;
    }
  }
  return events;
}
