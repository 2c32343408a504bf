import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. The library's default source would be `Math.random`. */
export function createId() {
  return uuid.v4({random: crypto.getRandomValues(new Uint8Array(16))});
}
