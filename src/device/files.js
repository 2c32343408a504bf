import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';

const {fs} = BlobUtil;

const SHARED_DIRECTORY_NAME = 'shared';

export function resolvePath(path) {
  return `${fs.dirs.DocumentDir}/${path}`;
}

function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace('file://', ''));
}

function createDirectoryIfMissing(directory) {
  return fs.mkdir(directory).catch(error => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
}

/** Creates the directory of `path` and returns the absolute path. */
async function preparePath(path) {
  await createDirectoryIfMissing(
    resolvePath(path.slice(0, path.lastIndexOf('/'))),
  );
  return resolvePath(path);
}

/** Returns the absolute path of a file to share. The share library's Android file provider serves only the cache. */
export async function prepareSharedPath(fileName) {
  const directory = `${fs.dirs.CacheDir}/${SHARED_DIRECTORY_NAME}`;
  await createDirectoryIfMissing(directory);
  return `${directory}/${fileName}`;
}

/**
 * The document picker copies each file into a cache directory named by a UUID. The other entries
 * belong to the system and to libraries, which may have them open.
 */
function isUserCacheEntry(name) {
  return name === SHARED_DIRECTORY_NAME || uuid.validate(name);
}

/** @type {import('../services').FileService} */
export const files = {
  getUri: async path => encodeURI(`file://${resolvePath(path)}`),
  async getSize(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath))
      ? Number((await fs.stat(absolutePath)).size)
      : 0;
  },
  readText: path => fs.readFile(resolvePath(path), 'utf8'),
  readBase64: path => fs.readFile(resolvePath(path), 'base64'),
  async writeBase64(path, base64) {
    await fs.writeFile(await preparePath(path), base64, 'base64');
  },
  async moveFile(uri, path) {
    await fs.mv(convertUriToPath(uri), await preparePath(path));
  },
  async deletePath(path) {
    if (await fs.exists(resolvePath(path))) {
      await fs.unlink(resolvePath(path));
    }
  },
  async deleteCachedFiles() {
    const names = (await fs.ls(fs.dirs.CacheDir)).filter(isUserCacheEntry);
    await Promise.all(
      names.map(name => fs.unlink(`${fs.dirs.CacheDir}/${name}`)),
    );
  },
  async uploadFile({method, url, headers, uri, signal, onProgress}) {
    const task = BlobUtil.config({}).fetch(
      method,
      url,
      headers,
      BlobUtil.wrap(convertUriToPath(uri)),
    );
    signal.addEventListener('abort', () => task.cancel());
    const response = await task.uploadProgress((sentBytes, totalBytes) =>
      onProgress(sentBytes / totalBytes),
    );
    return {status: response.info().status, text: await response.text()};
  },
  async downloadFile({url, headers, path, signal, onProgress}) {
    const task = BlobUtil.config({path: await preparePath(path)}).fetch(
      'GET',
      url,
      headers,
    );
    signal.addEventListener('abort', () => task.cancel());
    const response = await task.progress((receivedBytes, totalBytes) =>
      onProgress(receivedBytes / totalBytes),
    );
    return {
      status: response.info().status,
      headers: new Headers(response.info().headers),
    };
  },
};
