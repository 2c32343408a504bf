import {MONDAY} from './time';

/** Returns a submitted day trip of 100 km and 8:30 hours, for `saveRecord`. */
export function buildTrip(fields) {
  return {
    date: MONDAY,
    startTime: '06:30',
    endTime: '15:00',
    from: 'Orkanger',
    to: 'Hitra',
    km: 100,
    purpose: 'Survey of culvert',
    status: 'submitted',
    ...fields,
  };
}

/** Opens a new trip from any tab, and fills in a route of 100 km that starts at 06:30. */
export async function fillNewTrip(phone, {endTime = '1500'} = {}) {
  const {t} = phone;
  await phone.openTile(t('trips.title'));
  await phone.tapButton(t('trips.newTrip'));
  await phone.fillField(t('trips.from'), 'Orkanger');
  await phone.fillField(t('trips.to'), 'Hitra');
  await phone.fillField(t('trips.start'), '630');
  await phone.fillField(t('trips.end'), endTime);
  await phone.fillField(t('trips.distance'), '100');
}

export function addPassenger(phone) {
  const {t} = phone;
  return phone.tapButton(
    t('countField.increase', {label: t('trips.passengers')}),
  );
}
