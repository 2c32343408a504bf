import {ApiSession} from './ApiSession';
import {runServerCommand} from './goServer';

/** The password of every seeded user and test user. */
export const TEST_PASSWORD = 'feltvern-test';

/** Runs `feltvern create-company` and returns the administrator's session. */
export function createCompany(
  {apiUrl, databaseUrl},
  {name, adminName, adminEmail},
) {
  runServerCommand(
    databaseUrl,
    [
      'create-company',
      `--name=${name}`,
      '--org-number=999999999',
      `--admin-name=${adminName}`,
      `--admin-email=${adminEmail}`,
    ],
    `${TEST_PASSWORD}\n`,
  );
  return ApiSession.logIn(apiUrl, adminEmail, TEST_PASSWORD);
}

/** Creates a user through `POST /users` and returns their session. */
export async function createUser(adminSession, fields) {
  await adminSession.sendJson('POST', '/users', {
    password: TEST_PASSWORD,
    ...fields,
  });
  return ApiSession.logIn(adminSession.apiUrl, fields.email, TEST_PASSWORD);
}
