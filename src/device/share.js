import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

/** @type {import('../services').ShareService} */
export const share = {
  async shareText({fileName, mimeType, text}) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    const {success} = await Share.open({
      url: encodeURI(`file://${path}`),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
