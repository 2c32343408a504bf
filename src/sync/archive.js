import {addDays} from '@domain/calendar';
import {readServerCopy} from '@storage/recordRows';

const MAX_PERIOD_DAY_COUNT = 366;

/** A pull can store a later version while the request is in flight. */
function storeNewerRecords({database, writer}, entity, records) {
  return writer.runExclusive(async () => {
    const storedCopies = await Promise.all(
      records.map(({id}) => readServerCopy(database, entity, id)),
    );
    await writer.writeRows(
      records
        .filter(
          ({version}, index) =>
            version > (storedCopies[index].record?.version ?? 0),
        )
        .map(record => ({entity, id: record.id, record})),
    );
  });
}

/**
 * Stores the records of a period that a first pull leaves out. Later pulls keep them current.
 *
 * @param {import('./Workspace').Workspace} workspace
 * @param {{entity: string, userId?: string, firstDate: string, lastDate: string}} period
 *   Nothing is fetched if `lastDate` is before `firstDate`.
 */
export async function fetchArchivedRecords(workspace, period) {
  workspace.evictor.suspendEviction();
  const {entity, userId, firstDate, lastDate} = period;
  let from = firstDate;
  while (from <= lastDate) {
    const [to] = [addDays(from, MAX_PERIOD_DAY_COUNT - 1), lastDate].sort();
    const {records} = await workspace.api.sendRequest(
      'GET',
      '/records/{entity}',
      {params: {path: {entity}, query: {from, to, userId}}},
    );
    await storeNewerRecords(workspace, entity, records);
    from = addDays(to, 1);
  }
}
