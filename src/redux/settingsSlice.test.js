import {createTestPhone} from '@dev/testing/createTestPhone';
import {loadSettings, selectSettings} from './settingsSlice';
import {createStore} from './store';

test('settings stored in format 1 are loaded', async () => {
  const {services} = await createTestPhone();
  await services
    .openKeyValueStore('device')
    .setItem('settings', '{"language": "pl", "theme": "dark"}');
  const store = createStore(services);

  await store.dispatch(loadSettings());

  expect(selectSettings(store.getState())).toMatchObject({
    language: 'pl',
    theme: 'dark',
  });
});
