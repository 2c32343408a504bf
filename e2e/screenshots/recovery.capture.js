import {causeRenderError} from '../support/recovery';
import {captureScreen, test} from './fixtures';

test('recovery', async ({company, openPhone}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await causeRenderError(phone);
  await captureScreen(phone, 'recovery');
});
