import {toByteArray} from 'base64-js';
import {openFakeDatabase} from './database';
import {createFakeFileService} from './files';
import {openFakeKeyValueStore} from './keyValueStore';
import {createFakePushService} from './push';

const PERMISSION_STATE_NAMES = {
  camera: 'isCameraAllowed',
  location: 'isLocationAllowed',
};

/**
 * Returns every service but the pickers and native components, which only the preview has.
 *
 * @param {object} options
 * @param {ReturnType<import('./deviceState').createDeviceState>} options.device
 * @param {ReturnType<import('./memoryDisk').createMemoryDisk>} options.disk
 * @param {import('sql.js').SqlJsStatic} options.sqlJs
 * @param {string} options.apiUrl
 * @param {(request: Request) => Promise<Response>} options.fetch Used while the device is online.
 * @param {() => number} [options.now]
 * @returns {import('../../src/services').Services}
 */
export function createFakeServices({
  device,
  disk,
  sqlJs,
  apiUrl,
  fetch,
  now = Date.now,
}) {
  const clock = {now: () => now() + device.getState().clockOffsetMs};
  const isGranted = async name =>
    device.getState()[PERMISSION_STATE_NAMES[name]];
  const fetchIfOnline = async request => {
    if (!device.getState().isOnline) {
      throw new TypeError('Network request failed');
    }
    return fetch(request);
  };
  const files = createFakeFileService({disk, device, fetch: fetchIfOnline});
  const addSharedFile = async file => {
    device.setState({sharedFiles: [...device.getState().sharedFiles, file]});
    return true;
  };
  return {
    apiUrl,
    fetch: fetchIfOnline,
    openWebSocket: url => new WebSocket(url),
    clock,
    openDatabase: name => openFakeDatabase({sqlJs, disk, device}, name),
    openKeyValueStore: name => openFakeKeyValueStore({disk, device}, name),
    keychain: {
      readTokens: async userId =>
        (await disk.get(`keychain/${userId}`)) ?? null,
      writeTokens: (userId, tokens) => disk.set(`keychain/${userId}`, tokens),
      deleteTokens: userId => disk.del(`keychain/${userId}`),
    },
    network: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return device.subscribe('isOnline', listener);
      },
    },
    appState: {subscribe: listener => device.subscribe('isActive', listener)},
    hideLaunchScreen: async () => {},
    getLanguageCodes: () => ['en'],
    permissions: {
      isGranted,
      requestPermission: isGranted,
      openSettings: async () =>
        device.setState({isCameraAllowed: true, isLocationAllowed: true}),
    },
    location: {
      getPosition: async () =>
        device.getState().position ??
        Promise.reject(new Error('Location request timed out')),
    },
    push: createFakePushService({device, clock}),
    files,
    share: {
      shareText: addSharedFile,
      shareBytes: ({base64, ...file}) =>
        addSharedFile({
          ...file,
          text: new TextDecoder('utf-8', {ignoreBOM: true}).decode(
            toByteArray(base64),
          ),
        }),
      shareStoredFile: async ({path, ...file}) =>
        addSharedFile({...file, base64: await files.readBase64(path)}),
      sharePdf: ({fileName, html}) =>
        addSharedFile({
          fileName: `${fileName}.html`,
          mimeType: 'text/html',
          text: html,
        }),
    },
  };
}
