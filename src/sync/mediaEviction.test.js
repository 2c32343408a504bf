import {createTestPhone} from '@dev/testing/createTestPhone';
import {PHOTO_BYTES, PICKED_PHOTO, serveMedia} from '@dev/testing/serveMedia';
import {HOUR_MS} from '@domain/calendar';
import {writeDraft} from '@redux/drafts';
import {addPickedFile} from '@redux/media';
import {saveRecord} from '@redux/records';
import {evictMedia} from './mediaEviction';

const YEAR_MS = 365 * 24 * HOUR_MS;

let phone, serverFiles;

beforeEach(async () => {
  phone = await createTestPhone();
  serverFiles = serveMedia(phone);
});

async function openFile(key) {
  serverFiles.set(key, PHOTO_BYTES);
  await phone.workspace.downloader.loadFile(key);
  phone.advanceClock(YEAR_MS);
}

async function listKeysAfterEviction(maxCacheBytes) {
  phone.advanceClock(YEAR_MS);
  await evictMedia(phone.workspace, maxCacheBytes);
  const rows = await phone.workspace.database.queryRows(
    'SELECT key FROM media_files',
  );
  return rows.map(row => row.key);
}

test('the least recently opened download is evicted first', async () => {
  await openFile('first.jpg');
  await openFile('second.jpg');
  await openFile('first.jpg');

  expect(await listKeysAfterEviction(PHOTO_BYTES.length)).toEqual([
    'first.jpg',
  ]);
});

test('a signature is never evicted', async () => {
  phone.server.storeRecord('safetyFormSignature', {
    id: 'signature-1',
    key: 'signature.png',
    signedAt: '2026-05-04T05:00:00Z',
  });
  await phone.syncRecords();
  await openFile('signature.png');

  expect(await listKeysAfterEviction(0)).toEqual(['signature.png']);
});

test.each([
  [
    'an outbox item',
    photoKey =>
      saveRecord('machine', {id: 'machine-1', name: 'Excavator', photoKey}),
  ],
  ['a draft', photoKey => writeDraft('machine', {photoKey})],
])('the photo of %s is never evicted', async (_name, createThunk) => {
  const photoKey = await phone.dispatch(addPickedFile(PICKED_PHOTO));
  await phone.dispatch(createThunk(photoKey));

  expect(await listKeysAfterEviction(0)).toEqual([photoKey]);
});

test('an old photo that was never saved is deleted', async () => {
  await phone.dispatch(addPickedFile(PICKED_PHOTO));

  expect(await listKeysAfterEviction()).toEqual([]);
});
