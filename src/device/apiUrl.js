import {API_URL} from '@env';
import {getDevelopmentServerUrl} from './developmentServer';

/** A release bundle always has API_URL, because metro.config.js requires it. */
export function getApiUrl() {
  return __DEV__ && !API_URL
    ? getDevelopmentServerUrl()
    : API_URL.replace(/\/+$/, '');
}
