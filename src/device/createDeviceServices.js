import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';
import {getApiUrl} from './apiUrl';
import {appState} from './appState';
import {openDatabase} from './database';
import {DateTimePicker} from './DateTimePicker';
import {files} from './files';
import {keychain} from './keychain';
import {location} from './location';
import {network} from './network';
import {PdfViewer} from './PdfViewer';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {createPushService} from './push';
import {QrScanner} from './QrScanner';
import {share} from './share';
import {SignaturePad} from './SignaturePad';

/** @returns {import('../services').Services} */
export function createDeviceServices() {
  return {
    apiUrl: getApiUrl(),
    fetch: request => fetch(request),
    openWebSocket: url => new WebSocket(url),
    clock: {now: Date.now},
    openDatabase,
    openKeyValueStore: createAsyncStorage,
    keychain,
    network,
    appState,
    hideLaunchScreen: () => BootSplash.hide({fade: true}),
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    permissions,
    location,
    push: createPushService(),
    files,
    pickers,
    share,
    components: {DateTimePicker, PdfViewer, QrScanner, SignaturePad},
  };
}
