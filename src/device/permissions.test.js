import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {ANDROID: {}, IOS: {}},
  RESULTS: {GRANTED: 'granted'},
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  checkMultiple.mockResolvedValue({fine: 'denied', coarse: 'denied'});
});

test.each([
  [{fine: 'granted', coarse: 'granted'}, true],
  [{fine: 'denied', coarse: 'granted'}, true],
  [{fine: 'blocked', coarse: 'blocked'}, false],
])('a request that ends with %j resolves to %s', async (statuses, expected) => {
  requestMultiple.mockResolvedValue(statuses);

  expect(await permissions.requestPermission('location')).toBe(expected);
});

test('a user who chose approximate location is not prompted again', async () => {
  checkMultiple.mockResolvedValue({fine: 'denied', coarse: 'granted'});

  await permissions.requestPermission('location');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test('concurrent requests prompt one at a time', async () => {
  const events = [];
  requestMultiple.mockImplementation(async () => {
    events.push('open');
    await new Promise(setImmediate);
    events.push('close');
    return {};
  });

  await Promise.all(['camera', 'location'].map(permissions.requestPermission));

  expect(events).toEqual(['open', 'close', 'open', 'close']);
});
