import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera} from 'react-native-image-picker';
import {pickers} from './pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));

const DOCUMENT = {
  uri: 'content://1',
  name: 'Diesel.pdf',
  type: 'application/pdf',
  size: 20,
};

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('a photo reported as %s has the type %s', async (type, expectedType) => {
  launchCamera.mockResolvedValue({assets: [{uri: 'file:///photo', type}]});

  expect(await pickers.takePhoto()).toMatchObject([{mimeType: expectedType}]);
});

test('a cancelled camera returns no photos', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await pickers.takePhoto()).toEqual([]);
});

test('an unavailable camera rejects with picker_failed', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(pickers.takePhoto()).rejects.toMatchObject({
    code: 'picker_failed',
  });
});

test('a document has the URI of its local copy and its original name', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/document'},
  ]);

  expect(await pickers.chooseDocument('pdf')).toEqual({
    uri: 'file:///cache/document',
    name: 'Diesel.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 20,
  });
});

test('a cancelled document picker returns null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickers.chooseDocument('pdf')).toBeNull();
});

test('a document that cannot be copied rejects with picker_failed', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(pickers.chooseDocument('pdf')).rejects.toMatchObject({
    code: 'picker_failed',
  });
});
