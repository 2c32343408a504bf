import {addDays, getInstantRange} from '@domain/calendar';
import {getBankMinutes, getEntryDate} from '@domain/time/entries';
import {calculateOvertime} from '@domain/time/overtime';
import {listDistinct, sumBy} from '@utils/collections';

function listStoredEntries(reader, {userId, firstDate, lastDate}) {
  return reader.listRecords({
    entity: 'timeEntry',
    userId,
    ...getInstantRange(firstDate, lastDate),
  });
}

/** Returns a user's entries in order of start, with overtime that includes unsynced changes. */
export async function listEntries({reader}, {userId, firstDate, lastDate}) {
  return calculateOvertime(
    await listStoredEntries(reader, {userId, firstDate, lastDate}),
    await reader.getRecord('user', userId),
  );
}

/** Returns the entries that an entry starting on `date` can overlap. */
export function listAdjacentEntries({reader}, userId, date) {
  return listStoredEntries(reader, {
    userId,
    firstDate: addDays(date, -2),
    lastDate: addDays(date, 2),
  });
}

export function findRunningEntry({reader, userId}) {
  return reader.findRecord({
    entity: 'timeEntry',
    userId,
    status: 'running',
    isDescending: true,
  });
}

/** Returns the dates on which unsynced changes add, move or remove an entry of the user. */
async function listUnsyncedDates({reader, outbox}, userId) {
  const entries = outbox
    .listItems()
    .filter(({entity}) => entity === 'timeEntry')
    .map(({payload}) => payload)
    .filter(entry => entry.userId === userId);
  const serverEntries = await Promise.all(
    entries.map(({id}) => reader.getServerRecord('timeEntry', id)),
  );
  return listDistinct(
    [...entries, ...serverEntries.filter(Boolean)].map(getEntryDate),
  );
}

/**
 * Returns the entries of the days with unsynced changes, both as stored and with the overtime
 * that the server will give them.
 */
export async function readUnsyncedDays(workspace, userId) {
  const {reader} = workspace;
  const dates = await listUnsyncedDates(workspace, userId);
  const entriesByDay = await Promise.all(
    dates.map(firstDate => listStoredEntries(reader, {userId, firstDate})),
  );
  const stored = entriesByDay.flat();
  const user = await reader.getRecord('user', userId);
  return {stored, recalculated: calculateOvertime(stored, user)};
}

/**
 * Returns a time bank balance. The user's own is derived on the phone, so that it includes
 * unsynced work. A colleague's is the server's, since the phone lacks their old entries.
 */
export async function getBankBalance(workspace, userId) {
  const {reader} = workspace;
  if (userId !== workspace.userId) {
    return (await reader.getRecord('timeBank', userId))?.balanceMin ?? 0;
  }
  const [entries, adjustments, {stored, recalculated}] = await Promise.all([
    reader.summarizeRecords({entity: 'timeEntry', userId}),
    reader.summarizeRecords({entity: 'timeBankAdjustment', userId}),
    readUnsyncedDays(workspace, userId),
  ]);
  const correctionMin =
    sumBy(recalculated, getBankMinutes) - sumBy(stored, getBankMinutes);
  return entries.totalAmount + adjustments.totalAmount + correctionMin;
}
