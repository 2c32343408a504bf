import {createTestPhone} from '@dev/testing/createTestPhone';
import {createErrorResponse} from '@dev/testing/responses';

const NEW_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};

let phone, refreshTokens;

beforeEach(async () => {
  phone = await createTestPhone();
  refreshTokens = jest.fn(() => Response.json(NEW_TOKENS));
  phone.fetch = async request => {
    if (request.url.endsWith('/auth/refresh')) {
      return refreshTokens();
    }
    return request.headers.get('Authorization') === 'Bearer access-2'
      ? Response.json({isAccepted: true})
      : createErrorResponse(401, 'session_expired');
  };
});

function sendRequest(options) {
  return phone.workspace.api.sendRequest('GET', '/sync', options);
}

test('a request with an expired token is repeated after a refresh', async () => {
  expect(await sendRequest()).toEqual({isAccepted: true});
});

test('refreshed tokens are stored in the keychain', async () => {
  await sendRequest();

  expect(
    await phone.services.keychain.readTokens(phone.workspace.userId),
  ).toEqual(NEW_TOKENS);
});

test('concurrent requests share one refresh', async () => {
  await Promise.all([sendRequest(), sendRequest()]);

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('a refused refresh reports an expired session', async () => {
  refreshTokens.mockReturnValue(createErrorResponse(401, 'session_expired'));

  await expect(sendRequest()).rejects.toMatchObject({code: 'session_expired'});
});

test('a request without a response times out', async () => {
  phone.fetch = ({signal}) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(sendRequest({timeoutMs: 1})).rejects.toMatchObject({
    code: 'unreachable',
  });
});
