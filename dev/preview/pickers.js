import {MAX_PHOTO_EDGE_PX} from '@domain/media';
import {createDataUri} from '../fakes/files';
import {drawSitePhoto} from './drawSitePhoto';

const DOCUMENT_EXTENSIONS = {pdf: '.pdf', spreadsheet: '.csv,.xlsx,.xls,.txt'};

function openFileDialog(properties) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...properties,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function convertToPickedFile(blob, name) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return {
    uri: createDataUri(bytes, blob.type),
    name,
    mimeType: blob.type,
    sizeBytes: blob.size,
  };
}

async function encodePhoto(canvas) {
  return convertToPickedFile(
    await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8}),
    'photo.jpg',
  );
}

async function resizePhoto(file) {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return encodePhoto(canvas);
}

/**
 * The camera returns a drawing. The library and the document picker open the browser's file dialog.
 *
 * @type {import('../../src/services').Pickers}
 */
export const pickers = {
  takePhoto: async () => [await encodePhoto(drawSitePhoto())],
  async choosePhotos(maxCount) {
    const files = await openFileDialog({
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    return Promise.all(files.map(resizePhoto));
  },
  async chooseDocument(kind) {
    const [file] = await openFileDialog({accept: DOCUMENT_EXTENSIONS[kind]});
    return file ? convertToPickedFile(file, file.name) : null;
  },
};
