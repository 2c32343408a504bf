import {fireEvent, screen} from '@testing-library/react-native';
import {START_TIME, TEST_USER} from '@dev/testing/createTestPhone';
import {
  createLoggedPhone,
  openScreen,
  pressText,
  renderApp,
  resumeApp,
  runAndSettle,
} from '@dev/testing/renderApp';
import {createDeviation} from '@domain/deviations/deviation';
import {getDeviationDestination} from '../routes';

const DEVIATION = createDeviation({
  user: TEST_USER,
  now: START_TIME,
  title: 'Ice',
});

function pressButton(name) {
  return runAndSettle(() =>
    fireEvent.press(screen.getByRole('button', {name})),
  );
}

test('closing from a restored draft keeps the fields that changed since the draft', async () => {
  const phone = await createLoggedPhone('supervisor', {deviation: [DEVIATION]});
  await renderApp(phone);
  await openScreen(getDeviationDestination(DEVIATION.id));
  await pressButton('Close deviation');
  await pressText('Equipment replaced');
  await pressButton('Back');
  const changes = {type: 'nearMiss', assigneeId: TEST_USER.id};
  phone.server.storeRecord('deviation', {...DEVIATION, ...changes});
  await resumeApp(phone);
  await pressButton('Close deviation');

  await pressButton('Close deviation');

  expect(await phone.getRecord('deviation', DEVIATION.id)).toMatchObject({
    ...changes,
    status: 'closed',
    correctiveAction: 'Equipment replaced.',
  });
});
