import {spawnSync} from 'node:child_process';

/** Calls the hook that Metro calls before it builds a bundle. */
function startBundle({apiUrl, isDebug}) {
  const script = `require('./metro.config').transformer.getTransformOptions([], {dev: ${isDebug}})`;
  return spawnSync('node', ['--eval', script], {
    env: {...process.env, API_URL: apiUrl},
    encoding: 'utf8',
  });
}

test.each([' ', 'http://feltvern.example.com', 'feltvern.example.com'])(
  'a release bundle with API_URL "%s" fails with a message that names the setting',
  apiUrl => {
    const {stderr} = startBundle({apiUrl, isDebug: false});

    expect(stderr).toContain(`API_URL is "${apiUrl}", expected an https://`);
  },
);

test('a release bundle accepts an HTTPS address', () => {
  const {status} = startBundle({
    apiUrl: 'https://feltvern.example.com',
    isDebug: false,
  });

  expect(status).toBe(0);
});

test('a debug bundle accepts a cleartext address', () => {
  const {status} = startBundle({
    apiUrl: 'http://localhost:8080',
    isDebug: true,
  });

  expect(status).toBe(0);
});
