import {getOsloDate} from '@domain/calendar';
import {getEvictionDate, getFirstRetainedDate} from '@domain/retention';
import {buildSyncValueStatement, readSyncValue} from './syncValues';

/** The status in which an old record of each entity needs no more work. */
const FINISHED_STATUSES = {
  timeEntry: 'approved',
  trip: 'approved',
  checkIn: 'closed',
};

// A save waits for at most one batch.
const BATCH_SIZE = 500;

// Each of these entities has a sort key that starts with its date. A guest's check-in has no user.
const SELECT_EXPIRED_IDS = `
  SELECT id FROM records INDEXED BY records_by_status
  WHERE entity = ? AND status = ? AND sort_key < ? AND user_id IS NOT ? AND sync_state = 'synced'
  LIMIT ${BATCH_SIZE}`;

/** Deletes other people's finished hours, trips and check-ins once they pass the retention period. */
export class RecordEvictor {
  /**
   * @param {import('../sync/Workspace').Workspace} workspace
   * @param {(period: {entity: string, firstDate: string, lastDate: string}) => Promise<void>} fetchPeriod
   */
  constructor(workspace, fetchPeriod) {
    this.workspace = workspace;
    this.fetchPeriod = fetchPeriod;
    this.isSuspended = false;
  }

  /** Stops eviction until the app starts again, so that an old period stays complete on screen. */
  suspendEviction() {
    this.isSuspended = true;
  }

  /** Call it after a completed pull. It does its work once a day. */
  async evictOldRecords() {
    const {database, services} = this.workspace;
    const today = getOsloDate(services.clock.now());
    const evictionDate = getEvictionDate(today);
    const previousDate = (await readSyncValue(database, 'evictionDate')) ?? '';
    if (previousDate > getFirstRetainedDate(today)) {
      await this.restorePeriod(evictionDate, previousDate);
    } else if (previousDate >= evictionDate || this.isSuspended) {
      return;
    }
    for (const entity of Object.keys(FINISHED_STATUSES)) {
      let deletedCount;
      do {
        deletedCount = await this.deleteBatch(entity, evictionDate);
      } while (deletedCount === BATCH_SIZE);
    }
    await database.executeBatch([
      buildSyncValueStatement('evictionDate', evictionDate),
    ]);
  }

  /** Fetches what was evicted while the phone's clock was ahead. No pull would deliver it again. */
  async restorePeriod(firstDate, lastDate) {
    for (const entity of Object.keys(FINISHED_STATUSES)) {
      await this.fetchPeriod({entity, firstDate, lastDate});
    }
  }

  deleteBatch(entity, evictionDate) {
    const {database, userId, writer} = this.workspace;
    return writer.runExclusive(async () => {
      const parameters = [
        entity,
        FINISHED_STATUSES[entity],
        evictionDate,
        userId,
      ];
      const rows = this.isSuspended
        ? []
        : await database.queryRows(SELECT_EXPIRED_IDS, parameters);
      if (rows.length > 0) {
        await writer.writeRows(
          rows.map(({id}) => ({entity, id, record: null})),
        );
      }
      return rows.length;
    });
  }
}
