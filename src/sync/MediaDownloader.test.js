import {createTestPhone} from '@dev/testing/createTestPhone';
import {createPortalResponse} from '@dev/testing/responses';
import {PHOTO_BYTES, serveMedia} from '@dev/testing/serveMedia';

let phone, serverFiles;

beforeEach(async () => {
  phone = await createTestPhone();
  serverFiles = serveMedia(phone);
});

test('a downloaded file opens offline', async () => {
  serverFiles.set('photo.jpg', PHOTO_BYTES);
  await phone.workspace.downloader.loadFile('photo.jpg');
  phone.device.setState({isOnline: false});

  const path = await phone.workspace.downloader.loadFile('photo.jpg');

  expect(await phone.services.files.getSize(path)).toBe(PHOTO_BYTES.length);
});

test.each([
  ['a captive portal page', () => createPortalResponse()],
  [
    'a truncated file',
    () =>
      new Response(PHOTO_BYTES, {
        headers: {'Content-Type': 'image/jpeg', 'Content-Length': '100'},
      }),
  ],
])('%s is not stored', async (_name, createResponse) => {
  phone.fetch = async () => createResponse();

  await expect(
    phone.workspace.downloader.loadFile('photo.jpg'),
  ).rejects.toMatchObject({code: 'unreachable'});

  expect(await phone.workspace.media.hasFile('photo.jpg')).toBe(false);
});

test('a signature downloads with its record, although another one is missing on the server', async () => {
  for (const key of ['a-missing.png', 'signature.png', 'z-missing.png']) {
    phone.server.storeRecord('safetyFormSignature', {
      id: key,
      key,
      signedAt: '2026-05-04T05:00:00Z',
    });
  }
  serverFiles.set('signature.png', PHOTO_BYTES);
  await phone.syncRecords();

  await phone.workspace.downloader.downloadOfflineFiles();

  expect(await phone.workspace.media.hasFile('signature.png')).toBe(true);
});
