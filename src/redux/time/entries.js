import {getOsloDate} from '@domain/calendar';
import {findEntryError} from '@domain/time/entries';
import {calculateOvertime} from '@domain/time/overtime';
import {listAdjacentEntries} from './entryReads';

/**
 * Validates entries of one user against each other and the stored ones, and returns the changes
 * that save them with their date and overtime.
 *
 * @param {import('@sync/Workspace').Workspace} workspace
 * @param {import('@domain/time/entries').TimeEntry[]} entries
 * @returns {Promise<import('@storage/RecordWriter').Change[]>}
 */
export function buildEntryChanges(workspace, entries) {
  const datedEntries = entries.map(entry => ({
    ...entry,
    date: getOsloDate(entry.start),
  }));
  const ids = new Set(entries.map(entry => entry.id));
  return Promise.all(
    datedEntries.map(async entry => {
      const {userId, date} = entry;
      const stored = await listAdjacentEntries(workspace, userId, date);
      const merged = [
        ...stored.filter(({id}) => !ids.has(id)),
        ...datedEntries,
      ];
      const error = findEntryError(entry, merged);
      if (error) {
        throw error;
      }
      const record = calculateOvertime(
        merged.filter(other => other.date === date),
        await workspace.reader.getRecord('user', userId),
      ).find(({id}) => id === entry.id);
      return {entity: 'timeEntry', record};
    }),
  );
}

/** Saves entries of one user, or rejects with the `AppError` of the first rule that one breaks. */
export const saveEntries =
  entries =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(() => buildEntryChanges(workspace, entries));
