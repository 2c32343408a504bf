import {getBankMinutes, getEntryDate} from '@domain/time/entries';
import {calculateOvertime} from '@domain/time/overtime';
import {listDistinct, sortBy, sumBy} from '@utils/collections';
import {listStoredEntries} from './entryReads';

function listUnsyncedPayloads(outbox, entity, userId) {
  return outbox
    .listItems()
    .filter(item => item.entity === entity && item.payload.userId === userId)
    .map(item => item.payload);
}

async function listServerRecords(reader, entity, records) {
  const serverRecords = await Promise.all(
    listDistinct(records.map(({id}) => id)).map(id =>
      reader.getServerRecord(entity, id),
    ),
  );
  return serverRecords.filter(Boolean);
}

/**
 * Returns the entries of the days on which unsynced changes add, move or remove one: as the
 * server has them, as stored, and with the overtime that the server will give them.
 */
async function readUnsyncedDays({reader, outbox}, userId) {
  const payloads = listUnsyncedPayloads(outbox, 'timeEntry', userId);
  const replaced = await listServerRecords(reader, 'timeEntry', payloads);
  const entriesByDay = await Promise.all(
    listDistinct([...payloads, ...replaced].map(getEntryDate)).map(firstDate =>
      listStoredEntries(reader, {userId, firstDate}),
    ),
  );
  const stored = entriesByDay.flat();
  const user = await reader.getRecord('user', userId);
  return {
    synced: await listServerRecords(reader, 'timeEntry', [
      ...payloads,
      ...stored,
    ]),
    stored,
    recalculated: calculateOvertime(stored, user),
  };
}

/** The phone has all of the user's own entries, so it derives the balance. */
async function getOwnBalance({reader, userId}, {stored, recalculated}) {
  const [entries, adjustments] = await Promise.all([
    reader.summarizeRecords({entity: 'timeEntry', userId}),
    reader.summarizeRecords({entity: 'timeBankAdjustment', userId}),
  ]);
  return (
    entries.totalAmount +
    adjustments.totalAmount +
    sumBy(recalculated, getBankMinutes) -
    sumBy(stored, getBankMinutes)
  );
}

/** The phone lacks a colleague's old entries, so it adds unsynced changes to the server's balance. */
async function getColleagueBalance(
  {reader, outbox},
  userId,
  {synced, recalculated},
) {
  const entity = 'timeBankAdjustment';
  const [bank, adjustments] = await Promise.all([
    reader.getRecord('timeBank', userId),
    reader.summarizeRecords({
      entity,
      id: listUnsyncedPayloads(outbox, entity, userId).map(({id}) => id),
    }),
  ]);
  return (
    (bank?.balanceMin ?? 0) +
    adjustments.totalAmount +
    sumBy(recalculated, getBankMinutes) -
    sumBy(synced, getBankMinutes)
  );
}

/** Returns a time bank balance in minutes, with unsynced changes included. */
export async function getBankBalance(workspace, userId) {
  const unsyncedDays = await readUnsyncedDays(workspace, userId);
  return userId === workspace.userId
    ? getOwnBalance(workspace, unsyncedDays)
    : getColleagueBalance(workspace, userId, unsyncedDays);
}

/** @returns {Promise<{id: string, kind: string, date: string, amountMin: number, reason?: string}[]>} Newest first. */
export async function listBankLines(workspace, {userId, limit}) {
  const {recalculated} = await readUnsyncedDays(workspace, userId);
  const [entries, adjustments] = await Promise.all(
    ['timeEntry', 'timeBankAdjustment'].map(entity =>
      workspace.reader.listRecords({
        entity,
        userId,
        hasAmount: true,
        isDescending: true,
        limit: limit + recalculated.length,
      }),
    ),
  );
  const entriesById = new Map(
    [...entries, ...recalculated].map(entry => [entry.id, entry]),
  );
  const entryLines = [...entriesById.values()].map(entry => ({
    id: entry.id,
    kind: entry.kind === 'timeOff' ? 'timeOff' : 'overtime',
    date: getEntryDate(entry),
    amountMin: getBankMinutes(entry),
    syncState: entry.syncState,
  }));
  const lines = [...adjustments, ...entryLines].filter(
    line => line.amountMin !== 0,
  );
  return sortBy(lines, line => -Date.parse(line.date)).slice(0, limit);
}
