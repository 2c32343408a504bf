import {NativeModules} from 'react-native';

const PORT = 8080;

/** Returns the address of the server that `npm run dev` starts, on the host that served the bundle. */
export function getDevelopmentServerUrl() {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const host = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${PORT}`;
}
