import {createUnexpectedResponseError} from '@api/request';
import {serializeError} from '@domain/AppError';
import {toIsoString} from '@domain/calendar';
import {readSyncValue} from '@storage/syncValues';
import {applyPushResults} from './pushResults';
import {listStrings} from './references';
import {isContentError} from './requestErrors';

const BATCH_SIZE = 100;
// At 50 kbit/s this many characters take half of the request's timeout.
const MAX_BATCH_LENGTH = 100_000;
const RESULT_STATUSES = [200, 403, 409, 422];

/** An item waits for its own files, and for a waiting item whose record it writes or refers to. */
function listSendableItems({outbox, media}) {
  const blockingValues = new Set(media.unsentKeys);
  const sendableItems = [];
  for (const item of outbox.listPendingItems()) {
    if (
      blockingValues.size > 0 &&
      listStrings(item.payload).some(value => blockingValues.has(value))
    ) {
      blockingValues.add(item.payload.id);
    } else {
      sendableItems.push(item);
    }
  }
  return sendableItems;
}

/** It holds the writer's lock, because a save in progress withdraws its items if it fails. */
function selectBatch(workspace, batchSize) {
  return workspace.writer.runExclusive(() => {
    let totalLength = 0;
    return listSendableItems(workspace)
      .slice(0, batchSize)
      .filter((item, index) => {
        totalLength += JSON.stringify(item.payload).length;
        return index === 0 || totalLength <= MAX_BATCH_LENGTH;
      });
  });
}

function toPushItem({id, entity, op, modifiedAt, baseVersion, payload}) {
  return {id, entity, op, modifiedAt, baseVersion, payload};
}

async function sendItems({api, database, deviceId, services}, items) {
  const response = await api.sendRequest('POST', '/sync/push', {
    body: {
      deviceId,
      since: (await readSyncValue(database, 'cursor')) ?? '',
      sentAt: toIsoString(services.clock.now()),
      items: items.map(toPushItem),
    },
  });
  const hasValidResult = (item, index) =>
    response?.results?.[index]?.id === item.id &&
    RESULT_STATUSES.includes(response.results[index].status);
  if (!items.every(hasValidResult)) {
    throw createUnexpectedResponseError(200);
  }
  return response.results;
}

/**
 * Sends the pending outbox items in order. If the server refuses a whole request,
 * the batch is halved until the item at fault fails alone.
 *
 * @param {import('./Workspace').Workspace} workspace
 * @returns {Promise<boolean>} Whether any item was sent.
 */
export async function pushOutbox(workspace) {
  let batchSize = BATCH_SIZE;
  let hasSentItems = false;
  let items;
  while ((items = await selectBatch(workspace, batchSize)).length > 0) {
    hasSentItems = true;
    try {
      await applyPushResults(workspace, await sendItems(workspace, items));
    } catch (error) {
      if (!isContentError(error)) {
        throw error;
      }
      if (items.length > 1) {
        batchSize = Math.ceil(items.length / 2);
      } else {
        await applyPushResults(workspace, [
          {id: items[0].id, status: error.status, error: serializeError(error)},
        ]);
        batchSize = BATCH_SIZE;
      }
    }
  }
  return hasSentItems;
}
