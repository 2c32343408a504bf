import {NavigationContext} from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import mitt from 'mitt';
import {Modal, Text, TouchableWithoutFeedback} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';
import {ThemeProvider} from '@providers/ThemeProvider';
import {ToastProvider, useToast} from '@providers/ToastProvider';
import {createStore} from '@redux/store';
import {SheetModal} from './SheetModal';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({useReducedMotion: () => true}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

function Content() {
  const showToast = useToast();
  return <Text onPress={() => showToast('Saved')}>Content</Text>;
}

async function runAndAnimate(operation) {
  await act(async () => operation());
  await act(() => jest.advanceTimersByTimeAsync(200));
}

/** Opens a sheet on iOS, which is the platform of the Jest preset. */
async function openSheet() {
  const store = createStore({});
  const events = mitt();
  const navigation = {isFocused: () => true, addListener: events.on};
  const callbacks = {onClose: jest.fn(), onHidden: jest.fn()};
  const createTree = isVisible => (
    <StoreProvider store={store}>
      <ThemeProvider>
        <ToastProvider>
          <NavigationContext value={navigation}>
            <SheetModal isVisible={isVisible} {...callbacks}>
              <Content />
            </SheetModal>
          </NavigationContext>
        </ToastProvider>
      </ThemeProvider>
    </StoreProvider>
  );
  const setVisible = isVisible =>
    runAndAnimate(() => screen.rerender(createTree(isVisible)));
  render(createTree(false));
  await setVisible(true);
  return {
    ...callbacks,
    setVisible,
    emitScreenEvent: name => runAndAnimate(() => events.emit(name)),
    finishDismissal: () =>
      runAndAnimate(screen.UNSAFE_getByType(Modal).props.onDismiss),
  };
}

function tapBackdrop() {
  fireEvent.press(screen.UNSAFE_getByType(TouchableWithoutFeedback));
}

test('onHidden waits until iOS has dismissed the modal', async () => {
  const sheet = await openSheet();

  await sheet.setVisible(false);
  expect(sheet.onHidden).not.toHaveBeenCalled();
  await sheet.finishDismissal();

  expect(sheet.onHidden).toHaveBeenCalledTimes(1);
});

test('a sheet is withdrawn only while another screen is on top', async () => {
  const sheet = await openSheet();

  await sheet.emitScreenEvent('blur');
  await sheet.finishDismissal();
  expect(screen.queryByText('Content')).toBeNull();
  await sheet.emitScreenEvent('focus');

  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(sheet.onHidden).not.toHaveBeenCalled();
});

test('a sheet that closes while it is withdrawn calls onHidden', async () => {
  const sheet = await openSheet();
  await sheet.emitScreenEvent('blur');
  await sheet.finishDismissal();

  await sheet.setVisible(false);

  expect(sheet.onHidden).toHaveBeenCalledTimes(1);
});

test('a toast appears inside an open sheet', async () => {
  await openSheet();

  fireEvent.press(screen.getByText('Content'));

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Saved'),
  ).toBeOnTheScreen();
});

test('a tap on the backdrop closes the sheet', async () => {
  const sheet = await openSheet();

  tapBackdrop();

  expect(sheet.onClose).toHaveBeenCalledTimes(1);
});

test('a tap on the backdrop closes only the keyboard if that is open', async () => {
  const sheet = await openSheet();
  KeyboardController.isVisible.mockReturnValueOnce(true);

  tapBackdrop();

  expect(KeyboardController.dismiss).toHaveBeenCalled();
  expect(sheet.onClose).not.toHaveBeenCalled();
});
