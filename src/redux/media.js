import {defineLocalQuery, defineRemoteQuery} from './queries';

/** Takes a media key. Its data is the URI of the file, which is downloaded if necessary. */
export const useMediaUriQuery = defineRemoteQuery(
  'mediaUri',
  async ({downloader, services}, key) =>
    services.files.getUri(await downloader.loadFile(key)),
);

/** Takes a media key. Its data says whether the file is on the phone. */
export const useHasMediaQuery = defineLocalQuery(
  'hasMedia',
  ['media'],
  ({media}, key) => media.hasFile(key),
);

/**
 * Stores a file on the phone and resolves to its key. It is uploaded once a saved record holds the key.
 *
 * @param {import('../services').PickedFile} file
 */
export const addPickedFile =
  file =>
  (_dispatch, _getState, {workspace}) =>
    workspace.media.addPickedFile(file);

export const addSignature =
  pngBase64 =>
  (_dispatch, _getState, {workspace}) =>
    workspace.media.addSignature(pngBase64);
