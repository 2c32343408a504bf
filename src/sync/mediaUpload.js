import {createUnexpectedResponseError} from '@api/request';
import {AppError, serializeError} from '@domain/AppError';
import {listDistinct} from '@utils/collections';
import {applyPushResults} from './pushResults';
import {listStrings} from './references';
import {isAccessError, isContentError} from './requestErrors';

/** Uploads one file. `position` is the `{number, total}` that the sync status shows. */
export async function uploadMediaFile(
  {api, events, media, services: {files}},
  key,
  position,
) {
  const path = media.getPath(key);
  if (!(await files.getSize(path))) {
    throw new AppError('unknown_media', `the file of media ${key} is missing`, {
      status: 404,
    });
  }
  const reportProgress = fraction =>
    events.emit('statusChanged', {upload: {...position, fraction}});
  reportProgress(0);
  const response = await api
    .uploadFile({
      method: 'PUT',
      urlPath: `/media/${key}`,
      uri: await files.getUri(path),
      onProgress: reportProgress,
    })
    .catch(error => {
      // After a restore, another user's phone can have uploaded its copy first.
      if (error.code !== 'duplicate') {
        throw error;
      }
      return {key};
    })
    .finally(() => events.emit('statusChanged', {upload: null}));
  if (response?.key !== key) {
    throw createUnexpectedResponseError(200);
  }
  await media.markUploaded(key);
  events.emit('mediaUploaded');
}

function failItems(workspace, key, error) {
  const results = workspace.outbox
    .listPendingItems()
    .filter(item => listStrings(item.payload).includes(key))
    .map(({id}) => ({id, status: error.status, error: serializeError(error)}));
  return applyPushResults(workspace, results);
}

/**
 * Uploads the files that pending items wait for. A refused file fails its items, and a file
 * that cannot be sent now does not hold back the others.
 *
 * @param {import('./Workspace').Workspace} workspace
 */
export async function uploadPendingMedia(workspace) {
  const keys = listDistinct(
    listStrings(workspace.outbox.listPendingItems()),
  ).filter(value => workspace.media.unsentKeys.has(value));
  let transientError;
  for (const [index, key] of keys.entries()) {
    try {
      await uploadMediaFile(workspace, key, {
        number: index + 1,
        total: keys.length,
      });
    } catch (error) {
      if (isAccessError(error)) {
        throw error;
      }
      if (isContentError(error)) {
        await failItems(workspace, key, error);
      } else {
        transientError = error;
      }
    }
  }
  if (transientError) {
    throw transientError;
  }
}
