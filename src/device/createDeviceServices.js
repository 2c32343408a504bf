import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getLocales} from 'react-native-localize';
import {getApiUrl} from './apiUrl';
import {appState} from './appState';
import {openDatabase} from './database';
import {DateTimePicker} from './DateTimePicker';
import {keychain} from './keychain';
import {location} from './location';
import {network} from './network';
import {permissions} from './permissions';
import {createPushService} from './push';
import {share} from './share';

/** @returns {import('../services').Services} */
export function createDeviceServices() {
  return {
    apiUrl: getApiUrl(),
    fetch: request => fetch(request),
    clock: {now: Date.now},
    openDatabase,
    openKeyValueStore: createAsyncStorage,
    keychain,
    network,
    appState,
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    permissions,
    location,
    push: createPushService(),
    share,
    components: {DateTimePicker},
  };
}
