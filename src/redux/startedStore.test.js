import {createTestPhone} from '@dev/testing/createTestPhone';
import {getStartedStore} from './startedStore';

test('a second mount with the same services gets the same store', async () => {
  const {services} = await createTestPhone();

  expect(getStartedStore(services)).toBe(getStartedStore(services));
});
