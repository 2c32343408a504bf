/* global jest */
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {HomeScreen} from '@screens/home/HomeScreen';
import {openDeviceStore} from '@storage/jsonStore';
import App from '../../App';
import {createLoggedDatabase} from './createLoggedDatabase';
import {createTimePhone, receiveRecords} from './timeEntries';

// These are the libraries' own mocks of their native parts.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock lacks this method of native elements. The result keeps inputs in mount order.
TextInput.prototype.compareDocumentPosition = () => 0;

const FRAME_MS = 20;
// A frame can mount a component whose query mounts another one.
const SETTLE_FRAME_COUNT = 8;

/** Runs `operation`, and then the queries and renders that follow from it. */
export async function runAndSettle(operation) {
  await act(async () => operation());
  for (let index = 0; index < SETTLE_FRAME_COUNT; index++) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

/** Returns a signed-in test phone that holds `recordsByEntity`, and logs its queries in `reads`. */
export async function createLoggedPhone(role, recordsByEntity) {
  const phone = await createTimePhone(role);
  const database = await createLoggedDatabase();
  phone.services.openDatabase = async () => database;
  await phone.restartApp();
  await receiveRecords(phone, recordsByEntity);
  await openDeviceStore(phone.services).writeValue(
    'signedInUserId',
    phone.workspace.userId,
  );
  return Object.assign(phone, {reads: database.reads});
}

/** Starts the whole app on fake timers, and resolves once Home has loaded. */
export async function renderApp(phone) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  jest.clearAllTimers();
  const services = {
    ...phone.services,
    components: {},
    openWebSocket: () => ({close() {}}),
  };
  render(<App services={services} />);
  await runAndSettle(() => {});
}

/** @param {import('@navigation/features').Destination} destination */
export function openScreen(destination) {
  const {navigation} = screen.UNSAFE_getByType(HomeScreen).props;
  return runAndSettle(() => navigation.navigate(...destination));
}

export function pressText(text) {
  return runAndSettle(() => fireEvent.press(screen.getByText(text)));
}

/** Brings the app back to the foreground, which makes it pull. */
export function resumeApp({device}) {
  return runAndSettle(() => {
    device.setState({isActive: false});
    device.setState({isActive: true});
  });
}
