import {isContentError} from '@sync/requestErrors';
import {defineLocalQuery} from '../queries';
import {listAssignedDeviations} from './deviationReads';

const MAX_DOWNLOAD_COUNT = 50;

/** Its data is the photo keys of the user's assigned deviations, the earliest due first. */
export const useAssignedPhotoKeysQuery = defineLocalQuery(
  'assignedPhotoKeys',
  ['deviation'],
  async ({reader, userId}) =>
    (await listAssignedDeviations(reader, userId))
      .flatMap(deviation => deviation.photoKeys)
      .slice(0, MAX_DOWNLOAD_COUNT),
);

/** It stops without an error if the connection fails, since a photo also loads when it is shown. */
export const prefetchPhotos =
  keys =>
  async (_dispatch, _getState, {workspace: {downloader}}) => {
    for (const key of keys) {
      try {
        await downloader.loadFile(key);
      } catch (error) {
        if (!isContentError(error)) {
          return;
        }
      }
    }
  };
