import {fireEvent, screen} from '@testing-library/react-native';
import {START_TIME} from '@dev/testing/createTestPhone';
import {
  createLoggedPhone,
  openScreen,
  pressText,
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

test.each([
  ['Excavator 22 t', /^Required operator class: M2/],
  ['Wheel loader', /^Required operator class: M4/],
])(
  'changing the type of an excavator to %j shows %s',
  async (type, expectedLabel) => {
    await openCard('supervisor', {operatorClass: 'M2'});
    await openScreen([MACHINE_ROUTES.form, {machineId: MACHINE.id}]);

    await runAndSettle(() =>
      fireEvent.changeText(screen.getByLabelText('Type'), type),
    );

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  },
);
