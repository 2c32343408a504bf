import {createTestPhone} from '@dev/testing/createTestPhone';
import {LiveConnection} from './LiveConnection';

let phone, sockets, onChanges, connection;

beforeEach(async () => {
  jest.useRealTimers();
  phone = await createTestPhone();
  jest.useFakeTimers();
  sockets = [];
  const openWebSocket = url => {
    sockets.push({url, send: jest.fn(), close: jest.fn()});
    return sockets.at(-1);
  };
  onChanges = jest.fn();
  connection = new LiveConnection(
    {...phone.services, openWebSocket},
    phone.workspace.api,
    onChanges,
  );
  connection.start();
});

afterEach(() => connection.stop());

test('the token is sent as a message and not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('ws://127.0.0.1/live');
  expect(sockets[0].send).toHaveBeenCalledWith('Bearer access-1');
});

test.each([
  ['changes', 1],
  ['heartbeat', 0],
])('the message %j requests %i syncs', (data, expectedCount) => {
  sockets[0].onmessage({data});

  expect(onChanges).toHaveBeenCalledTimes(expectedCount);
});

test('a closed socket is reopened after 5 seconds', async () => {
  sockets[0].onclose({code: 1006});

  await jest.advanceTimersByTimeAsync(5000);

  expect(sockets).toHaveLength(2);
});

test('a socket without heartbeats is replaced', async () => {
  await jest.advanceTimersByTimeAsync(80_000);

  expect(sockets).toHaveLength(2);
});

test('a refused token is refreshed for the next socket', async () => {
  phone.fetch = async () =>
    Response.json({accessToken: 'access-2', refreshToken: 'refresh-2'});

  sockets[0].onclose({code: 4401});
  await jest.advanceTimersByTimeAsync(100);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('Bearer access-2');
});

test('no socket is open in the background', async () => {
  phone.device.setState({isActive: false});
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1]);
});

test('the connection is live from its first signal until the socket closes', async () => {
  const onStatus = jest.spyOn(connection, 'onStatus');

  sockets[0].onmessage({data: 'changes'});
  sockets[0].onclose({code: 1006});
  await jest.advanceTimersByTimeAsync(0);

  expect(onStatus.mock.calls).toEqual([[{isLive: true}], [{isLive: false}]]);
});
