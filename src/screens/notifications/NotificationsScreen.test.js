import {screen} from '@testing-library/react-native';
import {
  createLoggedPhone,
  openScreen,
  renderApp,
  resumeApp,
} from '@dev/testing/renderApp';
import {NOTIFICATION_ROUTES} from './routes';

const BANNER_TEXT = /^Notifications are turned off/;

let phone;

beforeEach(async () => {
  phone = await createLoggedPhone('worker', {});
  phone.device.setState({areNotificationsAllowed: false});
  await renderApp(phone);
  await openScreen([NOTIFICATION_ROUTES.list]);
});

test('a banner appears while notifications are denied', () => {
  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

test('the banner disappears after a grant in the system settings', async () => {
  phone.device.setState({areNotificationsAllowed: true});

  await resumeApp(phone);

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});
