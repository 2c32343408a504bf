import {captureScreen, test} from './fixtures';

test('projects', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.openTile(t('projects.title'));
  await captureScreen(phone, 'projects');
  await phone.tapButton(/^P-102/);
  await captureScreen(phone, 'project-overview');
  await phone.tapButton(/^Drenering/);
  await captureScreen(phone, 'project-job');
  await phone.tapButton(t('common.close'));
  for (const section of ['hours', 'deviations', 'forms']) {
    await phone.tapTab(t(`projects.sections.${section}`));
    await captureScreen(phone, `project-${section}`);
  }
  await phone.tapButton(t('projects.edit'));
  await captureScreen(phone, 'project-form');
});
