import {fireEvent, screen} from '@testing-library/react-native';
import {
  createLoggedPhone,
  openScreen,
  renderApp,
  runAndSettle,
} from '@dev/testing/renderApp';
import {refuseItems} from '@dev/testing/responses';
import {mapRateFields} from '@domain/trips/rates';
import {saveRecord} from '@redux/records';
import {TRIP_ROUTES} from './routes';

const TABLE = {id: 'first', year: 2026, ...mapRateFields(() => 1)};

test('saving a refused second table for a year shows the error', async () => {
  const phone = await createLoggedPhone('admin', {rateTable: [TABLE]});
  await phone.dispatch(saveRecord('rateTable', {...TABLE, id: 'second'}));
  await phone.syncThrough(refuseItems(phone.server, () => true));
  await renderApp(phone);
  await openScreen([TRIP_ROUTES.rateTable, {tableId: 'second'}]);

  await runAndSettle(() => fireEvent.press(screen.getByText('Save')));

  expect(screen.getByText(/This year already has rates/)).toBeOnTheScreen();
});
