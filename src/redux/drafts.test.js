import {createTestPhone} from '@dev/testing/createTestPhone';
import {readDraft} from './drafts';

test('a draft stored in format 1 is read', async () => {
  const phone = await createTestPhone();
  await phone.services
    .openKeyValueStore('user-user-1')
    .setItem('draft/trip/new', '{"id": "trip-1", "to": "Hitra", "km": "80,5"}');
  await phone.restartApp();

  expect(await phone.dispatch(readDraft('trip/new'))).toEqual({
    id: 'trip-1',
    to: 'Hitra',
    km: '80,5',
  });
});
