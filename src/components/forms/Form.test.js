import {screen} from '@testing-library/react-native';
import {
  createLoggedPhone,
  openScreen,
  pressText,
  renderApp,
} from '@dev/testing/renderApp';
import {AppError} from '@domain/AppError';
import {writeDraft} from '@redux/drafts';
import {TRIP_ROUTES} from '@screens/trips/routes';
import {RecordWriter} from '@storage/RecordWriter';

const VALID_VALUES = {
  from: 'Orkanger',
  to: 'Hitra',
  startTime: '07:00',
  endTime: '09:00',
  km: '80',
};

/** Without passengers, the trip form does not render `passengerNames`. */
async function submitTripForm(values) {
  const phone = await createLoggedPhone('worker', {});
  await phone.dispatch(writeDraft('trip/new', {...VALID_VALUES, ...values}));
  await renderApp(phone);
  await openScreen([TRIP_ROUTES.form, {}]);
  await pressText('Submit trip');
}

describe.each([
  ['a rendered field', 'purpose'],
  ['a field that is not rendered', 'passengerNames'],
])('%s', (_description, field) => {
  test('has its validation error shown once', async () => {
    await submitTripForm({[field]: 'x'.repeat(10_001)});

    expect(screen.getAllByText(/Shorten this/)).toHaveLength(1);
  });

  test('has its save error shown once', async () => {
    jest
      .spyOn(RecordWriter.prototype, 'saveChanges')
      .mockRejectedValueOnce(new AppError('duplicate', 'refused', {field}));

    await submitTripForm();

    expect(screen.getAllByText('This already exists.')).toHaveLength(1);
  });
});
