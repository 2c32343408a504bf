import {getOsloDate} from '@domain/calendar';
import {deleteNotice, listNotices} from '@storage/notices';
import {mapLatestItems} from '@storage/Outbox';
import {readSyncValue} from '@storage/syncValues';
import {defineLocalQuery} from './queries';
import {selectSyncStatus} from './syncSlice';

/** Users count records, not writes, so each record is represented by its latest item. */
async function readSyncOverview({outbox, database}) {
  const items = [...mapLatestItems(outbox.listItems()).values()];
  return {
    pendingItems: items.filter(item => !item.lastError),
    failedItems: items.filter(item => item.lastError),
    notices: await listNotices(database),
    lastSyncedAt: await readSyncValue(database, 'lastSyncedAt'),
  };
}

export const useSyncOverviewQuery = defineLocalQuery(
  'syncOverview',
  ['sync'],
  readSyncOverview,
);

export const countUnsyncedRecords =
  () =>
  (_dispatch, _getState, {workspace}) =>
    mapLatestItems(workspace.outbox.listItems()).size;

/** Resolves to the error of the run, or null if it succeeded. */
export const syncNow =
  () =>
  async (_dispatch, getState, {workspace}) => {
    await workspace.requestSync();
    return selectSyncStatus(getState()).error;
  };

export const retryItem =
  item =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.retryItem(item.id);

export const discardItem =
  item =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.discardItem(item);

export const dismissNotice =
  notice =>
  async (_dispatch, _getState, {workspace}) => {
    await deleteNotice(workspace.database, notice.id);
    workspace.events.emit('changed', ['sync']);
  };

/** Saves the version that conflict resolution discarded, over the one that it kept. */
export const restoreLosingVersion =
  notice =>
  async (dispatch, _getState, {workspace}) => {
    const {entity, kind, ownRecord, otherRecord} = notice;
    await workspace.writer.saveChanges(async () => {
      const current = await workspace.reader.getRecord(entity, ownRecord.id);
      const losing = kind === 'superseded' ? ownRecord : otherRecord;
      const isDelete = kind === 'superseded' && notice.isOwnDelete;
      return [
        {entity, record: {...losing, version: current?.version}, isDelete},
      ];
    });
    await dispatch(dismissNotice(notice));
  };

export const shareUnsyncedItems =
  () =>
  (_dispatch, _getState, {workspace, services}) =>
    services.share.shareText({
      fileName: `feltvern-${getOsloDate(services.clock.now())}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(
        {userId: workspace.userId, items: workspace.outbox.listItems()},
        null,
        2,
      ),
    });
