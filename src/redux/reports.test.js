import {createTestPhone, TEST_USER} from '@dev/testing/createTestPhone';
import {PHOTO_BYTES, PICKED_PHOTO, serveMedia} from '@dev/testing/serveMedia';
import {
  createFieldList,
  createNotice,
  createParagraph,
  createPhotoList,
  createSignatureList,
  createTable,
} from '@reports/blocks';
import {shareReport} from './reports';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.server.storeRecord('company', {
    id: TEST_USER.companyId,
    name: 'Test AS',
    orgNumber: '981566378',
  });
  await phone.syncRecords();
  serveMedia(phone).set('photo.jpg', PHOTO_BYTES);
});

async function getSharedFile(report) {
  await phone.dispatch(
    shareReport(async () => ({title: 'Report', blocks: [], ...report}), 'en'),
  );
  return phone.device.getState().sharedFiles[0];
}

test("users' text stays text", async () => {
  const markup = '<script>';
  const blocks = [
    createParagraph(markup, markup),
    createNotice(markup, 'info'),
    createFieldList([[markup, {text: markup, note: markup}]]),
    createTable({columns: [markup], rows: [[markup]]}),
    createSignatureList([{name: markup, caption: markup}]),
  ];

  const {text} = await getSharedFile({title: markup, subtitle: markup, blocks});

  expect(text).not.toContain(markup);
});

test('a photo that is not on the phone is downloaded', async () => {
  const {text} = await getSharedFile({
    blocks: [createPhotoList(['photo.jpg'])],
  });

  expect(text).toContain(PICKED_PHOTO.uri);
});

test('offline, a photo that is not on the phone is marked as missing', async () => {
  phone.device.setState({isOnline: false});

  const {text} = await getSharedFile({
    blocks: [createPhotoList(['photo.jpg'])],
  });

  expect(text).toContain('Image missing');
});

test('the file name keeps letters and drops path characters', async () => {
  const {fileName} = await getSharedFile({
    title: 'SJA',
    subtitle: '../Grøft #2: 50% Łódź',
  });

  expect(fileName).toBe('SJA-Grøft-2-50-Łódź.html');
});
