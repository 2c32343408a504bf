import {createTestPhone} from '@dev/testing/createTestPhone';
import {
  createErrorResponse,
  createPortalResponse,
} from '@dev/testing/responses';
import {PHOTO_BYTES, PICKED_PHOTO, serveMedia} from '@dev/testing/serveMedia';
import {addPickedFile} from '@redux/media';
import {saveRecord} from '@redux/records';
import {uploadPendingMedia} from './mediaUpload';

const MACHINE = {id: 'machine-1', name: 'Excavator'};

let phone, serverFiles, photoKey;

beforeEach(async () => {
  phone = await createTestPhone();
  serverFiles = serveMedia(phone);
  photoKey = await phone.dispatch(addPickedFile(PICKED_PHOTO));
  await phone.dispatch(saveRecord('machine', {...MACHINE, photoKey}));
});

test('a record is not sent before its photo, also after a restart', async () => {
  await phone.restartApp();

  await phone.syncRecords();

  expect(phone.server.listRecords('machine')).toEqual([]);
});

test('a record is sent after its photo', async () => {
  await uploadPendingMedia(phone.workspace);
  await phone.syncRecords();

  expect(serverFiles.get(photoKey)).toEqual(PHOTO_BYTES);
  expect(phone.server.listRecords('machine')).toMatchObject([{photoKey}]);
});

test('an unsent photo does not delay an unrelated record', async () => {
  await phone.dispatch(saveRecord('job', {id: 'job-1', title: 'Drainage'}));

  await phone.syncRecords();

  expect(phone.server.listRecords('job')).toHaveLength(1);
});

test.each([
  ['a later write of its record', 'machine', MACHINE],
  [
    'a record that refers to its record',
    'certificate',
    {
      id: 'certificate-1',
      machineId: MACHINE.id,
      name: 'Inspection',
      operatorClasses: [],
    },
  ],
])('an unsent photo delays %s', async (_name, entity, record) => {
  await phone.dispatch(saveRecord(entity, record));

  await phone.syncRecords();

  expect(phone.server.listRecords(entity)).toEqual([]);
});

test('a photo that no saved record holds is not uploaded', async () => {
  await phone.dispatch(addPickedFile(PICKED_PHOTO));

  await uploadPendingMedia(phone.workspace);

  expect([...serverFiles.keys()]).toEqual([photoKey]);
});

test('a captive portal page does not count as an upload', async () => {
  phone.fetch = async () => createPortalResponse();

  await expect(uploadPendingMedia(phone.workspace)).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(phone.workspace.media.unsentKeys).toContain(photoKey);
});

test('a refused upload fails its item', async () => {
  phone.fetch = async () => createErrorResponse(415, 'unsupported_media');

  await uploadPendingMedia(phone.workspace);

  expect(phone.listOutboxItems()).toMatchObject([
    {lastError: {code: 'unsupported_media'}},
  ]);
});

test('a file that is gone from the phone fails its item', async () => {
  await phone.workspace.media.deleteDirectory();

  await uploadPendingMedia(phone.workspace);

  expect(phone.listOutboxItems()).toMatchObject([
    {lastError: {code: 'unknown_media'}},
  ]);
});

test.each([
  [{mimeType: 'image/gif'}, 'unsupported_media'],
  [{sizeBytes: 26 * 1024 * 1024}, 'media_too_large'],
])('a picked file with %j is refused as %s', async (fields, code) => {
  await expect(
    phone.dispatch(addPickedFile({...PICKED_PHOTO, ...fields})),
  ).rejects.toMatchObject({code});
});

test('a file that another user has uploaded counts as sent', async () => {
  phone.fetch = async () => createErrorResponse(409, 'duplicate');

  await uploadPendingMedia(phone.workspace);

  expect(phone.workspace.media.unsentKeys).not.toContain(photoKey);
});
