import {createCompany} from '@dev/support/accounts';
import {addEmployee, pickCsvFile} from '../support/administration';
import {createEmailDomain} from '../support/fixtures';
import {submitCode} from '../support/mail';
import {captureScreen, test} from './fixtures';

test('passwords', async ({company, openPhone}) => {
  const phone = await openPhone();
  const {t} = phone;
  const email = 'kari@fjellstad.example';
  await phone.fillField(t('auth.email'), email);
  await phone.tapButton(t('auth.forgotPassword'));
  await captureScreen(phone, 'auth-forgot-password');
  await phone.tapButton(t('auth.sendCode'));
  await phone.getText(t('auth.codeRequested')).waitFor();
  await submitCode(phone, {
    email,
    code: '4821 0937',
    password: 'blåbær på fjellet',
  });
  await phone.getText(t('errors.invalid_code')).waitFor();
  await captureScreen(phone, 'auth-password-code');
  await phone.goBack();
  await phone.goBack();
  await phone.signIn(company.worker.user.email);
  await phone.openTile(t('settings.title'));
  await phone.tapButton(t('auth.changePassword'));
  await phone.setDeviceState({isOnline: false});
  await captureScreen(phone, 'auth-change-password-offline');
});

test('a new company', async ({server, openPhone}) => {
  const admin = await createCompany(server, {
    name: 'Nordli Maskin AS',
    adminName: 'Ingrid Nordli',
    adminEmail: `ingrid@${createEmailDomain()}`,
  });
  const phone = await openPhone(admin);
  const {t} = phone;
  await phone.page.route('**/invitations', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), isMailConfigured: false},
    });
  });
  await phone.tapButton(new RegExp(t('setup.steps.user')));
  await phone.getText(t('users.mailMissing')).waitFor();
  await captureScreen(phone, 'users-without-mail');
  await addEmployee(phone, {
    name: 'Per Holm',
    email: `per@${createEmailDomain()}`,
  });
  await phone.tapButton(new RegExp(t('users.setPassword')));
  await captureScreen(phone, 'user-set-password');
  await phone.restartApp();
  await phone.getText(t('setup.steps.site')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-setup');
  await phone.tapButton(new RegExp(t('setup.steps.project')));
  await captureScreen(phone, 'projects-empty');
  await phone.goBack();
  await phone.openTile(t('company.title'));
  await captureScreen(phone, 'company');
  await phone.goBack();
  await captureScreen(phone, 'more-administrator');
});

test('employees and their import', async ({seed, openPhone}) => {
  const {emailDomain} = seed;
  const phone = await openPhone(seed.people.ingrid);
  const {t} = phone;
  await phone.openTile(t('users.title'));
  await phone.tapButton(t('import.action'));
  await captureScreen(phone, 'import-guide');
  await pickCsvFile(phone, ['Navn;Mobil', 'Arne Berg;68050050']);
  await phone.page.getByRole('alert').waitFor();
  await captureScreen(phone, 'import-refused');
  const lines = [
    'Navn;E-post;Rolle;Timer per dag;Avdeling',
    `Arne Berg;arne@${emailDomain};Bas;7,5;Anlegg`,
    `Bjørn Skaar;bjorn@${emailDomain};;7,5;Anlegg`,
    `Liv Aas;liv@${emailDomain};;7,5;Bygg`,
    'Piotr Nowak;piotr.nowak;;37,5;Bygg',
  ];
  await pickCsvFile(phone, lines, {buttonKey: 'import.chooseAnother'});
  await phone.getText(t('import.nothingSaved')).waitFor();
  await captureScreen(phone, 'import-preview');
  await phone.tapButton(t('import.commit', {count: 3}));
  await phone.getText(t('users.uninvited', {count: 2})).waitFor();
  await captureScreen(phone, 'users');
  await phone.tapTab(t('users.tabs.disabled'));
  await captureScreen(phone, 'users-empty');
  await phone.tapTab(t('users.tabs.active'));
  await phone.tapButton(/^Arne Berg/);
  await phone.tapButton(t('users.invite'));
  await phone.getControl('button', t('users.inviteAgain')).waitFor();
  await captureScreen(phone, 'user-invited');
  await phone.goBack();
  await phone.tapButton(/^Anne-Margrethe/);
  await captureScreen(phone, 'user');
  await phone.tapTab(t('certificates.title'));
  await captureScreen(phone, 'user-certificates');
  await phone.tapTab(t('users.profile'));
  await phone.tapButton(t('common.edit'));
  await captureScreen(phone, 'user-form');
  await phone.goBack();
  await phone.tapButton(new RegExp(t('users.disable')));
  await captureScreen(phone, 'user-disable');
  await phone.tapButton(t('users.disable'));
  await phone.getText(t('users.disabledHint')).waitFor();
  await captureScreen(phone, 'user-disabled');
});
