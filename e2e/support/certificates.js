import {addDays} from '@domain/calendar';
import {MONDAY} from './time';

/** Returns a certificate that expires `remainingDayCount` days after `MONDAY`, for `saveRecord`. */
export function buildCertificate(remainingDayCount, fields) {
  return {
    name: 'Hot work',
    issuedOn: '2021-11-22',
    expiresOn: addDays(MONDAY, remainingDayCount),
    ...fields,
  };
}

/** Lists the phone's certificate notifications as `{id, date, text}`. */
export async function listCertificateAlerts(phone) {
  const {notifications} = await phone.getDeviceState();
  return notifications.filter(({id}) => id.startsWith('certificate/'));
}

/** Opens a phone whose clock shows noon on `MONDAY` before the user signs in. */
export async function openPhoneOnMonday(openPhone, session) {
  const phone = await openPhone();
  await phone.getControl('button', 'Sign in').waitFor();
  await phone.setClock(MONDAY, '12:00');
  await phone.signIn(session.user.email);
  return phone;
}
