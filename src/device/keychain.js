import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

function getOptions(userId) {
  return {service: `no.feltvern.app.${userId}`};
}

/** @type {import('../services').Keychain} */
export const keychain = {
  async readTokens(userId) {
    const credentials = await getGenericPassword(getOptions(userId));
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async writeTokens(userId, tokens) {
    await setGenericPassword(userId, JSON.stringify(tokens), {
      ...getOptions(userId),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteTokens(userId) {
    await resetGenericPassword(getOptions(userId));
  },
};
