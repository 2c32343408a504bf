import {fireEvent, screen} from '@testing-library/react-native';
import {COLLEAGUE, createHistory} from '@dev/testing/history';
import {
  createLoggedPhone,
  openScreen,
  renderApp,
  runAndSettle,
} from '@dev/testing/renderApp';
import {TRIP_ROUTES} from './routes';

const approveFirstTrip = () =>
  runAndSettle(() => fireEvent.press(screen.getAllByText('Approve')[0]));

test('a double tap approves one trip', async () => {
  const phone = await createLoggedPhone('supervisor', {
    user: [COLLEAGUE],
    trip: createHistory()
      .trip.slice(0, 2)
      .map(trip => ({...trip, userId: COLLEAGUE.id, status: 'submitted'})),
  });
  await renderApp(phone);
  await openScreen([TRIP_ROUTES.approval]);

  await approveFirstTrip();
  await approveFirstTrip();

  expect(await phone.listRecords('trip')).toMatchObject([
    {status: 'approved'},
    {status: 'submitted'},
  ]);
});
