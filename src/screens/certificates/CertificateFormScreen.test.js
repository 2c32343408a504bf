import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_USER} from '@dev/testing/createTestPhone';
import {
  createLoggedPhone,
  openScreen,
  renderApp,
  runAndSettle,
} from '@dev/testing/renderApp';
import {CERTIFICATE_ROUTES} from './routes';

const CERTIFICATE = {
  id: 'certificate-1',
  userId: TEST_USER.id,
  name: 'Hot work',
  number: '1001',
  issuedOn: '2021-06-01',
  expiresOn: '2026-06-01',
  operatorClasses: [],
};

async function openForm(phone, mode) {
  await renderApp(phone);
  await openScreen([
    CERTIFICATE_ROUTES.form,
    {certificateId: CERTIFICATE.id, isRenewal: mode === 'Renew'},
  ]);
}

test.each([
  ['Edit', 'Renew', '1001'],
  ['Renew', 'Edit', '1001'],
  ['Renew', 'Renew', '2002'],
])(
  'after 2002 is typed in %s, %s opens with the number %s',
  async (firstMode, secondMode, expectedNumber) => {
    const phone = await createLoggedPhone('worker', {
      certificate: [CERTIFICATE],
    });
    await openForm(phone, firstMode);
    await runAndSettle(() =>
      fireEvent.changeText(screen.getByDisplayValue('1001'), '2002'),
    );
    screen.unmount();

    await openForm(phone, secondMode);

    expect(screen.getByDisplayValue(expectedNumber)).toBeOnTheScreen();
  },
);
