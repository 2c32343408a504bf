import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '@domain/AppError';
import {MAX_PHOTO_EDGE_PX} from '@domain/media';

// A quality below 1 makes the library re-encode every format but PNG and GIF as JPEG, HEIC included.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  quality: 0.8,
};
const PRESERVED_MIME_TYPES = ['image/png', 'image/gif'];

const DOCUMENT_TYPES = {
  pdf: [types.pdf],
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
};

function listPickedPhotos({assets = [], errorCode, errorMessage}) {
  if (errorCode) {
    throw new AppError(
      'picker_failed',
      `the image picker failed with ${errorCode}: ${errorMessage}`,
    );
  }
  return assets.map(({uri, fileName, type, fileSize}) => ({
    uri,
    name: fileName,
    mimeType: PRESERVED_MIME_TYPES.includes(type) ? type : 'image/jpeg',
    sizeBytes: fileSize,
  }));
}

/** Access to the picked URI is temporary, so the file is copied into the app's cache. */
async function pickAndCopyDocument(kind) {
  const [{uri, name, type, size}] = await pick({type: DOCUMENT_TYPES[kind]});
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  return {uri: copy.localUri, name, mimeType: type, sizeBytes: size};
}

/** @type {import('../services').Pickers} */
export const pickers = {
  takePhoto: async () => listPickedPhotos(await launchCamera(PHOTO_OPTIONS)),
  choosePhotos: async maxCount =>
    listPickedPhotos(
      await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: maxCount}),
    ),
  chooseDocument: kind =>
    pickAndCopyDocument(kind).catch(error => {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw new AppError(
        'picker_failed',
        `the document picker failed: ${error.message}`,
      );
    }),
};
