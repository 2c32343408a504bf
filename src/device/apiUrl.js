import {API_URL} from '@env';

/** A debug build without API_URL uses the server that `npm run dev` starts. */
export function getApiUrl() {
  return __DEV__ && !API_URL ? 'http://localhost:8080' : API_URL;
}
