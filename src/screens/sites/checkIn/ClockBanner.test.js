import {screen} from '@testing-library/react-native';
import {START_TIME, TEST_USER} from '@dev/testing/createTestPhone';
import {
  createLoggedPhone,
  openScreen,
  pressText,
  renderApp,
} from '@dev/testing/renderApp';
import {SITE_ROUTES} from '../routes';

const PROJECT = {id: 'project-9', number: '9', name: 'Quay', status: 'active'};
const SITE = {id: 'site-1', projectId: PROJECT.id, name: 'Gate'};
const CHECK_IN = {
  id: 'check-in-1',
  siteId: SITE.id,
  userId: TEST_USER.id,
  inAt: START_TIME,
};

test("a worker who is only checked in starts the clock on the site's project", async () => {
  await renderApp(
    await createLoggedPhone('worker', {
      project: [PROJECT],
      site: [SITE],
      checkIn: [CHECK_IN],
    }),
  );
  await openScreen([SITE_ROUTES.briefing, {checkInId: CHECK_IN.id}]);

  await pressText('Clock in on 9 Quay');

  expect(screen.getByText('Clocked in on 9 Quay')).toBeVisible();
});
