import {fireEvent, screen} from '@testing-library/react-native';
import {START_TIME} from '@dev/testing/createTestPhone';
import {
  createLoggedPhone,
  openScreen,
  renderApp,
  runAndSettle,
} from '@dev/testing/renderApp';
import {MACHINE_ROUTES} from './routes';

const MACHINE = {
  id: 'machine-1',
  name: 'Volvo EC220',
  type: 'excavator',
  status: 'active',
  createdAt: START_TIME,
};

async function openCard(role, fields) {
  await renderApp(
    await createLoggedPhone(role, {machine: [{...MACHINE, ...fields}]}),
  );
  await openScreen([MACHINE_ROUTES.card, {machineId: MACHINE.id}]);
}

function pressText(text) {
  return runAndSettle(() => fireEvent.press(screen.getByText(text)));
}

test('a missing operator class opens a certificate form with that class', async () => {
  await openCard('worker', {operatorClass: 'M2'});

  await pressText('Add certificate');

  expect(screen.getByLabelText(/^Operator classes: M2/)).toBeVisible();
});

test('a worker is not offered to add the expert inspection', async () => {
  await openCard('worker', {requiresInspection: true});

  expect(screen.getByText('No expert inspection is registered')).toBeVisible();
  expect(screen.queryByText('Add certificate')).toBeNull();
});

test("a supervisor reaches a machine's templates from its unscheduled checks", async () => {
  await openCard('supervisor');

  await pressText('Choose templates');

  expect(screen.getByText('Template for daily check')).toBeVisible();
});
