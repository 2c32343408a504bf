import {createUnexpectedResponseError} from '@api/request';
import {serializeError} from '@domain/AppError';
import {toIsoString} from '@domain/calendar';
import {applyPushResults} from './pushResults';
import {listStrings} from './references';
import {isContentError} from './requestErrors';

const BATCH_SIZE = 100;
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

function toPushItem({id, entity, op, modifiedAt, baseVersion, payload}) {
  return {id, entity, op, modifiedAt, baseVersion, payload};
}

async function sendItems({api, deviceId, services}, items) {
  const response = await api.sendRequest('POST', '/sync/push', {
    body: {
      deviceId,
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
 */
export async function pushOutbox(workspace) {
  let batchSize = BATCH_SIZE;
  let items;
  while ((items = listSendableItems(workspace).slice(0, batchSize)).length) {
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
}
