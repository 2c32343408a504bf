import {runSql} from '@dev/support/postgres';
import {captureScreen, test} from './fixtures';

test('an expired session', async ({company, openPhone, server}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await runSql(server.databaseUrl, 'DELETE FROM sessions WHERE user_id = $1', [
    company.worker.user.id,
  ]);
  await phone.setDeviceState({isOnline: true});
  await phone.getText(phone.t('sync.sessionExpired')).waitFor();
  await captureScreen(phone, 'session-expired');
  await phone.tapButton(new RegExp(phone.t('auth.signInAgain')));
  await captureScreen(phone, 'session-sign-in-again');
});
