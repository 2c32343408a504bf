import {createTestPhone} from '@dev/testing/createTestPhone';
import {signOut} from './session';

test('signing out deletes the cached files', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.services.files, 'deleteCachedFiles');

  await signOut()(jest.fn(), undefined, phone);

  expect(phone.services.files.deleteCachedFiles).toHaveBeenCalled();
});
