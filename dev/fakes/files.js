import {fromByteArray, toByteArray} from 'base64-js';
import {getMimeType} from '@domain/media';
import {throwIfStorageFull} from './deviceState';

/** Every URI that the fakes hand out is a data URI. */
export function createDataUri(bytes, mimeType) {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}

function readDataUri(uri) {
  return toByteArray(uri.split(',')[1]);
}

/** @returns {import('../../src/services').FileService} */
export function createFakeFileService({disk, device, fetch}) {
  const readBytes = async path =>
    (await disk.get(`files/${path}`)) ??
    Promise.reject(new Error(`no file exists at ${path}`));
  const writeBytes = async (path, bytes) => {
    throwIfStorageFull(device);
    await disk.set(`files/${path}`, bytes);
  };
  return {
    getUri: async path =>
      createDataUri(await readBytes(path), getMimeType(path)),
    getSize: async path => (await disk.get(`files/${path}`))?.length ?? 0,
    readText: async path => new TextDecoder().decode(await readBytes(path)),
    readBase64: async path => fromByteArray(await readBytes(path)),
    writeBase64: (path, base64) => writeBytes(path, toByteArray(base64)),
    moveFile: (uri, path) => writeBytes(path, readDataUri(uri)),
    async deletePath(path) {
      const diskKeys = (await disk.keys()).filter(key =>
        key.startsWith(`files/${path}`),
      );
      await Promise.all(diskKeys.map(key => disk.del(key)));
    },
    // The fake share sheet and pickers write no files.
    async deleteCachedFiles() {},
    async uploadFile({method, url, headers, uri, signal, onProgress}) {
      const response = await fetch(
        new Request(url, {method, headers, signal, body: readDataUri(uri)}),
      );
      onProgress(1);
      return {status: response.status, text: await response.text()};
    },
    async downloadFile({url, headers, path, signal}) {
      const response = await fetch(new Request(url, {headers, signal}));
      await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      return {status: response.status, headers: response.headers};
    },
  };
}
