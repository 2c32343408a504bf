import BlobUtil from 'react-native-blob-util';
import {files} from './files';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  wrap: path => `wrapped:${path}`,
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    exists: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));

const {fs} = BlobUtil;

function mockTask(info) {
  const response = {info: () => info, text: () => '{}'};
  const task = {
    cancel: jest.fn(),
    progress: async () => response,
    uploadProgress: async () => response,
  };
  BlobUtil.config.mockReturnValue({fetch: () => task});
  return task;
}

beforeEach(() => {
  jest.resetAllMocks();
  fs.mkdir.mockResolvedValue(true);
});

test('moveFile decodes the source URI into a path', async () => {
  await files.moveFile('file:///cache/gr%C3%B8ft%201.jpg', 'media/a.jpg');

  expect(fs.mv).toHaveBeenCalledWith(
    '/cache/grøft 1.jpg',
    '/documents/media/a.jpg',
  );
});

test('moveFile accepts a directory that exists', async () => {
  fs.mkdir.mockRejectedValue({code: 'EEXIST'});

  await files.moveFile('file:///cache/a.jpg', 'media/a.jpg');

  expect(fs.mv).toHaveBeenCalled();
});

test('moveFile rejects if the directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue({code: 'EUNSPECIFIED'});

  await expect(
    files.moveFile('file:///cache/a.jpg', 'media/a.jpg'),
  ).rejects.toEqual({code: 'EUNSPECIFIED'});
});

test('the size of a missing file is 0', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await files.getSize('media/a.jpg')).toBe(0);
});

test.each([
  ['shared files', 'shared'],
  ['a document picked on Android', '3f2b8c1e-9d4a-4c6b-a1e7-5b0d2f8c9a34'],
  ['a document picked on iOS', '3F2B8C1E-9D4A-4C6B-A1E7-5B0D2F8C9A34'],
])(
  'deleteCachedFiles deletes only the directory of %s',
  async (_description, name) => {
    fs.ls.mockResolvedValue(['WebView', name]);

    await files.deleteCachedFiles();

    expect(fs.unlink.mock.calls).toEqual([[`/cache/${name}`]]);
  },
);

test('aborting the signal cancels an upload', async () => {
  const task = mockTask({status: 200});
  const controller = new AbortController();

  const upload = files.uploadFile({
    uri: 'file:///a.jpg',
    signal: controller.signal,
  });
  controller.abort();
  await upload;

  expect(task.cancel).toHaveBeenCalled();
});

test('the headers of a download are read in any letter case', async () => {
  mockTask({status: 200, headers: {'content-type': 'application/pdf'}});

  const {headers} = await files.downloadFile({
    path: 'media/a.pdf',
    signal: new AbortController().signal,
  });

  expect(headers.get('Content-Type')).toBe('application/pdf');
});
