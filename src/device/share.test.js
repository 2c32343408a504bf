import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {share} from './share';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    exists: jest.fn(),
    mkdir: async () => true,
    mv: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: async () => ({filePath: '/cache/PDF_8231.pdf'}),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const {fs} = BlobUtil;
const FILE = {fileName: 'lønn #1.csv', mimeType: 'text/csv', text: '\uFEFFø'};
const REPORT = {fileName: 'Avvik-12', html: '<p>Text</p>'};

beforeEach(() => {
  jest.resetAllMocks();
  Share.open.mockResolvedValue({success: true});
});

test('text is written as UTF-8 with its byte order mark', async () => {
  await share.shareText(FILE);

  const [, content, encoding] = fs.writeFile.mock.lastCall;
  expect(Buffer.from(content, encoding).toString('hex')).toBe('efbbbfc3b8');
});

test('the file name is percent-encoded in the shared URL', async () => {
  await share.shareText(FILE);

  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/shared/l%C3%B8nn%20%231.csv',
  );
});

test.each([
  ['ios', false],
  ['android', true],
])(
  'a reported cancellation on %s resolves to %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Share.open.mockResolvedValue({success: false});

    expect(await share.shareText(FILE)).toBe(expected);
  },
);

test('a PDF is renamed to the requested file name', async () => {
  await share.sharePdf(REPORT);

  expect(fs.mv).toHaveBeenCalledWith(
    '/cache/PDF_8231.pdf',
    '/cache/shared/Avvik-12.pdf',
  );
});

test('an earlier PDF of the same name is deleted, since a move on iOS does not overwrite', async () => {
  fs.exists.mockResolvedValue(true);

  await share.sharePdf(REPORT);

  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared/Avvik-12.pdf');
});

test('a stored file is moved to the cache directory', async () => {
  await share.shareStoredFile({
    fileName: 'Data.zip',
    mimeType: 'application/zip',
    path: 'exports/1.zip',
  });

  expect(fs.mv).toHaveBeenCalledWith(
    '/documents/exports/1.zip',
    '/cache/shared/Data.zip',
  );
});
